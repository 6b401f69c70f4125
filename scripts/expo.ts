import { join } from 'node:path';
import { execa, type Options, type ResultPromise } from 'execa';

export const APP_DIR = join(import.meta.dirname, '../app');

/** Runs Expo's command line on the app, without it calling home or announcing itself on the network. */
export function expo(words: string[], { env, ...options }: Options = {}): ResultPromise {
  const quiet = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  return execa('expo', words, { cwd: APP_DIR, preferLocal: true, env: { ...quiet, ...env }, ...options });
}
