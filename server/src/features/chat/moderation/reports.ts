import type { ReportReason } from '@movietv/domain/chat/api';
import type { Verdict } from '@movietv/domain/chat/moderation-api';
import { MAX_REPORTS_AN_HOUR } from '@movietv/domain/chat/rules';
import { ApiError, notFound } from '@movietv/domain/errors';
import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import { publish } from '../../../infra/bus';
import type { Core } from '../../../infra/core';
import { takeTurn } from '../../../infra/database';
import type { Viewer } from '../../../infra/http/viewer';
import { requireReader } from '../room-access';
import { messageHidden } from '../room-news';
import { muteViewer } from './mutes';

/** A viewer counts once for a message, so reporting it again does not reopen what an editor dismissed. */
export async function reportMessage(
  core: Core,
  viewer: Viewer,
  messageId: number,
  reason: ReportReason,
): Promise<void> {
  const { room, hidden } = await core.db
    .selectFrom('chatMessages')
    .where('id', '=', messageId)
    .select(['room', 'hidden'])
    .executeTakeFirstOrThrow(notFound);
  await requireReader(core, viewer, room);
  if (hidden) return;

  const now = core.clock.now();
  await core.db.transaction().execute(async (transaction) => {
    await takeTurn(transaction, `reports of ${viewer.id}`);
    const recent = await transaction
      .selectFrom('reports')
      .where('reporterId', '=', viewer.id)
      .where('createdAt', '>', subHours(now, 1))
      .select('id')
      .execute();
    if (recent.length >= MAX_REPORTS_AN_HOUR) throw new ApiError('too_many_requests');
    await transaction
      .insertInto('reports')
      .values({ messageId, reporterId: viewer.id, reason, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function judgeMessage({ db, clock }: Core, messageId: number, verdict: Verdict): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const { room, userId } = await transaction
      .selectFrom('chatMessages')
      .where('id', '=', messageId)
      .select(['room', 'userId'])
      .forUpdate()
      .executeTakeFirstOrThrow(notFound);
    await transaction
      .updateTable('reports')
      .set({ status: 'resolved' })
      .where('messageId', '=', messageId)
      .execute();
    if (verdict.action === 'dismiss') return;

    await transaction.updateTable('chatMessages').set({ hidden: true }).where('id', '=', messageId).execute();
    await publish(transaction, messageHidden, { room, messageId: String(messageId) });
    if (verdict.action === 'hide') return;

    const mutedAt = clock.now();
    const until = verdict.action === 'timeOut' ? addSeconds(mutedAt, verdict.seconds) : null;
    await muteViewer(transaction, { userId, mutedAt, until });
  });
}
