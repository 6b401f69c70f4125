// A module of its own gives its script a name, by which the service worker leaves it out.
import { parseScrubbed } from '@movietv/domain/scrub';
import { init, setTag } from '@sentry/react-native';

export { captureException } from '@sentry/react-native';

export function start(dsn: string, appVersion: string | undefined): void {
  init({
    dsn,
    // Breadcrumbs hold addresses and console lines, and a native crash sends them past `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: (event) => parseScrubbed(JSON.stringify(event)),
  });
  // Unlike `initialScope`, this also reaches the native side, and so its crashes.
  setTag('appVersion', appVersion);
}
