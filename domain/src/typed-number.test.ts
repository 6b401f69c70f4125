import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readTypedNumber } from './typed-number';

test.each(['10000', ' 10,000 ', '10.000', '10 000', '₩10,000', '￦10000', '１０，０００원', '10000 KRW'])(
  '%s is ten thousand',
  (typed) => expect(readTypedNumber(typed)).toBe(10_000),
);

test.each(['7.1', '7,1', '７．１', '7.100'])('%s is 7.1 where decimals are expected', (typed) =>
  expect(readTypedNumber(typed, { decimals: true })).toBe(7.1),
);

test.each(['10,00', '1,0000', '1e3', '0x10', 'free', '₩', '1 2'])('%s is not guessed at', (typed) =>
  expect(readTypedNumber(typed)).toBeNaN(),
);

test('no text is no value', () => expect(readTypedNumber('  ')).toBeNull());

test('a whole number reads back from the way that any locale groups it', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom('ko', 'en', 'de', 'fr'), (number, locale) => {
      expect(readTypedNumber(number.toLocaleString(locale))).toBe(number);
    }),
  );
});
