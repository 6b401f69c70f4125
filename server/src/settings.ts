import { join } from 'node:path';
import { DEFAULT_COUNTRIES } from '@movietv/domain/auth/rules';
import { z } from 'zod';
import { SERVER_FOLDER } from './infra/server-folder';
import { bucketAddress } from './infra/storage/bucket-address';

const count = z.coerce.number().int().positive();
const port = count.max(65535);
const oneOf = <const Word extends string>(...words: Word[]): z.ZodType<Word, string> =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(words) as z.ZodType<Word, string>);
const list = z.string().transform((text) => text.split(/[\s,;]+/).filter(Boolean));

/** The settings that the operator's commands share with the server. */
export const coreSettings = z.object({
  DATABASE_URL: z
    .string()
    .describe('The address of PostgreSQL itself. A pooler in transaction mode cannot carry `LISTEN`'),
  MEDIA_DIR: z.string().describe('The folder for media, uploads and scratch files'),
  MEDIA_BUCKET: bucketAddress
    .optional()
    .describe('`s3://BUCKET` or `https://HOST/BUCKET`, to keep media and uploads there'),
  SIGN_IN_COUNTRIES: z
    .string()
    .toUpperCase()
    .pipe(list)
    .default(DEFAULT_COUNTRIES)
    .describe('Countries whose mobiles may sign in; the first needs no country code'),
  LOG_LEVEL: oneOf('debug', 'info', 'warn', 'error', 'silent')
    .default('info')
    .describe('`debug`, `info`, `warn`, `error` or `silent`'),
});

export const serverSettings = coreSettings.extend({
  HOST: z.string().default('127.0.0.1').describe('The address to listen on'),
  PORT: port.describe('The port to listen on'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => new URL(url).origin)
    .describe('The address at which viewers and providers reach the server'),
  APP_ORIGINS: list.default([]).describe('Other origins that serve the web app'),
  WEB_DIR: z.string().optional(),
  TRUSTED_PROXIES: list
    .default([])
    .describe(
      'Addresses or ranges whose `X-Forwarded-For` is believed, or `loopback`. Without it, a proxy counts as one client',
    ),
  DRAIN_SEC: count.default(25).describe('How long a stopping process waits for requests under way'),
  SIGNING_SECRET: z
    .string()
    .refine(
      (secret) => secret.length >= 32 && new Set(secret).size >= 10 && !/^(.+)\1+$/.test(secret),
      'It needs 32 or more random characters, such as from `openssl rand -base64 32`',
    )
    .describe(
      '32 or more random characters, the same on every process. It guards playbacks, codes and billing keys',
    ),
  FORMER_SIGNING_SECRET: z.string().optional().describe('The old secret, while the secret is changing'),
  REQUESTS_PER_ACCOUNT: count
    .default(1200)
    .describe(
      'Requests and socket openings a minute from one viewer to each process. Segments and images do not count',
    ),
  REQUESTS_PER_ADDRESS: count
    .default(6000)
    .describe('The same for one client address, counting only those without a sign-in'),
  CODES_PER_NUMBER: count.default(10).describe('Texts a day to one number'),
  CODES_PER_ADDRESS: count.default(60).describe('Unverified texts an hour for one client address'),
  CODES_PER_DAY: count
    .default(10_000)
    .describe('Unverified texts a day, after which only existing accounts get one'),
  LEASE_SEC: count.default(300).describe('How long a playback address works without being renewed'),
  SEGMENT_CACHE_MB: count
    .default(256)
    .describe('The memory of each process for segments, cached or being sent'),
  PRIVATE_HOSTS: list
    .default([])
    .describe(
      'Private or loopback hosts from which feeds, guides and posters may come, as their addresses spell them',
    ),
  METADATA_FILE: z
    .string()
    .optional()
    .describe("Title records for the editors' lookup, in place of the bundled ones"),
  HELP_LINE: z
    .string()
    .optional()
    .describe('The number that "Call help line" dials. Without it there is no such button'),
  APPLE_TEAM_ID: z
    .string()
    .trim()
    .toUpperCase()
    .optional()
    .describe('The team that signs the iOS app, so that shared links open it'),
  ANDROID_CERT_SHA256: z
    .string()
    .toUpperCase()
    .pipe(list)
    .optional()
    .describe("Fingerprints of the Android app's signing certificates, so that shared links open it"),
  SENTRY_DSN: z.url().optional().describe("Where the server's errors are reported"),
  APP_SENTRY_DSN: z.url().optional().describe("Where the app's crashes and player errors are reported"),
});

/** `npm run docs:settings` writes the table in docs/operations.md from these. */
export const productionSettings = serverSettings.extend({
  PROVIDERS: z.string().describe('The path of the module that supplies SMS, payments and memberships'),
  RUN: oneOf('api', 'worker', 'both').default('both').describe('`api`, `worker` or `both`'),
  WEB_DIR: z.string().default(join(SERVER_FOLDER, 'dist/web')).describe('The folder of the web build'),
  METRICS_PORT: port.optional().describe('The port on which Prometheus reads `/metrics`'),
  METRICS_HOST: z.string().default('127.0.0.1').describe('The address on which it does'),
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
    return name in given
      ? `${name} is not usable. ${message}.`
      : `${name} must be set. ${(schema.shape[name] as z.ZodType).description}.`;
  });
  throw new SettingsError(problems.join('\n'));
}
