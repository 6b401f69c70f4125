import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { MAX_VIDEO_BYTES, uploadIdOf, UPLOADS_PATH } from '@movietv/domain/media/rules';
import { DAY_SEC } from '@movietv/domain/time';
import { expect, vi } from 'vitest';
import { outcomeOf, ownServer, test } from '../../../../../test/support/api-test';
import { sampleVideo, uploadFile } from '../../../../../test/support/films';
import { requireVideo } from '../find-videos';
import { queueVideo } from '../videos';
import { removeUnusedUpload } from './remove-unused-upload';
import { findUpload } from './upload-store';

const PATIENCE = { timeout: 50_000 };
const BYTES = { 'content-type': 'application/offset+octet-stream' };

const tusHeaders = ({ token }) => ({ authorization: `Bearer ${token}`, 'tus-resumable': '1.0.0' });
const tus = (server, caller, method, path, headers = {}, body = undefined) =>
  fetch(server.origin + path, { method, headers: { ...tusHeaders(caller), ...headers }, body });
const start = (server, editor, length, headers = {}) =>
  tus(server, editor, 'POST', UPLOADS_PATH, { 'upload-length': length, ...headers });
const filesLeft = ({ services }) => readdir(join(services.settings.MEDIA_DIR, 'uploads'));

test('an upload that is cut halfway resumes, becomes one video, and leaves no file', async () => {
  const server = await ownServer({ worker: true });
  const editor = await server.signIn({ role: 'editor' });
  const film = await readFile(await sampleVideo());
  const half = Math.floor(film.length / 2);
  const name = {
    'upload-metadata': `filename ${Buffer.from('항구 1화.mp4'.normalize('NFD')).toString('base64')}`,
  };
  const path = (await start(server, editor, film.length, name)).headers.get('location');
  const source = { uploadId: uploadIdOf(path) };

  const headers = { ...tusHeaders(editor), ...BYTES, 'upload-offset': 0, 'content-length': film.length };
  const connection = request(server.origin + path, { method: 'PATCH', headers }).on('error', () => {});
  connection.write(film.subarray(0, half));
  await expect
    .poll(() => findUpload(server.services.settings, source.uploadId), PATIENCE)
    .toMatchObject({ offset: half });
  connection.destroy();
  expect(await outcomeOf(queueVideo(server.services, { source }))).toBe('upload_incomplete');

  const offset = (await tus(server, editor, 'HEAD', path)).headers.get('upload-offset');
  expect(Number(offset)).toBe(half);
  await tus(server, editor, 'PATCH', path, { ...BYTES, 'upload-offset': offset }, film.subarray(half));
  const key = await queueVideo(server.services, { source });
  expect(await outcomeOf(queueVideo(server.services, { source }))).toBe('upload_incomplete');

  await expect.poll(() => filesLeft(server), PATIENCE).toEqual([]);
  expect(await requireVideo(server.db, key)).toMatchObject({
    status: 'ready',
    fileName: '항구 1화.mp4',
    durationSec: 6,
  });
});

test('only an editor may upload, whatever else is wrong with the request', async ({ server }) => {
  const viewer = await server.signIn();
  for (const method of ['POST', 'HEAD', 'PATCH', 'DELETE']) {
    const path = method === 'POST' ? UPLOADS_PATH : `${UPLOADS_PATH}/no-such-id`;
    expect((await fetch(server.origin + path, { method })).status).toBe(401);
    expect((await tus(server, viewer, method, path)).status).toBe(403);
  }
});

test('a file over the limit is refused before any of it is sent', async ({ server }) => {
  const editor = await server.signIn({ role: 'editor' });
  expect((await start(server, editor, 100e9)).status).toBe(201);
  expect((await start(server, editor, MAX_VIDEO_BYTES + 1)).status).toBe(413);
});

test('an app on another origin may upload, and read where its upload stands', async () => {
  const origin = 'http://localhost:8081';
  const server = await ownServer({ env: { APP_ORIGINS: origin } });
  const asked = {
    'access-control-request-method': 'PATCH',
    'access-control-request-headers': 'upload-offset',
  };
  const preflight = await fetch(`${server.origin}${UPLOADS_PATH}/id`, {
    method: 'OPTIONS',
    headers: { origin, ...asked },
  });
  expect(preflight.headers.get('access-control-allow-headers')).toBe('upload-offset');

  const { headers } = await start(server, await server.signIn({ role: 'editor' }), 10, { origin });
  expect(headers.get('access-control-allow-origin')).toBe(origin);
  expect(headers.get('access-control-expose-headers')).toMatch(/Location.*Upload-Offset/);
});

test('an upload is removed once it has lain unused for days, finished or not', async () => {
  const server = await ownServer();
  const editor = await server.signIn({ role: 'editor' });
  const recent = await uploadFile(server, editor, await sampleVideo());
  server.clock.advance(-4 * DAY_SEC);
  await uploadFile(server, editor, await sampleVideo());
  await start(server, editor, 1000);

  await server.startSibling({ worker: true });
  await vi.waitFor(async () => expect(await filesLeft(server)).toEqual([recent, `${recent}.json`]), PATIENCE);
});

test('an upload stays while its video waits', async ({ server }) => {
  const uploadId = await uploadFile(server, await server.signIn({ role: 'editor' }), await sampleVideo());
  await queueVideo(server.services, { source: { uploadId } });
  await server.runJob(removeUnusedUpload, { uploadId });
  expect(await filesLeft(server)).toContain(uploadId);
});
