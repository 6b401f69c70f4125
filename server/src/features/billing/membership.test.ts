import { billingApi } from '@movietv/domain/billing/api';
import { expect, vi } from 'vitest';
import { outcomeOf, test } from '../../../../test/support/api-test';
import { insertNewRelease } from '../../../../test/support/billing';

const save = (viewer, membershipNo) => viewer.call(billingApi.saveMembership, { body: { membershipNo } });

test('the discount comes with the number and goes with it', async ({ server }) => {
  const [viewer, film] = [await server.signIn(), await insertNewRelease(server)];
  const sale = async () => (await viewer.call(billingApi.filmOffer, { params: { titleId: film.id } })).sale;

  await save(viewer, '2024 0001');
  expect(await sale()).toMatchObject({ fullPrice: 10_000, price: 6000 });
  await viewer.call(billingApi.removeMembership);
  expect(await sale()).toMatchObject({ fullPrice: 10_000, price: 10_000 });
});

test('a number belongs to one account, however it is typed, until it is removed', async ({ server }) => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  expect(await save(first, ' ab12-3456 ')).toMatchObject({ membershipNo: 'AB123456' });

  for (const typed of ['AB123456', 'ab 12 34 56', 'ＡＢ１２－３４５６', '\u202aAB12\u20133456\u202c']) {
    expect(await outcomeOf(save(second, typed)), typed).toBe('membership_taken');
  }
  await first.call(billingApi.removeMembership);
  expect(await outcomeOf(save(second, 'AB123456'))).toBe('ok');
});

test('nothing is saved unless the partner confirms it', async ({ server }) => {
  const viewer = await server.signIn();
  for (const typed of ['', '123', '1'.repeat(33), '멤버십번호']) {
    expect(await outcomeOf(save(viewer, typed)), typed).toBe('invalid_input');
  }
  expect(await outcomeOf(save(viewer, '0000-0000'))).toBe('membership_unknown');
  vi.spyOn(server.standIns.memberships, 'confirm').mockRejectedValueOnce(new Error('down'));
  expect(await outcomeOf(save(viewer, '77778888'))).toBe('memberships_unavailable');

  const saved = server.db.selectFrom('users').where('id', '=', viewer.id).select('membershipNo');
  expect(await saved.execute()).toEqual([{ membershipNo: null }]);
});
