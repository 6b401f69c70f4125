import { randomUUID } from 'node:crypto';
import { chatApi } from '@movietv/domain/chat/api';
import { expect } from 'vitest';
import { outcomeOf, test } from '../../../../test/support/api-test';

const block = (viewer, userId) => outcomeOf(viewer.call(chatApi.block, { params: { userId } }));

test("a block is one viewer's own, and can be undone", async ({ server }) => {
  const [viewer, pest] = [await server.signIn(), await server.signIn()];

  expect([await block(viewer, pest.id), await block(viewer, pest.id)]).toEqual(['ok', 'ok']);
  await pest.call(chatApi.unblock, { params: { userId: pest.id } });
  expect(await viewer.call(chatApi.blocks)).toEqual([{ userId: pest.id, nickname: pest.nickname }]);
  expect(await pest.call(chatApi.blocks)).toEqual([]);

  await viewer.call(chatApi.unblock, { params: { userId: pest.id } });
  expect(await viewer.call(chatApi.blocks)).toEqual([]);
});

test('only another account can be blocked', async ({ server }) => {
  const viewer = await server.signIn();
  expect(await block(viewer, viewer.id)).toBe('invalid_input');
  expect(await block(viewer, randomUUID())).toBe('not_found');
});
