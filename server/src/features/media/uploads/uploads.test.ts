import { MAX_VIDEO_BYTES, UPLOADS_PATH } from '@movietv/domain/media/rules';
import { expect } from 'vitest';
import { ownServer, test } from '../../../../../test/support/api-test';
import { startDiskService } from '../../../../../test/support/disk-service';
import { testFilm } from '../../../../../test/support/film-contract';
import { sampleVideo, uploadFile } from '../../../../../test/support/films';
import { announceUpload, tus } from '../../../../../test/support/tus';
import { testUploads } from '../../../../../test/support/upload-contract';
import { queueVideo } from '../videos';
import { removeUnusedUpload } from './remove-unused-upload';
import { findUpload } from './upload-store';

testUploads(startDiskService);
testFilm(startDiskService);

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
  expect((await announceUpload(server, editor, 100e9)).status).toBe(201);
  expect((await announceUpload(server, editor, MAX_VIDEO_BYTES + 1)).status).toBe(413);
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

  const { headers } = await announceUpload(server, await server.signIn({ role: 'editor' }), 10, { origin });
  expect(headers.get('access-control-allow-origin')).toBe(origin);
  expect(headers.get('access-control-expose-headers')).toMatch(/Location.*Upload-Offset/);
});

test('an upload stays while its video waits', async ({ server }) => {
  const uploadId = await uploadFile(server, await server.signIn({ role: 'editor' }), await sampleVideo());
  await queueVideo(server.services, { source: { uploadId } });
  await server.runJob(removeUnusedUpload, { uploadId });
  expect(await findUpload(server.services, uploadId)).toBeDefined();
});
