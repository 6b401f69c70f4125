import { readdir } from 'node:fs/promises';
import { ownServer } from './api-test';

/** A server with its media on disk, and a listing of the files there. */
export async function startDiskService() {
  const server = await ownServer();
  async function stored() {
    const entries = await readdir(server.services.settings.MEDIA_DIR, {
      recursive: true,
      withFileTypes: true,
    });
    return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
  }
  return { server, stored };
}
