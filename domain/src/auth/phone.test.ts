import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readPhone } from './phone';
import { formatPhone } from './rules';

const fullWidth = (text) =>
  text.replace(/[!-~]/g, (sign) => String.fromCharCode(sign.charCodeAt(0) + 0xfee0));

test('every spelling of a Korean mobile gives the same number', () => {
  const block = fc.stringMatching(/^\d{4}$/);
  const prefix = fc.constantFrom(
    '010',
    '(010)',
    '+82 10',
    '+82 010',
    '+82-10',
    '(+82) 10',
    '+82 (0)10',
    '8210',
  );
  const separator = fc.constantFrom('', '-', '.', ' ', '\u00a0', '\u2011', '–', ' - ');
  const dress = fc.constantFrom(
    String,
    fullWidth,
    (text) => `\u202d${text}\u202c`,
    (text) => ` \u200e${text}\n`,
  );
  fc.assert(
    fc.property(prefix, block, block, separator, dress, (start, middle, end, between, dressed) => {
      const phone = `+8210${middle}${end}`;
      expect(readPhone(dressed([start, middle, end].join(between)), ['KR'])).toEqual({ phone });
      expect(formatPhone(phone)).toBe(`010-${middle}-${end}`);
    }),
    { numRuns: 2000 },
  );
});

test.each([
  '',
  '010-1234-567',
  '010-1234-56789',
  '02-123-4567',
  '011-123-4567',
  '070-1234-5678',
  '010-1234-5678 x9',
  'abc',
])('%j is not a mobile', (typed) => expect(readPhone(typed, ['KR'])).toEqual({ problem: 'phone_invalid' }));

test('a foreign mobile needs its country to be allowed, and a foreign landline is never one', () => {
  expect(readPhone('+81 90-1234-5678', ['KR'])).toEqual({ problem: 'country_not_served' });
  expect(readPhone('+81 90-1234-5678', ['KR', 'JP'])).toEqual({ phone: '+819012345678' });
  expect(readPhone('+81 3-1234-5678', ['KR', 'JP'])).toEqual({ problem: 'phone_invalid' });
});
