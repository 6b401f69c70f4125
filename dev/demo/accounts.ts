import { grantEditor } from '@movietv/server/features/auth/editors';
import { updateUser } from '@movietv/server/features/auth/users';
import type { Core } from '@movietv/server/infra/core';

/** No carrier gives out numbers that start 010-0, so these belong to nobody. */
export const DEMO_EDITOR = { phone: '+821000000001', nickname: '편집자' };

export const DEMO_VIEWERS = [
  { phone: '+821000000002', nickname: '소라' },
  { phone: '+821000000003', nickname: 'harborfan' },
];

export async function addDemoEditor(core: Core): Promise<void> {
  const { phone, nickname } = DEMO_EDITOR;
  if (await core.db.selectFrom('users').where('phone', '=', phone).select('id').executeTakeFirst()) return;
  await updateUser(core.db, await grantEditor(core, phone), { nickname });
}
