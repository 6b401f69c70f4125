import { createRequire } from 'node:module';
import { dirname } from 'node:path';

/** Holds the files that ship with the server. */
export const SERVER_FOLDER = dirname(createRequire(import.meta.url).resolve('@movietv/server/package.json'));
