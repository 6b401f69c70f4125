import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nickname } from './auth/rules';
import { characters, cleanText, countCharacters } from './characters';

test('characters are counted as a reader sees them', () => {
  expect(countCharacters(' 소라 '.normalize('NFD'))).toBe(2);
  expect(countCharacters('👨‍👩‍👧‍👦🇰🇷')).toBe(2);
});

test('a nickname has 2 to 12 characters that can be seen', () => {
  const accepts = (typed) => nickname.safeParse(typed).success;
  expect(['소라', '가'.repeat(12), '👨‍👩‍👧‍👦'.repeat(12)].map(accepts)).not.toContain(false);
  expect(
    ['소', ' a ', '가'.repeat(13), '\u3164\u3164', `ab${'\u0301'.repeat(400)}`].map(accepts),
  ).not.toContain(true);
});

test('line breaks are kept only in multiline text', () => {
  expect(characters(0, 10).parse('a\r\nb')).toBe('a b');
  expect(characters(0, 10, { multiline: true }).parse('a\r\nb')).toBe('a\nb');
});

test('cleaned text can be stored, and cleaning it again changes nothing', () => {
  const anyCodeUnit = fc.oneof(fc.nat(0x40), fc.nat(0xffff)).map(String.fromCharCode);
  fc.assert(
    fc.property(fc.string({ unit: anyCodeUnit }), (typed) => {
      const text = cleanText(typed);
      expect(text.isWellFormed() && !text.includes('\0')).toBe(true);
      expect(cleanText(text)).toBe(text);
    }),
    { numRuns: 1000 },
  );
});
