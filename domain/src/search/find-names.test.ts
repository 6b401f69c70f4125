import { assemble, convertHangulToQwerty, disassemble, getChoseong } from 'es-hangul';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findNames } from './find-names';
import { replaceNames } from './name-index';
import { spell } from './spelling';

function indexOf(names) {
  const index = replaceNames(
    [],
    [],
    names.map((text) => ({ id: text, text, ...spell(text) })),
  );
  return (typed, limit) => findNames(index, typed, limit);
}
const marked = ({ entry: { text }, match: [from, to] }) =>
  `${text.slice(0, from)}[${text.slice(from, to)}]${text.slice(to)}`;

const find = indexOf([
  '등대지기의 여름',
  '겨울 등대',
  '등대',
  '달빛 도둑',
  '고속 열차',
  '꽃길',
  'Harbor Lights',
  'Café 100%',
  "Don't_stop",
]);
const search = (typed) => find(typed, 30).map(marked);

test.each([
  ['ㄱㅇㄷㄷ', '[겨울 등대]'],
  ['겨울 ㄷㄷ', '[겨울 등대]'],
  ['ㄳㅇㅊ', '[고속 열차]'],
  ['겨우', '[겨울] 등대'],
  ['겨울 등ㄷ', '[겨울 등대]'],
  ['겨울등대', '[겨울 등대]'],
  ['겨 울 등 대', '[겨울 등대]'],
  ['지기', '등대[지기]의 여름'],
  ['겨을 등대', '[겨울 등대]'],
  ['겨울 촛대', '[겨울 등대]'],
  ['도둑 달빛', '[달빛] 도둑'],
  ['겨울 등대'.normalize('NFD'), '[겨울 등대]'],
  ['rudnf emdeo', '[겨울 등대]'],
  ['Rudnf', '[겨울] 등대'],
  ['Rhcrlf', '[꽃길]'],
  ['HARBOR li', '[Harbor Li]ghts'],
  ['harbro lights', '[Harbor Lights]'],
  ['ｃａｆｅ', '[Café] 100%'],
])('%s finds %s', (typed, first) => expect(search(typed)[0]).toBe(first));

test('an exact match comes first, then a prefix, then the rest', () => {
  expect(search('등대')).toEqual(['[등대]', '[등대]지기의 여름', '겨울 [등대]']);
  expect(search('ㄷㄷ')).toEqual(['[등대]', '[등대]지기의 여름', '겨울 [등대]', '달빛 [도둑]']);
});

test('syllables mixed with initials are found past other words with the same initials', () => {
  expect(indexOf(['가을 도둑과 겨울 등대'])('겨울 ㄷㄷ', 30).map(marked)).toEqual([
    '가을 도둑과 [겨울 등대]',
  ]);
});

test('signs that mean something in SQL or in a pattern are just text', () => {
  const names = (typed) => find(typed, 30).map(({ entry }) => entry.text);
  expect(['%', '_', "'", '.*', '(', '\\', ''].map(names)).toEqual([
    ['Café 100%'],
    ["Don't_stop"],
    ["Don't_stop"],
    [],
    [],
    [],
    [],
  ]);
});

const syllable = fc.integer({ min: 0xac00, max: 0xd7a3 }).map(String.fromCharCode);
const koreanNames = fc.uniqueArray(fc.string({ unit: syllable, minLength: 3, maxLength: 7 }), {
  minLength: 1,
});
const finds = (names, typed) => indexOf(names)(typed, 30).some(({ entry }) => entry.text === names[0]);

test('a name is found after every key that types it, in either layout, and by its initials', () => {
  fc.assert(
    fc.property(koreanNames, (names) => {
      const keys = [...disassemble(names[0])];
      const onScreen = keys.map((_, index) => assemble(keys.slice(0, index + 1)));
      const queries = [...onScreen, convertHangulToQwerty(names[0]), getChoseong(names[0])];
      expect(queries.filter((typed) => !finds(names, typed))).toEqual([]);
    }),
  );
});

test('a name is found with any one key wrong, missing, added or swapped', () => {
  fc.assert(
    fc.property(koreanNames, fc.nat(), fc.constantFrom(...'ㄱㅁㅎㅏㅜ'), (names, position, key) => {
      const keys = disassemble(names[0]);
      const at = position % (keys.length - 1);
      const slips = [
        key + keys[at + 1],
        keys[at + 1],
        keys[at] + key + keys[at + 1],
        keys[at + 1] + keys[at],
      ];
      expect(slips.filter((slip) => !finds(names, keys.slice(0, at) + slip + keys.slice(at + 2)))).toEqual(
        [],
      );
    }),
  );
});
