import { ApiError, notFound } from '@movietv/domain/errors';
import { addSeconds } from 'date-fns/addSeconds';
import { subDays } from 'date-fns/subDays';
import type { Viewer } from '../../infra/http/viewer';
import type { Job } from '../../infra/jobs';
import type { Services } from '../../services';
import type { Relay } from '../live/relay';
import { checkAccess } from './check-access';
import { readSignature } from './signature';
import type { Purpose } from './tables';

/** Longer than the day for which a replaced video waits after its last lease. */
const REVIVABLE_DAYS = 2;

export interface Lease {
  userId: string;
  purpose: Purpose;
  channelId: string | null;
  leaseUntil: Date;
}

export const newLeaseEnd = ({ clock, settings }: Services): Date =>
  addSeconds(clock.now(), settings.LEASE_SEC);

/** The running lease behind an address whose viewer still has access. Any other address is refused. */
export async function loadLease(services: Services, signature: string, encode: string): Promise<Lease> {
  const { db, clock, settings } = services;
  const refused = (): ApiError => new ApiError('signature_refused');
  const id = readSignature(settings.SIGNING_SECRET, signature, encode);
  if (!id) throw refused();
  const lease = await db
    .selectFrom('playbacks')
    .innerJoin('sessions', 'sessions.id', 'playbacks.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .where('playbacks.id', '=', id)
    .where('encode', '=', encode)
    .where('leaseUntil', '>', clock.now())
    .select(['userId', 'role', 'purpose', 'titleId', 'channelId', 'leaseUntil'])
    .executeTakeFirstOrThrow(refused);
  await checkAccess(services, { id: lease.userId, role: lease.role }, lease).catch((error: unknown) => {
    throw error instanceof ApiError ? refused() : error;
  });
  return lease;
}

/** Only the sign-in that opened a playback can renew it. */
export async function renewLease(
  services: Services & { relay: Relay },
  viewer: Viewer,
  id: string,
): Promise<void> {
  const { db } = services;
  const subject = await db
    .selectFrom('playbacks')
    .where('id', '=', id)
    .where('sessionId', '=', viewer.sessionId)
    .where('purpose', '<>', 'ad')
    .select(['purpose', 'titleId', 'channelId'])
    .limit(1)
    .executeTakeFirstOrThrow(notFound);
  await checkAccess(services, viewer, subject);
  // A player that has run dry renews to learn why, and this fails if the feed is off air.
  if (subject.channelId) await services.relay.rungs(subject.channelId);
  await db
    .updateTable('playbacks')
    .set({ leaseUntil: newLeaseEnd(services) })
    .where('id', '=', id)
    .execute();
}

export const prunePlaybacks: Job = {
  name: 'prune-playbacks',
  cron: '41 * * * *',
  async run({ db, clock }) {
    await db.deleteFrom('playbacks').where('leaseUntil', '<', subDays(clock.now(), REVIVABLE_DAYS)).execute();
  },
};
