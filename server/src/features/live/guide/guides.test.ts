import { randomUUID } from 'node:crypto';
import { liveApi } from '@movietv/domain/live/api';
import { channelEditorApi } from '@movietv/domain/live/editor-api';
import { guideApi } from '@movietv/domain/live/guide-api';
import { HOUR_SEC } from '@movietv/domain/time';
import { afterAll, expect, test } from 'vitest';
import { outcomeOf } from '../../../../../test/support/api-test';
import { guideOf, insertChannel, LIVE_ENV } from '../../../../../test/support/live';
import { startMockFeed } from '../../../../../test/support/live-mock-feed';
import { startTestServer } from '../../../../../test/support/test-server';
import { refreshGuide, refreshGuides } from './refresh';

const server = await startTestServer({ env: LIVE_ENV, worker: true });
afterAll(() => server.close());
const editor = await server.signIn({ role: 'editor' });

const upload = ({ id }, guide, pick) =>
  editor.call(guideApi.upload, {
    params: { id },
    query: { fileName: 'epg.xml', pick },
    file: Buffer.from(guide),
  });

async function nowAndNext({ id }) {
  const { now, next } = await editor.call(liveApi.channel, { params: { id } });
  return [now?.title.en, next?.title.en];
}

test("now and next follow the clock, and next week's file keeps this week's programmes", async () => {
  const channel = await insertChannel(server);
  await upload(channel, guideOf(server, { One: ['Final', 'Review'] }));
  await upload(channel, guideOf(server, { One: ['Later'] }, { afterHours: 24 }));
  expect(await nowAndNext(channel)).toEqual(['Final', 'Review']);
  server.clock.advance(HOUR_SEC);
  expect(await nowAndNext(channel)).toEqual(['Review', 'Later']);
  server.clock.advance(HOUR_SEC);
  expect(await nowAndNext(channel)).toEqual([undefined, 'Later']);
  await editor.call(guideApi.remove, { params: { id: channel.id } });
  expect(await nowAndNext(channel)).toEqual([undefined, undefined]);
});

test('a guide of several channels is saved only once one is picked', async () => {
  const channel = await insertChannel(server);
  const guide = guideOf(server, { One: ['Final', 'Review'], Two: ['Countdown'] });
  const { choices } = await upload(channel, guide);
  expect(choices.map(({ names }) => names)).toEqual([['One'], ['Two']]);
  expect(await nowAndNext(channel)).toEqual([undefined, undefined]);
  expect(await upload(channel, guide, choices[1].id)).toEqual({ choices: [] });
  expect(await nowAndNext(channel)).toEqual(['Countdown', undefined]);
});

test('a refused guide leaves the one before it', async () => {
  const channel = await insertChannel(server);
  const guide = guideOf(server, { One: ['Final'] });
  await upload(channel, guide);
  const old = guideOf(server, { Two: ['Old'] }, { afterHours: -24 });
  expect(await outcomeOf(upload(channel, old))).toBe('guide_outdated');
  expect(await outcomeOf(upload(channel, guide, 'Three'))).toBe('guide_empty');
  expect(await outcomeOf(upload({ id: randomUUID() }, guide))).toBe('not_found');
  expect(await nowAndNext(channel)).toEqual(['Final', undefined]);
});

test('one download refreshes every channel that links a guide, and a failure is shown and loses nothing', async () => {
  const mock = await startMockFeed({ '/epg.xml': guideOf(server, { One: ['Final'], Two: ['Countdown'] }) });
  const url = mock.url('/epg.xml');
  const channels = { One: await insertChannel(server), Two: await insertChannel(server) };
  for (const [pick, { id }] of Object.entries(channels)) {
    await editor.call(guideApi.link, { params: { id }, body: { url, pick } });
  }

  mock.files['/epg.xml'] = guideOf(server, { One: ['Extra time', 'Review'], Two: ['Encore'] });
  await server.runJob(refreshGuides);
  await expect.poll(() => nowAndNext(channels.One)).toEqual(['Extra time', 'Review']);
  await expect.poll(() => nowAndNext(channels.Two)).toEqual(['Encore', undefined]);
  expect(mock.requests).toHaveLength(3);

  mock.files['/epg.xml'] = undefined;
  await server.runJob(refreshGuide, { source: url });
  const { guide } = await editor.call(channelEditorApi.get, { params: { id: channels.One.id } });
  expect(guide.problem).toEqual({ code: 'address_failed', details: { status: 404 } });
  expect(guide.coming.map(({ title }) => title.en)).toEqual(['Extra time', 'Review']);
});
