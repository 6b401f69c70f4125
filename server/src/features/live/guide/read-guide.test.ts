import { gzipSync } from 'node:zlib';
import { ApiError } from '@movietv/domain/errors';
import { MAX_GUIDE_PROGRAMMES } from '@movietv/domain/live/rules';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { readGuide } from './read-guide';
import { readTime } from './xmltv-time';

const GUIDE = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE tv SYSTEM "xmltv.dtd">
<tv>
  <channel id="7"><display-name>스포츠 원</display-name><display-name>Sports One</display-name></channel>
  <programme start="20270107210000 +0900" stop="20270107220000 +0900" channel="7">
    <title lang="kr">똠양꿍 &amp; 축구</title><title lang="en-GB">Soup &amp; football</title>
    <sub-title>Not the title</sub-title>
  </programme>
  <programme start="20270107220000 +0900" channel="7"><title>뉴스</title></programme>
</tv>`;

async function read(file) {
  const guide = await readGuide(Buffer.from(file), []);
  return guide.scheduleOf(guide.channels[0].id);
}

const at = (hour) => new Date(Date.UTC(2027, 0, 7, hour));

test.each([
  ['UTF-8', GUIDE],
  ['a byte order mark and CRLF', `\ufeff${GUIDE.replaceAll('\n', '\r\n')}`],
  ['EUC-KR, with a syllable that only CP949 has', iconv.encode(GUIDE.replace('UTF-8', 'euc-kr'), 'cp949')],
  ['UTF-16, as Notepad saves it', iconv.encode(GUIDE, 'utf-16le', { addBOM: true })],
  ['gzip', gzipSync(GUIDE)],
  ['decomposed Hangul', GUIDE.normalize('NFD')],
  ['a bare ampersand', GUIDE.replaceAll('&amp;', '&')],
  ['CDATA and wrapped lines', GUIDE.replace('뉴스', '\n  <![CDATA[뉴스]]>\n')],
  ['no stop times', GUIDE.replace(/stop=".*?"/, '')],
])('reads a guide with %s', async (_, file) => {
  expect(await read(file)).toEqual({
    channel: { id: '7', names: ['스포츠 원', 'Sports One'] },
    assumedUtc: false,
    programmes: [
      { title: { ko: '똠양꿍 & 축구', en: 'Soup & football' }, startsAt: at(12), endsAt: at(13) },
      { title: { ko: '뉴스', en: '뉴스' }, startsAt: at(13), endsAt: at(14) },
    ],
  });
});

test.each([
  ['20270107210000+0900', true],
  ['202701072100 +09:00', true],
  ['20270107083000 -0330', true],
  ['20270107210000 KST', true],
  ['2027-01-07T12:00:00.000Z', true],
  ['20270107120000', false],
  ['2027010712', false],
])('reads the time %s', (written, zoned) => {
  expect(readTime(written)).toEqual({ time: at(12), zoned });
});

test.each([
  ['guide_not_xmltv', ''],
  ['guide_not_xmltv', '<html><body>Sign in</body></html>'],
  ['guide_not_xmltv', `<tv>${'<a>'.repeat(100)}`],
  ['guide_empty', '<tv/>'],
  ['guide_cut_short', GUIDE.slice(0, -20)],
  ['guide_cut_short', gzipSync(GUIDE).subarray(0, 100)],
  ['guide_encoding', iconv.encode(GUIDE, 'cp949')],
  ['guide_bad_time', GUIDE.replace('20270107210000', '20270231210000')],
  ['guide_bad_time', GUIDE.replace('+0900', 'CST')],
  ['guide_too_long', `<tv>${'<programme/>'.repeat(MAX_GUIDE_PROGRAMMES + 1)}</tv>`],
])('refuses with %s', async (code, file) => {
  await expect(read(file)).rejects.toMatchObject({ code });
});

test('leaves an entity that the file defines as text', async () => {
  const file = GUIDE.replace('SYSTEM "xmltv.dtd"', '[<!ENTITY a "expanded">]').replace('뉴스', '&a;');
  expect((await read(file)).programmes[1].title.ko).toBe('&a;');
});

test('a damaged guide is read or refused by name, and never crashes the reader', async () => {
  const damage = [fc.nat(GUIDE.length), fc.nat(30), fc.string()];
  await fc.assert(
    fc.asyncProperty(...damage, async (start, length, noise) => {
      const file = GUIDE.slice(0, start) + noise + GUIDE.slice(start + length);
      await read(file).catch((error) => expect(error).toBeInstanceOf(ApiError));
    }),
  );
});
