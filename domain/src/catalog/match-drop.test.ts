import { expect, test } from 'vitest';
import { matchDrop } from './match-drop';

const drop = (kind, episodes, ...names) =>
  matchDrop(
    { kind, name: 'Night Ferry', episodes },
    names.map((name) => ({ name })),
  );

test('a folder dropped again adds only what is missing', () => {
  const episodes = [
    { id: 'a', name: 'Renamed', videoName: '1화.mp4', hasSubtitleFiles: true },
    { id: 'b', name: '2화', videoName: '2화.mp4', hasSubtitleFiles: false },
    { id: 'c', name: '3화', hasSubtitleFiles: false },
  ];
  const names = [1, 2, 3, 4].flatMap((number) => [`${number}화.mp4`.normalize('NFD'), `${number}화.smi`]);

  expect(drop('series', episodes, ...names)).toEqual({
    additions: [
      { episodeId: 'b', name: '2화', subtitles: [{ name: '2화.smi' }] },
      { episodeId: 'c', name: '3화', number: 3, video: { name: names[4] }, subtitles: [{ name: '3화.smi' }] },
      { name: '4화', number: 4, video: { name: names[6] }, subtitles: [{ name: '4화.smi' }] },
    ],
    repeats: ['1화.mp4', '2화.mp4'],
    leftovers: [],
  });
});

test('subtitles of another name go with the only video of a film, and with none of a series', () => {
  const names = ['300.mov', 'korean.srt', 'poster.jpg'];
  expect(drop('movie', [], ...names)).toMatchObject({
    additions: [{ name: 'Night Ferry', number: undefined, subtitles: [{ name: 'korean.srt' }] }],
    leftovers: ['poster.jpg'],
  });
  expect(drop('series', [], ...names).leftovers).toEqual(['korean.srt', 'poster.jpg']);
});

test('an episode without a video takes one file only', () => {
  const { additions } = drop('series', [{ id: 'a', name: 'Episode 1' }], 'S01E01.mkv', 'S02E01.mkv');
  expect(additions.map(({ episodeId }) => episodeId)).toEqual(['a', undefined]);
});
