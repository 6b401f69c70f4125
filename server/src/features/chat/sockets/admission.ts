import type { ErrorCode } from '@movietv/domain/errors';
import type { Core } from '../../../infra/core';
import { requireRole } from '../../../infra/http/viewer';
import { findViewer } from '../../auth/sessions';
import { requireReader } from '../room-access';

/** What a socket was opened with. */
export interface Ticket {
  token: string | undefined;
  room: string;
}

export interface Admission extends Ticket {
  userId: string;
  /** When the pass runs out unless it is renewed, in epoch milliseconds. Without a pass, it is always due. */
  reviewAt: number;
  /** Why this reader may not write. */
  readOnly?: ErrorCode;
}

/** Throws the reason why a ticket does not open its room. */
export async function admit(core: Core, { token, room }: Ticket): Promise<Admission> {
  const viewer = requireRole(await findViewer(core, token), 'viewer');
  const pass = await core.db
    .selectFrom('entitlements')
    .where('userId', '=', viewer.id)
    .where('type', '=', 'pass')
    .where('periodEnd', '>', core.clock.now())
    .select('periodEnd')
    .executeTakeFirst();
  const access = await requireReader(core, viewer, room);

  const admission = { token, room, userId: viewer.id, reviewAt: pass?.periodEnd?.getTime() ?? 0 };
  if (access !== 'allowed') return { ...admission, readOnly: access };
  return viewer.nickname === null ? { ...admission, readOnly: 'forbidden' } : admission;
}
