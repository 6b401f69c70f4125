import { DEFAULT_COUNTRIES } from '@movietv/domain/auth/rules';
import { z } from 'zod';

const count = z.coerce.number().int().positive();
const list = z.string().transform((text) => text.split(/[\s,;]+/).filter(Boolean));

/** The settings that the operator's commands share with the server. */
export const coreSettings = z.object({
  DATABASE_URL: z.string().describe('The address of PostgreSQL'),
  MEDIA_DIR: z.string().describe('The folder for media, uploads and scratch files'),
  SIGN_IN_COUNTRIES: z
    .string()
    .toUpperCase()
    .pipe(list)
    .default(DEFAULT_COUNTRIES)
    .describe('Countries whose mobiles may sign in; the first needs no country code'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('The least that is logged'),
});

export const serverSettings = coreSettings.extend({
  HOST: z.string().default('127.0.0.1').describe('The address to listen on'),
  PORT: z.coerce.number().int().min(0).max(65535).describe('The port to listen on'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => new URL(url).origin)
    .describe('The address at which viewers and providers reach the server'),
  APP_ORIGINS: list.default([]).describe('Other origins that serve the web app'),
  WEB_DIR: z.string().optional().describe('The folder of the web build to serve'),
  SIGNING_SECRET: z.string().min(32).describe('Signs playback addresses and hashes sign-in codes'),
  CODES_PER_NUMBER: count.default(10).describe('Texts a day to one number'),
  CODES_PER_ADDRESS: count.default(60).describe('Unverified texts an hour for one client address'),
  CODES_PER_DAY: count
    .default(10_000)
    .describe('Unverified texts a day, after which only existing accounts get one'),
  LEASE_SEC: count.default(300).describe('How long a playback address works without being renewed'),
  SEGMENT_CACHE_MB: count.default(256).describe('The memory of each process for the segments that it sends'),
  PRIVATE_HOSTS: list
    .default([])
    .describe('Private or loopback hosts from which feeds, guides and posters may come'),
  METADATA_FILE: z.string().optional().describe('Title records for the lookup, in place of the bundled ones'),
  HELP_LINE: z.string().optional().describe('The number that "Call help line" dials'),
  SENTRY_DSN: z.url().optional().describe("Where the server's errors are reported"),
  APP_SENTRY_DSN: z.url().optional().describe("Where the app's crashes and player errors are reported"),
});

export type CoreSettings = z.output<typeof coreSettings>;
export type Settings = z.output<typeof serverSettings>;

export class SettingsError extends Error {}

export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name} is not usable. ${message}.` : `${name} must be set.`;
  });
  throw new SettingsError(problems.join('\n'));
}
