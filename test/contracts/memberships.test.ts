import { expect, test } from 'vitest';
import { given, providers } from './providers';

test('a member’s number is confirmed, and confirming does not use it up', async () => {
  const number = given('CONTRACT_MEMBERSHIP_NO', 'AB123456');
  expect(await providers.memberships.confirm(number)).toBe(true);
  expect(await providers.memberships.confirm(number)).toBe(true);
});

test.each([4, 32])('an unknown number of %i digits gives false, and does not reject', async (length) => {
  expect(await providers.memberships.confirm('0'.repeat(length))).toBe(false);
});
