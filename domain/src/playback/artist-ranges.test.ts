import fc from 'fast-check';
import { expect, test } from 'vitest';
import { artistRanges } from './artist-ranges';

const episodes = [
  { id: 'first', durationSec: 40 },
  { id: 'no video yet', durationSec: 0 },
  { id: 'third', durationSec: 30 },
];

const moment = fc
  .tuple(fc.constantFrom(null, ...episodes.map(({ id }) => id)), fc.nat(45), fc.integer({ min: 1, max: 12 }))
  .map(([episodeId, startSec, length]) => ({ episodeId, startSec, endSec: startSec + length }));

const secondsOf = ({ episodeId, startSec, endSec }) =>
  Array.from({ length: endSec - startSec }, (_, index) => `${episodeId ?? 'first'} ${startSec + index}`);

test('every marked second that has video is played once, in order', () => {
  const allSeconds = episodes.flatMap(({ id, durationSec }) =>
    secondsOf({ episodeId: id, startSec: 0, endSec: durationSec }),
  );
  fc.assert(
    fc.property(fc.array(moment), (moments) => {
      const marked = new Set(moments.flatMap(secondsOf));
      expect(artistRanges(moments, episodes).flatMap(secondsOf)).toEqual(
        allSeconds.filter((second) => marked.has(second)),
      );
    }),
  );
});

test('moments that overlap, touch or lie inside another become one range', () => {
  const moments = [
    [12, 20],
    [0, 8],
    [2, 4],
    [6, 12],
  ].map(([startSec, endSec]) => ({ episodeId: 'third', startSec, endSec }));
  expect(artistRanges(moments, episodes)).toEqual([{ episodeId: 'third', startSec: 0, endSec: 20 }]);
});
