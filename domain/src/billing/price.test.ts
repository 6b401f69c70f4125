import fc from 'fast-check';
import { expect, test } from 'vitest';
import { filmPrice } from './price';

test.each([
  [10_000, true, true, 6000],
  [9990, true, true, 5990],
  [10_000, true, false, 10_000],
  [10_000, false, true, 10_000],
])('%i won, eligible %s, with a membership %s, costs %i', (price, discountEligible, member, paid) => {
  expect(filmPrice({ price, discountEligible }, member)).toBe(paid);
});

test('a discounted price is the greatest multiple of 10 that is not above 60%', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 1_000_000 }), (price) => {
      const paid = filmPrice({ price, discountEligible: true }, true);
      expect(BigInt(paid)).toBe(((BigInt(price) * 6n) / 100n) * 10n);
    }),
  );
});
