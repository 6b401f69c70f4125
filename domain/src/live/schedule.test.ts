import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toSchedule } from './schedule';

const at = (hour) => new Date(Date.UTC(2027, 0, 7, hour));

test('fills in missing ends, cuts overlaps and keeps gaps', () => {
  const hours = [[9], [1], [2, 5], [4, 6], [8, 8]];
  const schedule = toSchedule(hours.map(([start, end]) => ({ startsAt: at(start), endsAt: end && at(end) })));
  const spans = schedule.map(({ startsAt, endsAt }) => `${startsAt.getUTCHours()}-${endsAt.getUTCHours()}`);
  expect(spans).toEqual(['1-2', '2-4', '4-6', '8-9', '9-10']);
});

test('any listings give one programme for each start, none empty and none overlapping', () => {
  const time = fc.nat(48).map(at);
  const listing = fc.record({ startsAt: time, endsAt: time }, { requiredKeys: ['startsAt'] });
  fc.assert(
    fc.property(fc.array(listing), (listings) => {
      const schedule = toSchedule(listings);
      expect(schedule).toHaveLength(new Set(listings.map(({ startsAt }) => +startsAt)).size);
      for (const [index, { startsAt, endsAt }] of schedule.entries()) {
        expect(+endsAt).toBeGreaterThan(+startsAt);
        expect(+endsAt).toBeLessThanOrEqual(+(schedule[index + 1]?.startsAt ?? Infinity));
      }
    }),
  );
});
