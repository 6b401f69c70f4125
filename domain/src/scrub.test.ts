import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseScrubbed } from './scrub';

const scrub = (value) => parseScrubbed(JSON.stringify(value));

test('a phone number, code, token or signature is removed wherever it stands', () => {
  const secret = fc.oneof(
    ...[/^(\+82 ?10|010)[-. ]?\d{4}[-. ]?\d{4}$/, /^\d{6}$/, /^mtv_[\w-]{43}$/, /^\/play\/[\w.-]{30}$/].map(
      (pattern) => fc.stringMatching(pattern),
    ),
  );
  const before = fc.constantFrom('', 'to ', '인증번호', 'phone=', '{"code":"', 'Key (phone)=(', 'code:');
  const after = fc.constantFrom('', '.', '입니다', '"}', ') exists', '/0.m4s');
  fc.assert(
    fc.property(secret, before, after, (text, start, end) => {
      expect(scrub({ deep: [{ message: start + text + end }] }).deep[0].message).not.toContain(
        text.slice(-4),
      );
    }),
    { numRuns: 500 },
  );
});

test('ids, times and stack positions are kept', () => {
  fc.assert(
    fc.property(fc.uuid(), (id) => {
      const event = {
        id,
        eventId: id.replaceAll('-', ''),
        time: '2027-01-07T10:00:00.123456Z',
        at: 'entry.js:12:345678',
        status: 500,
      };
      expect(scrub(event)).toEqual(event);
    }),
  );
});
