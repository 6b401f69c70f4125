import { pathToFileURL } from 'node:url';
import type { Providers } from './services';
import { SettingsError } from './settings';

const METHODS = {
  sms: ['send'],
  payments: ['startCheckout', 'readNotification', 'resolve', 'renew', 'stopRenewal', 'refund'],
  memberships: ['confirm'],
} satisfies { [Name in keyof Providers]: (keyof Providers[Name])[] };

/** Loads the operator's module. A missing method is found now, and not at the first refund. */
export async function loadProviders(path: string): Promise<Providers> {
  const { default: given } = (await import(pathToFileURL(path).href).catch((cause: Error) => {
    throw new SettingsError(`PROVIDERS could not be loaded. ${cause.message}`, { cause });
  })) as { default?: Record<string, Record<string, unknown> | undefined> };

  const missing = Object.entries(METHODS).flatMap(([name, methods]) =>
    methods.flatMap((method) => (typeof given?.[name]?.[method] === 'function' ? [] : `${name}.${method}`)),
  );
  if (missing.length > 0)
    throw new SettingsError(`The default export of PROVIDERS lacks ${missing.join(', ')}.`);
  const { sms, payments, memberships } = given as unknown as Providers;
  return { sms, payments, memberships };
}
