import { expo } from '../scripts/expo';

/** Runs Expo's development server until `signal` aborts. */
export async function serveApp(
  { hostname, port }: URL,
  serverUrl: string,
  signal: AbortSignal,
): Promise<void> {
  await expo(['start', '--port', port, hostname === 'localhost' ? '--localhost' : '--lan'], {
    env: { EXPO_PUBLIC_SERVER_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: hostname },
    stdio: ['ignore', 'inherit', 'inherit'],
    cancelSignal: signal,
  }).catch((error: unknown) => {
    if (!signal.aborted) throw error;
  });
}
