import fc from 'fast-check';
import { expect, test } from 'vitest';
import { monthFrom } from './period';

const SEOUL_OFFSET_MS = 9 * 3_600_000;

test.each([
  ['2027-01-07T19:00+09:00', null, '2027-02-07T19:00+09:00'],
  ['2027-01-31T12:00+09:00', null, '2027-02-28T12:00+09:00'],
  ['2028-01-31T12:00+09:00', null, '2028-02-29T12:00+09:00'],
  ['2027-02-28T12:00+09:00', 31, '2027-03-31T12:00+09:00'],
  ['2027-03-01T02:00+09:00', null, '2027-04-01T02:00+09:00'],
  ['2027-12-31T23:59+09:00', null, '2028-01-31T23:59+09:00'],
])('a month from %s with billing day %s ends at %s', (start, billingDay, end) => {
  expect(monthFrom(new Date(start), billingDay).end).toEqual(new Date(end));
});

test('however often a pass renews, it keeps the day and the time at which it began in Seoul', () => {
  const starts = fc.date({ min: new Date('2025-01-01'), max: new Date('2060-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(starts, fc.integer({ min: 1, max: 30 }), (start, months) => {
      let period = monthFrom(start);
      for (let month = 1; month < months; month++) period = monthFrom(period.end, period.billingDay);

      const wall = new Date(+start + SEOUL_OFFSET_MS);
      const day = wall.getUTCDate();
      wall.setUTCMonth(wall.getUTCMonth() + months + 1, 0);
      wall.setUTCDate(Math.min(day, wall.getUTCDate()));
      expect(+period.end).toBe(+wall - SEOUL_OFFSET_MS);
    }),
  );
});
