import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { readSubtitles } from './read-subtitles';
import { toWebVtt } from './write-web-vtt';

const read = (source, fileName = 'film.txt') => readSubtitles(Buffer.from(source), fileName);
const texts = (source) => read(source)[0].cues.map(({ text }) => text);
const refusal = (code, details = {}) =>
  expect.objectContaining({ code, details: { fileName: 'film.txt', ...details } });
const time = (ms) => new Date(ms).toISOString().slice(11, 23);

const WRITERS = {
  srt: (cues) =>
    cues
      .map(
        (cue, index) =>
          `${index + 1}\n${`${time(cue.startMs)} --> ${time(cue.endMs)}`.replaceAll('.', ',')}\n${cue.text}\n`,
      )
      .join('\n'),
  vtt: toWebVtt,
  ass: (cues) =>
    `[Events]\n${cues.map((cue) => `Dialogue: 0,${time(cue.startMs).slice(1, -1)},${time(cue.endMs).slice(1, -1)},Default,,0,0,0,,${cue.text.replaceAll('\n', '\\N')}`).join('\n')}`,
  smi: (cues) =>
    `<SAMI><BODY>\n${cues.map((cue) => `<SYNC Start=${cue.startMs}><P Class=KRCC>${cue.text.replaceAll('\n', '<br>')}\n<SYNC Start=${cue.endMs}><P Class=KRCC>&nbsp;`).join('\n')}\n</BODY></SAMI>`,
};

test('every format, encoding and line ending gives the same cues', () => {
  // 똠 and 숖 are in CP949 and not in EUC-KR.
  const opening = [
    '오늘 저녁은 똠얌꿍이야.',
    '그럼 커피숖에서 배가 들어오기를 기다리자.',
    '안개가 너무 짙어서 늦는다고 한다.',
  ];
  const line = fc.constantFrom(
    ...opening,
    '하나, 둘, 셋\n같이 가자',
    '3 &lt; 5 &amp; 5 &gt; 3',
    '1984',
    '<i>바람</i> 소리',
  );
  const format = fc.constantFrom(...Object.keys(WRITERS));
  const encoding = fc.constantFrom(
    ['utf8', false],
    ['utf8', true],
    ['utf16le', false],
    ['utf16le', true],
    ['utf16be', true],
    ['cp949', false],
  );
  fc.assert(
    fc.property(
      fc.array(line),
      format,
      encoding,
      fc.constantFrom('\n', '\r\n', '\r'),
      (lines, kind, [name, addBOM], ending) => {
        const cues = [...opening, ...lines].map((text, index) => ({
          startMs: index * 612_340,
          endMs: index * 612_340 + 2010,
          text,
        }));
        const bytes = iconv.encode(WRITERS[kind](cues).replaceAll('\n', ending), name, { addBOM });
        expect(readSubtitles(bytes, 'film.txt')).toEqual([{ language: 'ko', cues }]);
      },
    ),
    { numRuns: 300 },
  );
});

test('whatever a cue says, it stays the text of one cue', () => {
  const piece = fc.constantFrom(
    '-->',
    '<',
    '>',
    '&',
    '&#10;',
    '<br>',
    '<b>',
    '</i>',
    '<script>',
    '\\N',
    '가',
    ' ',
    '0:01.0',
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const [{ cues }] = read(`[Events]\nDialogue: 0,0:00:01.00,0:00:02.00,,,0,0,0,,말${pieces.join('')}`);
      expect(cues[0].text.replace(/<\/?[biu]>/g, '')).not.toMatch(/[<>]|\n\n/);
      expect(read(toWebVtt(cues))[0].cues).toEqual(cues);
    }),
  );
});

test('a two-language SMI gives two tracks, each with its own ends', () => {
  const source = `<SAMI><HEAD><STYLE><!-- .SUB2 { Name: English; lang: en-US; } --></STYLE></HEAD><BODY>
    <SYNC Start=1000><P Class=KRCC>안녕<P Class=SUB2>Hello
    <!-- <SYNC Start=1500><P Class=KRCC>지운 대사 -->
    <sync start="2000"><p class="krcc">&nbsp;</p></sync>
    <SYNC Start=3000><P Class=SUB2>&nbsp`;
  expect(read(source)).toEqual([
    { language: 'ko', cues: [{ startMs: 1000, endMs: 2000, text: '안녕' }] },
    { language: 'en', cues: [{ startMs: 1000, endMs: 3000, text: 'Hello' }] },
  ]);
});

test('sloppy SMI loses no words', () => {
  const source = `<SYNC Start=9000><P Class=KRCC<font color=red>영화 <겨울 등대>
    <SYNC Start=1000<P Class=KRCC><b>굵게<br>두 줄
    <SYNC Start=5000><P Class=KRCC닫지 않은 태그
    <SYNC Start=7000>문단 없이`;
  expect(texts(source)).toEqual([
    '<b>굵게</b>\n<b>두 줄</b>',
    '닫지 않은 태그',
    '문단 없이',
    '영화 &lt;겨울 등대&gt;',
  ]);
});

test("WebVTT's labels, notes and karaoke marks are not shown", () => {
  const source =
    'WEBVTT\n\nfirst\n00:01.000 --> 00:02.000 align:start\n<v Ann>one<00:01.500><c.red> two</c>\n\nNOTE check\nthis\n\nsecond\n00:03.000 --> 00:04.000\nthree\n00:05.000 --> 00:06.000\nfour';
  expect(texts(source)).toEqual(['one two', 'three', 'four']);
});

test("ASS's comments, overrides and drawings are not shown", () => {
  const source =
    '[Events]\nFormat: Start, End, Text\nComment: 0:00:00.00,0:00:01.00,no\nDialogue: 0:00:01.00,0:00:02.00,{\\pos(1,2)\\i1}one{\\i0}, two{\\p1}m 0 0 l 9 9{\\p0}';
  expect(texts(source)).toEqual(['<i>one</i>, two']);
});

test.each([
  ['harbor.en.srt', 'en'],
  ['harbor_JPN.SRT', 'ja'],
  ['harbor.zh-Hans.srt', 'zh'],
  ['항구.한국어.srt'.normalize('NFD'), 'ko'],
  ['harbor.srt', null],
])('%s is in %s', (fileName, language) => {
  expect(read('00:00:01,000 --> 00:00:02,000\nOK', fileName)[0].language).toBe(language);
});

test.each(['00:00:0x,000 --> 00:00:04,000', '00:00:05,000 --> 00:00:04,000', '00:00:05,000 -->'])(
  'the timing %s is refused with its line',
  (timing) => {
    expect(() => read(`1\n00:00:01,000 --> 00:00:02,000\none\n\n2\n${timing}\ntwo`)).toThrow(
      refusal('subtitle_bad_time', { line: 6 }),
    );
  },
);

test('a file with no cues says whether it is a subtitle file at all', () => {
  expect(() => read('WEBVTT\n')).toThrow(refusal('subtitle_empty'));
  expect(() => read('A shopping list')).toThrow(refusal('subtitle_unreadable'));
  expect(() => read('')).toThrow(refusal('subtitle_unreadable'));
});

test('Western text in Windows-1252 is read too', () => {
  const text = 'It’s over… déjà vu, señor';
  expect(texts(iconv.encode(WRITERS.srt([{ startMs: 0, endMs: 900, text }]), 'win1252'))).toEqual([text]);
});
