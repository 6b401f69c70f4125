import { ApiError } from '@movietv/domain/errors';
import { expect, test } from 'vitest';
import { scriptedPlayer, source } from '../../../../test/support/scripted-player';

const refuse = (code) => () => Promise.reject(new ApiError(code));
const withAd = [{ source: source('ad', 5), isAd: true }, {}];

test('a lost connection gets three tries with backoff, then fails, and Retry resumes', async () => {
  const { player, video, server, run, fail } = await scriptedPlayer();
  await run(20);
  server.renew = refuse('unreachable');
  await fail();
  await run(13);
  expect(player.getState().phase).toBe('retrying');
  await run(60);
  expect(server.renewals).toEqual([20, 22, 26, 34]);
  expect(player.getState()).toMatchObject({ phase: 'failed', error: { code: 'unreachable' } });

  server.renew = async () => {};
  player.reload();
  await run(1);
  expect(video.loads.at(-1)).toEqual({ url: 'film', startSec: 20 });
  expect(video.playing).toBe(true);
});

test('a channel that is off air is started afresh until it is back, and stays paused if it was', async () => {
  const { player, video, server, run, fail } = await scriptedPlayer({
    ranges: [{ source: source('live', null) }],
  });
  await run(1);
  server.renew = refuse('channel_off_air');
  await fail();
  player.pause();
  await run(2);
  expect(player.getState()).toMatchObject({ phase: 'failed', error: { code: 'channel_off_air' } });

  video.stalled = false;
  await run(4);
  expect(server.starts).toBe(2);
  expect(player.getState()).toMatchObject({ phase: 'ready', paused: true, error: null });
});

test('a channel that fails although the server finds it on air gets three more tries', async () => {
  const { player, video, run, fail } = await scriptedPlayer({ ranges: [{ source: source('live', null) }] });
  await fail();
  for (const waitSec of [2, 4, 8]) {
    await fail();
    expect(player.getState().phase).toBe('retrying');
    await run(waitSec + 0.5);
  }
  await fail();
  expect(video.loads).toHaveLength(5);
  expect(player.getState()).toMatchObject({ phase: 'failed', error: { message: 'A segment failed' } });
});

test('a lapsed address is refreshed once for each failure', async () => {
  const { player, video, run, fail } = await scriptedPlayer();
  for (const startSec of [20, 40]) {
    video.stalled = false;
    await run(20);
    await fail();
    expect(video.loads.at(-1)).toEqual({ url: 'film', startSec });
  }
  await fail();
  expect(video.loads).toHaveLength(3);
  expect(player.getState()).toMatchObject({ phase: 'failed', error: { message: 'A segment failed' } });
});

test('a stall with no error reveals a lost connection', async () => {
  const { player, video, server, events, run } = await scriptedPlayer();
  await run(5);
  server.renew = refuse('unreachable');
  video.stalled = true;
  events.onWaiting();
  await run(3.5);
  expect(player.getState().phase).toBe('retrying');
});

test('a server that never answers ends in an error, not an endless wait', async () => {
  const { player, run } = await scriptedPlayer();
  player.open(() => new Promise(() => {}));
  await run(125);
  expect(player.getState()).toMatchObject({ phase: 'failed', error: { code: 'unreachable' } });
});

test("Play after an hour's pause renews the lease and just plays", async () => {
  const { player, video, server, clock, run } = await scriptedPlayer();
  await run(5);
  player.pause();
  clock.nowMs += 3_599_000;
  await run(1);
  player.play();
  await run(1);
  expect(server.renewals).toEqual([3605]);
  expect(video).toMatchObject({ playing: true, positionSec: 6, loads: [{ startSec: 0 }] });
});

test('a refused renewal stops playback with its reason', async () => {
  const { player, video, server, run } = await scriptedPlayer({ leaseSec: 6 });
  server.renew = refuse('pass_required');
  await run(3);
  expect(player.getState()).toMatchObject({ phase: 'failed', error: { code: 'pass_required' } });
  expect(video.playing).toBe(false);
});

test('no ad is repeated by a refresh, a quality change or a playback that the server has forgotten', async () => {
  const { player, video, server, run, fail } = await scriptedPlayer({ ranges: withAd });
  await run(15);
  await fail();
  player.setQuality(480);
  video.stalled = false;
  await run(10);
  server.renew = refuse('not_found');
  await fail();
  expect(server.starts).toBe(2);
  expect(video.loads.map(({ url, startSec }) => [url, startSec])).toEqual([
    ['ad', 0],
    ['film', 0],
    ['film', 10],
    ['film-360', 10],
    ['film-360', 20],
  ]);
});

test('an ad that fails or never starts is skipped', async () => {
  const { player, video, load, run, fail } = await scriptedPlayer({ ranges: withAd });
  await fail();
  player.open(load);
  await run(9);
  expect(video.loads.map(({ url }) => url)).toEqual(['ad', 'film', 'ad', 'film']);
});

test('an answer that comes after closing starts nothing', async () => {
  const { player, video, load, settle } = await scriptedPlayer();
  player.open(load);
  player.close();
  await settle();
  expect(player.getState().phase).toBe('closed');
  expect(video).toMatchObject({ released: true, loads: [{ url: 'film' }] });
});
