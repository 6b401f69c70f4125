import fc from 'fast-check';
import { expect, test } from 'vitest';
import { followPulse, pulseState } from './pulse';

/** The state after each look, given as `[second, last segment]`, at a playlist of six 2 s segments. */
function statesOf(looks) {
  let pulse;
  return looks.map(([second, last]) => {
    pulse = followPulse(pulse, { first: Math.max(0, last - 5), last, targetSec: 2 }, second * 1000);
    return pulseState(pulse, second * 1000);
  });
}

const WATCHED = [
  [0, 50],
  [2, 51],
];

test.each([
  ['stands still', [11, 51], 'feed_stalled'],
  ['starts again from 0', [4, 0], 'feed_restarting'],
  ['starts again from the time of day', [4, 1_800_000], 'feed_restarting'],
  ['restarted while nobody watched', [3600, 3], 'checking'],
  ['ran on while nobody watched', [3600, 1850], 'checking'],
])('a playlist that %s', (_, look, state) => {
  expect(statesOf([...WATCHED, look])).toEqual(['checking', 'healthy', state]);
});

test('a running feed stays on air behind caches that lag by up to two segments', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2), { maxLength: 50 }), (lags) => {
      const states = statesOf(lags.map((lag, index) => [2 * index, 100 + index - lag]));
      expect(states.filter((state) => state.startsWith('feed_'))).toEqual([]);
    }),
  );
});
