import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasBlockedWord, keyOfWord } from './blocked-words';

const KEYS = ['Ass', 'free money', '시발', 'ㅅㅂ', '🖕', '18'].map(keyOfWord);

test.for([
  'you ASS!',
  'a s s',
  'a.s.s',
  'ａｓｓ',
  'áss',
  'a\u200bss',
  'ass같은',
  'FreeMoney here',
  '아 시발놈아',
  '개시발',
  '시 발',
  '시\u3164발',
  '시~발'.normalize('NFD'),
  'ㅋㅋㅅㅂㅋㅋ',
  'ㅅ ㅂ',
  'ref 🖕🏽',
  '18놈',
])('%s is blocked', (text) => {
  expect(hasBlockedWord(text, KEYS)).toBe(true);
});

test.for([
  'What a pass',
  'Great assist',
  'as soon as',
  'He was so good',
  '다시 발로 찼다',
  '수비 좋다',
  '2018년',
  '',
])('%s is let through', (text) => {
  expect(hasBlockedWord(text, KEYS)).toBe(false);
});

test('a word is found whatever its case, spacing and normal form', () => {
  const letters = fc.array(fc.constantFrom(...'abcxyzé바보멍청똥'), { minLength: 1, maxLength: 8 });
  const gap = fc.constantFrom('', ' ', '  ', '.', '\u200b', '\u3000');
  fc.assert(
    fc.property(letters, gap, fc.constantFrom('NFC', 'NFD'), (word, between, form) => {
      const text = `well ${word.join(between).toUpperCase().normalize(form)} then`;
      expect(hasBlockedWord(text, [keyOfWord(word.join(''))])).toBe(true);
    }),
  );
});
