import { expect, test } from 'vitest';
import { scriptedPlayer, source } from '../../../../test/support/scripted-player';
import { countdownSec, watchForHandover } from './autoplay';

async function episode(creditsStartSec, resumeSec) {
  const about = { creditsStartSec, next: { id: 'next' } };
  const scripted = await scriptedPlayer({ about, ranges: [{ source: source('film', 100), resumeSec }] });
  const handovers = [];
  watchForHandover(scripted.player, () => handovers.push(scripted.video.positionSec));
  return { ...scripted, handovers };
}

test('counts down ten seconds into the credits', async () => {
  const { player, handovers, run } = await episode(60, 55);
  expect(countdownSec(player.getState())).toBeNull();
  await run(8);
  expect(countdownSec(player.getState())).toBe(7);
  await run(8);
  expect(handovers).toEqual([70]);
});

test.each([null, 60])(
  'a viewer who seeks near the end watches to the end (credits at %s)',
  async (credits) => {
    const { player, handovers, run } = await episode(credits, 10);
    await run(1);
    player.seek(85);
    await run(20);
    expect(handovers).toEqual([100]);
  },
);

test('a sleep timer at "end of episode" stops autoplay', async () => {
  const { player, handovers, run } = await episode(60, 55);
  player.setSleep('end');
  await run(8);
  expect(countdownSec(player.getState())).toBeNull();
  await run(60);
  expect(player.getState().phase).toBe('ended');
  expect(handovers).toEqual([]);
});
