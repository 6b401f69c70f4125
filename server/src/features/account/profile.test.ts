import { accountApi } from '@movietv/domain/account/api';
import { authApi } from '@movietv/domain/auth/api';
import { expect } from 'vitest';
import { outcomeOf, test } from '../../../../test/support/api-test';
import { samplePhoto } from '../../../../test/support/photos';
import { statusOf } from '../../../../test/support/playbacks';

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
    await expect.poll(() => statusOf(server, photoUrl), { timeout: 20_000 }).toBe(404);
  }
});

test("a viewer neither sees nor signs out another's device", async ({ server }) => {
  const [viewer, other] = [await server.signIn(), await server.signIn()];
  const devices = await other.call(accountApi.devices);
  expect(devices).toMatchObject([{ current: true }]);
  expect(await outcomeOf(viewer.call(accountApi.signOutDevice, { params: devices[0] }))).toBe('not_found');
  expect(await outcomeOf(other.call(authApi.me))).toBe('ok');
});
