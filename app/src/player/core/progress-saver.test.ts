import { expect, test } from 'vitest';
import { scriptedPlayer } from '../../../../test/support/scripted-player';

const positions = (server) => server.saves.map(({ positionSec }) => Math.round(positionSec));

test('saves every ten seconds, and on pause, background and close', async () => {
  const { player, server, run } = await scriptedPlayer();
  await run(25);
  player.pause();
  await run(30);
  player.play();
  await run(2);
  player.saveProgress();
  await run(3);
  player.close();
  expect(positions(server)).toEqual([10, 20, 25, 27, 30]);
});

test('closing a player that has long been paused says nothing more', async () => {
  const { player, server, clock, run } = await scriptedPlayer({ ranges: [{ resumeSec: 595 }] });
  await run(5);
  player.pause();
  clock.nowMs += 1_800_000;
  await run(1);
  player.close();
  expect(server.saves).toEqual([{ positionSec: 600, watchedAt: 5000 }]);
});

test('a resume whose first segment fails saves nothing', async () => {
  const { player, server, run, fail } = await scriptedPlayer({ ranges: [{ resumeSec: 600 }] });
  await fail();
  await fail();
  await run(15);
  expect(player.getState()).toMatchObject({ phase: 'failed', positionSec: 600 });
  player.close();
  expect(server.saves).toEqual([]);
});

test('a player that was prepared and never played saves nothing', async () => {
  const { player, video, server, run } = await scriptedPlayer({ paused: true });
  await run(1);
  video.positionSec = 0.08;
  await run(15);
  player.close();
  expect(server.saves).toEqual([]);
});

test('a place sought in a pause is kept', async () => {
  const { player, server, run } = await scriptedPlayer();
  await run(3);
  player.pause();
  player.seek(500);
  await run(1);
  player.close();
  expect(positions(server)).toEqual([3, 500]);
});

test('a detour previews a span, saves nothing, and returns to where it began', async () => {
  const { player, video, server, run } = await scriptedPlayer();
  await run(3);
  player.beginDetour();
  player.preview(100, 120);
  await run(30);
  expect(video.playing).toBe(false);
  expect(video.positionSec).toBeCloseTo(120, 0);
  player.endDetour();
  expect(video).toMatchObject({ playing: true, positionSec: 3 });
  expect(positions(server)).toEqual([3]);
});
