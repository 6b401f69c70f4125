import type { ReportReason } from '@movietv/domain/chat/api';
import type { Verdict } from '@movietv/domain/chat/moderation-api';
import { notFound } from '@movietv/domain/errors';
import { addSeconds } from 'date-fns/addSeconds';
import { publish } from '../../../infra/bus';
import type { Core } from '../../../infra/core';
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
  await core.db
    .insertInto('reports')
    .values({ messageId, reporterId: viewer.id, reason, createdAt: core.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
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
