import { expect, test } from 'vitest';
import { sortIntoEpisodes } from './episode-files';
import { numberEpisodes } from './episode-numbers';

test.for([
  ['a gap stays', [], 'Harbor.E04.mkv Harbor.E06.1080p.mkv', [4, 6]],
  ['a late start stays', [], '항구9화.mp4 항구10화.mp4'.normalize('NFD'), [9, 10]],
  ['a missing one fills its gap', [4, 6], 'Harbor.E05.mkv', [5]],
  ['one without a number follows', [1], 'Bloopers.mkv E00.mkv E03.mkv', [4, 5, 3]],
  ['a longer second season follows whole', [1, 2], 'S02E01.mkv S02E02.mkv S02E03.mkv', [3, 4, 5]],
  ['two seasons at once are counted through', [], 'S01E01.mkv S01E02.mkv S02E01.mkv', [1, 2, 3]],
  ['a number past the limit is none', [], 'E20270107.mkv', [1]],
])('%s', ([, taken, names, expected]) => {
  const { episodes } = sortIntoEpisodes(names.split(' ').map((name) => ({ name })));
  expect(numberEpisodes(episodes, taken).map(({ number }) => number)).toEqual(expected);
});
