import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sortIntoEpisodes } from './episode-files';

const sort = (...names) => sortIntoEpisodes(names.map((name) => ({ name })));

test.each([
  ['Harbor.Lights.S01E02.Slack.Water.1080p.WEB-DL.x264-GRP.mkv', 'Slack Water'],
  ['[Studio] Harbor Lights - Ep 03 - Fog [720p].mp4', 'Fog'],
  ['01 - Departure.mp4', 'Departure'],
  ['12. The last ferry.MOV', 'The last ferry'],
  ['harbor_ep10.mp4', 'Episode 10'],
  ['7.mp4', 'Episode 7'],
  ['항구의 불빛 제3화 안개.mp4'.normalize('NFD'), '안개'],
  ['항구의 불빛.E04.210315.720p-NEXT.mp4', '4화'],
  ['12 Angry Gulls.mp4', '12 Angry Gulls'],
  ['1987.mp4', '1987'],
  ['1080p.mp4', '1080p'],
])('%s is named %s', (file, name) => {
  expect(sort(file).episodes[0].name).toBe(name);
});

test('episodes come in the order of their numbers, however they are padded, cased, spaced or dropped', () => {
  const file = fc.record({
    number: fc.integer({ min: 1, max: 300 }),
    prefix: fc.constantFrom('Harbor E', 'harbor.e', 'HARBOR_E', 'Harbor - E '),
    digits: fc.integer({ min: 1, max: 3 }),
  });
  fc.assert(
    fc.property(fc.uniqueArray(file, { selector: ({ number }) => number }), (files) => {
      const named = files.map(({ number, prefix, digits }) => ({
        number,
        name: `${prefix}${String(number).padStart(digits, '0')}.mp4`,
      }));
      const numbers = sortIntoEpisodes(named).episodes.map(({ video }) => video.number);
      expect(numbers).toEqual(files.map(({ number }) => number).sort((a, b) => a - b));
    }),
  );
});

test('subtitles go with the video of their name, in any letter case or Unicode form', () => {
  const { episodes, leftovers } = sort(
    ...['항구 10화.mp4', '항구 1화.mp4'.normalize('NFD'), '항구 1화.SMI', '항구 10화.en.forced.vtt'],
    ...['Fog.MKV', 'fog.KO.srt', 'FOG_eng.ass'],
  );
  const pairs = episodes.map(({ name, subtitles }) => [name, subtitles.map((file) => file.name)]);
  expect(Object.fromEntries(pairs)).toEqual({
    '1화': ['항구 1화.SMI'],
    '10화': ['항구 10화.en.forced.vtt'],
    Fog: ['FOG_eng.ass', 'fog.KO.srt'],
  });
  expect(leftovers).toEqual([]);
});

test('what belongs to no episode is reported, except what the system left in the folder', () => {
  const { episodes, leftovers } = sort('e1.mp4', '._e1.mp4', '.DS_Store', 'e11.srt', 'e1.jpg');
  expect(episodes).toMatchObject([{ video: { name: 'e1.mp4' }, subtitles: [] }]);
  expect(leftovers).toEqual([{ name: 'e1.jpg' }, { name: 'e11.srt' }]);
});

test('subtitles are left over when two videos have their name', () => {
  expect(sort('01.mkv', '01.srt', '01.mkv', '01.srt')).toMatchObject({
    episodes: [{ subtitles: [] }, { subtitles: [] }],
    leftovers: [{ name: '01.srt' }, { name: '01.srt' }],
  });
});
