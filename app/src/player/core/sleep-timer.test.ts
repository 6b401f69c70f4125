import { expect, test } from 'vitest';
import { scriptedPlayer, source } from '../../../../test/support/scripted-player';

test('with JS timers frozen, it fades, pauses and saves on time, and the lease is still renewed', async () => {
  const { player, video, server, run } = await scriptedPlayer();
  player.setSleep(15);
  await run(900);
  expect(video).toMatchObject({ playing: true, volume: 1 });
  await run(2.5);
  expect(video).toMatchObject({ playing: true, volume: 0.5 });
  await run(2.5);
  expect(video).toMatchObject({ playing: false, volume: 1 });
  expect(server.saves.at(-1)).toEqual({ positionSec: 905, watchedAt: 905_000 });
  expect(server.renewals).toEqual([100, 200, 300, 400, 500, 600, 700, 800, 900]);
});

test('the volume comes back only once the sound has stopped, and to where the viewer had it', async () => {
  const { player, video, clock, run } = await scriptedPlayer();
  player.adjust({ volume: 0.6 });
  player.setSleep(15);
  clock.nowMs += 904_000;
  await run(0.1);
  const heard = [];
  player.subscribe(() => video.playing && heard.push(video.volume));
  await run(2);
  expect(Math.max(...heard)).toBeLessThan(0.12);
  expect(video).toMatchObject({ playing: false, volume: 0.6 });
});

test('turning it off during the fade restores the volume', async () => {
  const { player, video, clock, run } = await scriptedPlayer();
  player.setSleep(15);
  clock.nowMs += 900_000;
  await run(3);
  player.setSleep(null);
  await run(5);
  expect(video).toMatchObject({ playing: true, volume: 1 });
});

test('it lasts into the next episode, and closing the player clears it', async () => {
  const { player, video, clock, load, run } = await scriptedPlayer();
  player.setSleep(30);
  player.open(load);
  await run(1);
  clock.nowMs += 1_800_000;
  await run(5);
  expect(video.playing).toBe(false);

  player.setSleep(15);
  player.close();
  player.open(load);
  await run(1);
  clock.nowMs += 1_800_000;
  await run(1);
  expect(video.playing).toBe(true);
});

test('"end of episode" fades over the last five seconds', async () => {
  const { player, video, run } = await scriptedPlayer({ ranges: [{ source: source('film', 20) }] });
  player.setSleep('end');
  await run(17.5);
  expect(video.volume).toBe(0.5);
  await run(3);
  expect(player.getState()).toMatchObject({ phase: 'ended', asleep: true, sleep: null });
  expect(video.volume).toBe(1);
});

test('a timer that ran out while the app was suspended does not stop the next Play', async () => {
  const { player, video, clock, run } = await scriptedPlayer();
  player.setSleep(15);
  player.pause();
  clock.nowMs += 3_600_000;
  player.play();
  await run(1);
  expect(video).toMatchObject({ playing: true, volume: 1 });
});
