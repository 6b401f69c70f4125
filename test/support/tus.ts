import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { uploadIdOf, UPLOADS_PATH } from '@movietv/domain/media/rules';
import { openUploadStore } from '@movietv/server/features/media/uploads/upload-store';

const tusHeaders = ({ token }) => ({ authorization: `Bearer ${token}`, 'tus-resumable': '1.0.0' });
const bytesAt = (offset) => ({ 'content-type': 'application/offset+octet-stream', 'upload-offset': offset });

export const tus = (server, caller, method, path, headers = {}, body = undefined) =>
  fetch(server.origin + path, { method, headers: { ...tusHeaders(caller), ...headers }, body });

export const announceUpload = (server, editor, length, headers = {}) =>
  tus(server, editor, 'POST', UPLOADS_PATH, { 'upload-length': length, ...headers });

/** Announces an upload of `bytes`. Each of its steps can then go to any process. */
export async function startUpload(first, editor, bytes, fileName = 'film.mp4') {
  const metadata = { 'upload-metadata': `filename ${Buffer.from(fileName).toString('base64')}` };
  const path = (await announceUpload(first, editor, bytes.length, metadata)).headers.get('location');
  const id = uploadIdOf(path);
  const ask = (server, method, ...content) => tus(server, editor, method, path, ...content);
  return {
    id,
    ask,
    offset: async (server) => Number((await ask(server, 'HEAD')).headers.get('upload-offset') ?? NaN),
    /** Gives the status. */
    send: async (server, from, to) =>
      (await ask(server, 'PATCH', bytesAt(from), bytes.subarray(from, to))).status,
    /** Promises everything but sends only the start. Gives the connection, which stays open. */
    async stall(server, length) {
      const headers = { ...tusHeaders(editor), ...bytesAt(0), 'content-length': bytes.length };
      const connection = request(server.origin + path, { method: 'PATCH', headers }).on('error', () => {});
      if (!connection.write(bytes.subarray(0, length))) await once(connection, 'drain');
      return connection;
    },
    isIntact: async ({ services }) =>
      bytes.equals(await buffer(await (await openUploadStore(services)).read(id))),
  };
}
