import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { titlesApi } from '@movietv/domain/catalog/titles-api';
import { episodeRoom } from '@movietv/domain/chat/rooms';
import { liveApi } from '@movietv/domain/live/api';
import { channelEditorApi } from '@movietv/domain/live/editor-api';
import { guideApi } from '@movietv/domain/live/guide-api';
import { MAX_CHANNELS } from '@movietv/domain/live/rules';
import { afterAll, expect, test } from 'vitest';
import { drawArt } from '../../../../dev/demo/artwork';
import { outcomeOf } from '../../../../test/support/api-test';
import { LIVE_ENV } from '../../../../test/support/live';
import { livePlaylist, startMockFeed } from '../../../../test/support/live-mock-feed';
import { startTestServer } from '../../../../test/support/test-server';

const server = await startTestServer({ env: LIVE_ENV, worker: true });
afterAll(() => server.close());
const [editor, viewer] = [await server.signIn({ role: 'editor' }), await server.signIn()];

const FIELDS = { name: 'Sports One', streamUrl: `${server.origin}/api/secret.m3u8`, isLive: true };
const create = (fields) => editor.call(channelEditorApi.create, { body: { ...FIELDS, ...fields } });

async function change(params, changes) {
  const { fields: was } = await editor.call(channelEditorApi.get, { params });
  await editor.call(channelEditorApi.update, { params, body: { ...was, ...changes, was } });
}

test("viewers see a channel only while it is live, and never its feed's address", async () => {
  const params = await create({ isLive: false, streamUrl: ` ${FIELDS.streamUrl}\u200b\n` });
  expect(await viewer.call(liveApi.channels)).toEqual([]);
  expect(await outcomeOf(viewer.call(liveApi.channel, { params }))).toBe('not_found');
  expect((await editor.call(channelEditorApi.get, { params })).fields.streamUrl).toBe(FIELDS.streamUrl);

  await change(params, { isLive: true });
  for (const path of ['/api/channels', `/api/channels/${params.id}`]) {
    const { body } = await server.http.inject({ path, headers: { authorization: `Bearer ${viewer.token}` } });
    expect(body).toContain('Sports One');
    expect(body).not.toContain('secret');
  }

  await editor.call(channelEditorApi.remove, { params });
  expect(await editor.call(channelEditorApi.list)).toEqual([]);
});

test('a mock feed or guide on an unlisted loopback host is refused, and never asked', async () => {
  const mock = await startMockFeed({ '/live.m3u8': livePlaylist(0, ['0.ts']) });
  const url = mock.url('/live.m3u8', 'localhost');
  const params = await create();
  const attempts = [
    create({ streamUrl: url }),
    change(params, { streamUrl: url }),
    editor.call(guideApi.link, { params, body: { url } }),
  ];
  expect(await Promise.all(attempts.map(outcomeOf))).toEqual(attempts.map(() => 'address_private'));
  expect(mock.requests).toEqual([]);
});

test("a channel has its own room or a shared one, and cannot take an episode's", async () => {
  const roomOf = async (fields) =>
    (await viewer.call(liveApi.channel, { params: await create(fields) })).chatRoom;
  expect(await roomOf()).not.toBe(await roomOf());
  expect(await roomOf({ chatRoom: ' 결승전 ' })).toBe('결승전');
  expect(await outcomeOf(create({ chatRoom: episodeRoom(randomUUID()) }))).toBe('invalid_input');
});

test("a picture's files go when it is replaced or removed, and when its channel is deleted", async () => {
  const params = await create();
  const file = await drawArt({ scene: 'stadium', palette: 'jade', seed: 'test' }, 160, 90);
  async function setPicture() {
    await change(params, { imageKey: (await editor.call(titlesApi.draftPoster, { file })).posterKey });
    const { imageUrl } = await viewer.call(liveApi.channel, { params });
    return () => existsSync(join(server.services.settings.MEDIA_DIR, imageUrl));
  }
  const [firstExists, secondExists] = [await setPicture(), await setPicture()];
  await expect.poll(firstExists).toBe(false);
  expect(secondExists()).toBe(true);
  await change(params, { imageKey: null });
  await expect.poll(secondExists).toBe(false);
  const thirdExists = await setPicture();
  await editor.call(channelEditorApi.remove, { params });
  await expect.poll(thirdExists).toBe(false);
});

test('a channel past the limit is refused', async () => {
  const room = MAX_CHANNELS - (await editor.call(channelEditorApi.list)).length;
  const row = { ...FIELDS, chatRoom: 'all', createdAt: server.clock.now(), isLive: false };
  await server.db
    .insertInto('channels')
    .values(Array(room - 1).fill(row))
    .execute();
  expect([await outcomeOf(create()), await outcomeOf(create())]).toEqual(['ok', 'too_many_channels']);
});
