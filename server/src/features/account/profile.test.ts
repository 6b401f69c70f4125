import { accountApi } from '@movietv/domain/account/api';
import { authApi } from '@movietv/domain/auth/api';
import { expect, vi } from 'vitest';
import { outcomeOf, test } from '../../../../test/support/api-test';
import { samplePhoto } from '../../../../test/support/photos';
import { statusOf } from '../../../../test/support/playbacks';
import { FILES_A_MINUTE } from '../../infra/http/admission';
import { deleteUser } from '../auth/users';

test('a refused file keeps the photo, and a replaced or removed photo leaves no file', async ({ server }) => {
  const { call } = await server.signIn();
  const first = await call(accountApi.setPhoto, { file: await samplePhoto() });
  expect(await outcomeOf(call(accountApi.setPhoto, { file: 'not a picture' }))).toBe('image_unreadable');
  expect(await call(authApi.me)).toEqual(first);
  expect(await statusOf(server, first.photoUrl)).toBe(200);

  const second = await call(accountApi.setPhoto, { file: await samplePhoto() });
  expect(await call(accountApi.removePhoto)).toMatchObject({ photoUrl: null });
  await server.work();
  for (const { photoUrl } of [first, second]) {
    await expect.poll(() => statusOf(server, photoUrl)).toBe(404);
  }
});

test('a photo that arrives as its account is deleted leaves no file', async ({ server }) => {
  const { id, call } = await server.signIn();
  const { storage } = server.services;
  const put = vi.spyOn(storage, 'put').mockImplementationOnce(() => deleteUser(server.db, id));

  expect(await outcomeOf(call(accountApi.setPhoto, { file: await samplePhoto() }))).toBe('not_found');
  expect(await storage.read(put.mock.lastCall[0])).toBeUndefined();
});

test('a viewer who sends too many files is refused more, and nothing else', async ({ server }) => {
  const { call } = await server.signIn();
  const send = () => outcomeOf(call(accountApi.setPhoto, { file: 'not a picture' }));
  for (let sent = 0; sent < FILES_A_MINUTE; sent++) expect(await send()).toBe('image_unreadable');

  expect(await send()).toBe('too_many_requests');
  expect(await outcomeOf(call(authApi.me))).toBe('ok');
});

test("a viewer neither sees nor signs out another's device", async ({ server }) => {
  const [viewer, other] = [await server.signIn(), await server.signIn()];
  const devices = await other.call(accountApi.devices);
  expect(devices).toMatchObject([{ current: true }]);
  expect(await outcomeOf(viewer.call(accountApi.signOutDevice, { params: devices[0] }))).toBe('not_found');
  expect(await outcomeOf(other.call(authApi.me))).toBe('ok');
});
