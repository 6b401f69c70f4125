import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { adsApi } from '@movietv/domain/ads/api';
import { authApi } from '@movietv/domain/auth/api';
import { expect, onTestFinished, vi } from 'vitest';
import { startDeployedNginx } from '../../bench/support/nginx';
import { outcomeOf, ownServer, test } from '../support/api-test';
import { insertRoom, joinRoom } from '../support/chat';
import { uploadFile } from '../support/films';
import { beside, playSegment, statusOf } from '../support/playbacks';

async function nginxBefore(...servers) {
  const origins = servers.map(({ origin }) => origin);
  const nginx = await startDeployedNginx(origins, servers[0].services.settings.MEDIA_DIR);
  onTestFinished(() => nginx.stop());
  return nginx;
}

test("nginx sends a segment or a range of it with the server's headers, and the server reads none", async () => {
  const origin = 'https://app.example';
  const server = await ownServer({ env: { APP_ORIGINS: origin } });
  const [nginx, { path, bytes }] = [await nginxBefore(server), await playSegment(server)];
  const readInto = vi.spyOn(server.services.storage, 'readInto');

  const whole = await fetch(nginx.origin + path, { headers: { origin } });
  const part = await fetch(nginx.origin + path, { headers: { range: 'bytes=10-19' } });

  expect(bytes.equals(await buffer(whole.body))).toBe(true);
  expect(Object.fromEntries(whole.headers)).toMatchObject({
    'content-type': 'video/mp4',
    'cache-control': 'private, no-store',
    'access-control-allow-origin': origin,
  });
  expect([part.status, await buffer(part.body)]).toEqual([206, bytes.subarray(10, 20)]);
  expect(readInto).not.toHaveBeenCalled();

  const master = nginx.origin + beside(path, 'master.m3u8');
  expect(await (await fetch(master, { headers: { range: 'bytes=0-6' } })).text()).toBe('#EXTM3U');
  const preflight = await fetch(master, {
    method: 'OPTIONS',
    headers: { origin, 'access-control-request-method': 'GET', 'access-control-request-headers': 'range' },
  });
  expect(preflight.headers.get('access-control-allow-headers')).toBe('range');
});

test('altered, lapsed and revoked addresses are refused, and the files have no other', async ({ server }) => {
  const nginx = await nginxBefore(server);
  const [{ path, episode }, leaving] = [await playSegment(server), await playSegment(server)];
  expect([await statusOf(nginx, path), await statusOf(nginx, leaving.path)]).toEqual([200, 200]);

  expect(await statusOf(nginx, `/_media/videos/${episode.videoKey}/360p-0.m4s`)).toBe(404);
  expect(await statusOf(nginx, beside(path, `..%2F${leaving.episode.videoKey}%2F360p-0.m4s`))).toBe(404);
  expect(await statusOf(nginx, path.replace(episode.videoKey, leaving.episode.videoKey))).toBe(403);
  await leaving.viewer.call(authApi.signOut);
  await expect.poll(() => statusOf(nginx, leaving.path)).toBe(403);
  server.clock.advance(301);
  expect(await statusOf(nginx, path)).toBe(403);
});

test("while two releases run, each one's scripts are found every time", async () => {
  async function release(script) {
    const WEB_DIR = await mkdtemp(join(tmpdir(), 'movietv-web-'));
    onTestFinished(() => rm(WEB_DIR, { recursive: true }));
    await mkdir(join(WEB_DIR, '_expo'));
    for (const file of ['index.html', script]) await writeFile(join(WEB_DIR, file), '');
    return ownServer({ env: { WEB_DIR } });
  }
  const nginx = await nginxBefore(await release('/_expo/old.js'), await release('/_expo/new.js'));

  for (const name of ['old', 'old', 'new', 'new'])
    expect(await statusOf(nginx, `/_expo/${name}.js`)).toBe(200);
  expect(await statusOf(nginx, '/_expo/older.js')).toBe(404);
});

test('chat sockets pass', async ({ server }) => {
  const client = await joinRoom(
    { ...server, origin: (await nginxBefore(server)).origin },
    await insertRoom(server),
  );
  expect((await client.say('골!')).message.text).toBe('골!');
  client.socket.close();
});

test("an upload above nginx's usual limit passes", async ({ server }) => {
  const editor = await server.signIn({ role: 'editor' });
  const file = join(server.services.settings.MEDIA_DIR, 'large.mp4');
  await writeFile(file, randomBytes(5 * 2 ** 20));

  const uploadId = await uploadFile(await nginxBefore(server), editor, file);

  expect(await outcomeOf(editor.call(adsApi.create, { body: { name: 'Large', uploadId } }))).toBe('ok');
});

test('no log holds a signature, when a file is missing or the server is down either', async () => {
  const server = await ownServer();
  const [nginx, { path }] = [await nginxBefore(server), await playSegment(server)];
  const log = (name) => readFile(join(nginx.folder, name), 'utf8');

  expect(await statusOf(nginx, path)).toBe(200);
  expect(await statusOf(nginx, beside(path, 'missing.m4s'))).toBe(404);
  await server.stop();
  expect(await statusOf(nginx, path)).toBe(502);

  await expect.poll(() => log('movietv.log')).toContain('360p-0.m4s 502');
  expect((await log('movietv.log')) + (await log('error.log'))).not.toContain(path.split('/')[2]);
});
