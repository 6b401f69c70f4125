import { billingApi } from '@movietv/domain/billing/api';
import { createClient, type Call, type Connection } from '@movietv/domain/client';
import { grantEditor } from '@movietv/server/features/auth/editors';
import { startSession } from '@movietv/server/features/auth/sessions';
import { findOrCreateUser, updateUser } from '@movietv/server/features/auth/users';
import type { Core } from '@movietv/server/infra/core';
import type { Services } from '@movietv/server/services';

interface DemoAccount {
  phone: string;
  nickname: string;
}

/** No carrier gives out numbers that start 010-0, so these belong to nobody. */
export const DEMO_EDITOR = { phone: '+821000000001', nickname: '편집자' };

export const DEMO_VIEWERS = [
  { phone: '+821000000002', nickname: '소라' },
  { phone: '+821000000003', nickname: 'harborfan' },
] as const;

const LOADER = 'Demo loader';

export interface Caller extends Connection {
  userId: string;
  call: Call;
}

export async function addDemoEditor(core: Core): Promise<void> {
  const { phone, nickname } = DEMO_EDITOR;
  if (await core.db.selectFrom('users').where('phone', '=', phone).select('id').executeTakeFirst()) return;
  await updateUser(core.db, await grantEditor(core, phone), { nickname });
}

/** Runs `act` signed in as a demo account. */
export async function actAs(
  { db, clock, settings }: Services,
  { phone }: DemoAccount,
  act: (caller: Caller) => Promise<unknown>,
): Promise<void> {
  const userId = await findOrCreateUser(db, phone, clock.now());
  const connection = {
    origin: `http://127.0.0.1:${settings.PORT}`,
    token: await startSession(db, userId, LOADER, clock.now()),
  };
  try {
    await act({ ...connection, userId, call: createClient(connection) });
  } finally {
    await db.deleteFrom('sessions').where('userId', '=', userId).where('device', '=', LOADER).execute();
  }
}

export function addSubscriber(services: Services, account: DemoAccount): Promise<void> {
  return actAs(services, account, async ({ userId, call }) => {
    await updateUser(services.db, userId, { nickname: account.nickname });
    await call(billingApi.checkout, { body: { userId } });
  });
}
