import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { join, resolve } from 'node:path';
import { readSettings, serverSettings, type Settings } from '@movietv/server/settings';
import getPort, { portNumbers } from 'get-port';
import { databaseUrl, dropDatabase } from './databases';
import { SetupError } from './preflight';
import { BROADCASTER_HOST } from './stand-ins/broadcaster';

const DATA_DIR = join(import.meta.dirname, '../.data');
const RAISED_CAP = '1000000';

export interface DevOptions {
  empty?: boolean;
  apiOnly?: boolean;
  lan?: boolean;
}

export interface DevEnvironment {
  settings: Settings;
  /** Where Expo serves the app. */
  appUrl: URL;
  /** Removes the database and media folder that `--empty` made for this run alone. */
  discard(): Promise<void>;
}

/** The defaults of development. Whatever is set in the environment wins. */
export async function devEnvironment({ empty, lan }: DevOptions): Promise<DevEnvironment> {
  const { DATABASE_URL, MEDIA_DIR, PORT, PRIVATE_HOSTS } = process.env;
  const name = empty ? `movietv_empty_${randomBytes(4).toString('hex')}` : 'movietv_dev';
  const hostname = lan ? lanAddress() : 'localhost';
  const port = PORT || '4000';
  const appUrl = new URL(
    `http://${hostname}:${await getPort({ port: portNumbers(8081, 8199), exclude: [Number(port) || 0] })}`,
  );

  const settings = readSettings(serverSettings, {
    PUBLIC_URL: `http://${lan ? hostname : '127.0.0.1'}:${port}`,
    APP_ORIGINS: [hostname, 'localhost', '127.0.0.1'].map((host) => `http://${host}:${appUrl.port}`).join(),
    // Every clone shares the database, which a secret seals. It hides nothing here: /dev lists each code.
    SIGNING_SECRET: 'for development with stand-ins only',
    CODES_PER_NUMBER: RAISED_CAP,
    CODES_PER_ADDRESS: RAISED_CAP,
    CODES_PER_DAY: RAISED_CAP,
    HELP_LINE: '02-0000-0000',
    LOG_LEVEL: 'warn',
    ...process.env,
    HOST: lan ? '0.0.0.0' : '127.0.0.1',
    PORT: port,
    PRIVATE_HOSTS: [BROADCASTER_HOST, PRIVATE_HOSTS].join(),
    DATABASE_URL: DATABASE_URL || databaseUrl(name),
    MEDIA_DIR: resolve(MEDIA_DIR || join(DATA_DIR, name)),
  });

  return {
    settings,
    appUrl,
    async discard() {
      if (empty && !DATABASE_URL) await dropDatabase(name);
      if (empty && !MEDIA_DIR) await rm(settings.MEDIA_DIR, { recursive: true, force: true });
    },
  };
}

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!found)
    throw new SetupError("This machine is on no network: join the phone's Wi-Fi, or leave out --lan.");
  return found.address;
}
