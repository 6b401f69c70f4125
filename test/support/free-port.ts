import { randomInt } from 'node:crypto';
import getPort from 'get-port';

/** For a program that listens only seconds later. It lies below the ports that the system hands out meanwhile. */
export const freePort = () => getPort({ host: '127.0.0.1', port: randomInt(20_000, 32_000) });
