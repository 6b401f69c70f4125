import Constants from 'expo-constants';

let started: Promise<typeof import('./sentry') | undefined> | undefined;

/** Sentry is large, so it is loaded only by a service that uses it. */
export function startMonitoring(dsn: string): void {
  started ??= import('./sentry').then(
    (Sentry) => {
      Sentry.start(dsn, Constants.expoConfig?.version);
      return Sentry;
    },
    // A browser that is offline cannot load it. The next call tries again.
    () => (started = undefined),
  );
}

export function reportError(error: unknown, tags: Record<string, string> = {}): void {
  void started?.then((Sentry) => Sentry?.captureException(error, { tags }));
}
