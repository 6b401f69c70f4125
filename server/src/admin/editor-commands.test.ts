import { authApi } from '@movietv/domain/auth/api';
import { execa } from 'execa';
import { expect } from 'vitest';
import { outcomeOf, test } from '../../../test/support/api-test';

test('an operator makes and removes editors, but never the last', async ({ server }) => {
  const { DATABASE_URL, MEDIA_DIR } = server.services.settings;
  async function admin(words) {
    const { exitCode, all } = await execa({
      env: { DATABASE_URL, MEDIA_DIR },
      all: true,
      reject: false,
    })`npm run -s admin -- ${words.split(' ')}`;
    return [exitCode, all];
  }
  const { call } = await server.signIn({ phone: '+821023456789' });

  expect(await admin('grant-editor 010 2345 6789')).toEqual([0, '010-2345-6789 is now an editor.']);
  expect(await call(authApi.me)).toMatchObject({ role: 'editor' });
  expect(await admin('revoke-editor 01023456789')).toEqual([
    1,
    expect.stringContaining('is the last editor'),
  ]);

  await server.signIn({ role: 'editor' });
  expect(await admin('revoke-editor +821023456789')).toEqual([0, '010-2345-6789 is no longer an editor.']);
  expect(await outcomeOf(call(authApi.me))).toBe('sign_in_required');
});
