import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scriptedPlayer, source } from '../../../../test/support/scripted-player';

const episodes = [source('one'), source('two')];
const moment = fc.record({ episode: fc.nat(1), lengthSec: fc.integer({ min: 1, max: 4 }) });

test('any ranges play in order, at any speed, with no frame outside them', async () => {
  const property = fc.asyncProperty(
    fc.array(moment, { minLength: 1, maxLength: 5 }),
    fc.constantFrom(0.5, 1, 1.25, 2),
    async (moments, speed) => {
      const ranges = moments.map(({ episode, lengthSec }, index) => ({
        source: episodes[episode],
        startSec: index * 10,
        endSec: index * 10 + lengthSec,
      }));
      const { player, video, run } = await scriptedPlayer({ ranges });
      player.adjust({ speed });
      await run(21 / speed);

      const owners = video.shown.map(({ url, positionSec }) =>
        ranges.findIndex(
          (range) => range.source.url === url && range.startSec <= positionSec && positionSec <= range.endSec,
        ),
      );
      expect(owners.filter((owner, index) => owner !== owners[index - 1])).toEqual([...ranges.keys()]);
      for (const [index, { endSec }] of ranges.entries())
        expect(endSec - video.shown[owners.lastIndexOf(index)].positionSec).toBeLessThan(0.25);
      expect(player.getState().phase).toBe('ended');
    },
  );
  await fc.assert(property, { numRuns: 40 });
});

test('a seek stays inside the range, and Play after the end starts over', async () => {
  const { player, video, run } = await scriptedPlayer({ ranges: [{ startSec: 30, endSec: 50 }] });
  player.seekBy(-10);
  expect(video.positionSec).toBe(30);
  player.seek(500);
  await run(1);
  expect(video).toMatchObject({ playing: false, positionSec: 50 });
  player.play();
  expect(video).toMatchObject({ playing: true, positionSec: 30 });
});

test('an ad cannot be sought in, stepped over or sped up', async () => {
  const ranges = [{ source: source('ad', 5), isAd: true }, { resumeSec: 60 }];
  const { player, video, run } = await scriptedPlayer({ ranges });
  player.adjust({ speed: 2 });
  player.seek(4);
  player.goTo(0);
  await run(4);
  expect(video).toMatchObject({ positionSec: 4, speed: 1, loads: [{ url: 'ad' }] });
  await run(2);
  expect(video).toMatchObject({ positionSec: 62, speed: 2 });
});

test('a paused channel falls behind, and a reload joins it at the edge', async () => {
  const { player, video, run } = await scriptedPlayer({ ranges: [{ source: source('channel', null) }] });
  await run(5);
  player.pause();
  await run(20);
  expect(player.getState().behindLiveSec).toBeCloseTo(20);
  player.reload();
  await run(1);
  expect(video.loads.map(({ startSec }) => startSec)).toEqual([null, null]);
  expect(player.getState()).toMatchObject({ behindLiveSec: 0, paused: false });
});

test('a video that sticks at its very end ends, and is saved there', async () => {
  const { player, video, server, run } = await scriptedPlayer();
  await run(1);
  video.stalled = true;
  player.seek(7200);
  await run(1);
  expect(player.getState().phase).toBe('ended');
  expect(server.saves.at(-1).positionSec).toBeCloseTo(7200, 0);
});
