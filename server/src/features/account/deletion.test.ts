import { deletionApi } from '@movietv/domain/account/deletion-api';
import { authApi } from '@movietv/domain/auth/api';
import { billingApi } from '@movietv/domain/billing/api';
import { DAY_SEC } from '@movietv/domain/time';
import { expect, test } from 'vitest';
import { outcomeOf, ownServer } from '../../../../test/support/api-test';
import { insertRoom, joinRoom } from '../../../../test/support/chat';
import { playSegment, statusOf } from '../../../../test/support/playbacks';
import { readAll } from '../../../../test/support/viewing';
import { completeOverdueDeletions } from './deletion';

test('a request ends every sign-in, socket and playback and stops renewal, and can be withdrawn', async () => {
  const server = await ownServer();
  const { viewer, path } = await playSegment(server);
  const tablet = await joinRoom(
    server,
    await insertRoom(server),
    await server.signIn({ phone: viewer.phone }),
  );
  expect(await statusOf(server, path)).toBe(200);

  await viewer.call(deletionApi.request);
  expect(await outcomeOf(tablet.call(authApi.me))).toBe('sign_in_required');
  expect(await tablet.closed).toBe('sign_in_required');
  await expect.poll(() => statusOf(server, path)).toBe(403);

  const editor = await server.signIn({ role: 'editor' });
  const [request] = await readAll(editor, deletionApi.list);
  const again = await server.signIn({ phone: viewer.phone });
  expect(await outcomeOf(again.call(billingApi.pass))).toBe('deletion_pending');
  expect(await again.call(deletionApi.withdraw)).toMatchObject({ deletionRequestedAt: null });
  expect(await outcomeOf(editor.call(deletionApi.complete, { params: request }))).toBe('not_found');
  expect(await again.call(billingApi.pass)).toMatchObject({ state: 'cancelled' });
});

test('the job completes what no editor has, before day 30', async () => {
  const server = await ownServer();
  const editor = await server.signIn({ role: 'editor' });
  for (let count = 0; count < 31; count++) await (await server.signIn()).call(deletionApi.request);
  server.clock.advance(10 * DAY_SEC);
  await (await server.signIn({ nickname: '나중에' })).call(deletionApi.request);
  expect(await readAll(editor, deletionApi.list)).toHaveLength(32);

  server.clock.advance(19 * DAY_SEC);
  await server.runJob(completeOverdueDeletions);
  expect(await readAll(editor, deletionApi.list)).toMatchObject([{ nickname: '나중에', daysLeft: 11 }]);
  expect(await readAll(editor, deletionApi.list, { status: 'done' })).toHaveLength(31);
});

test('of two editors who ask at once, one must stay', async () => {
  const server = await ownServer();
  const editors = [await server.signIn({ role: 'editor' }), await server.signIn({ role: 'editor' })];
  const outcomes = await Promise.all(editors.map(({ call }) => outcomeOf(call(deletionApi.request))));
  expect(outcomes.sort()).toEqual(['last_editor', 'ok']);
});
