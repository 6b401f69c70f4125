import type { chatApi } from '@movietv/domain/chat/api';
import { MAX_BLOCKED_VIEWERS } from '@movietv/domain/chat/rules';
import type { Result } from '@movietv/domain/endpoint';
import { ApiError } from '@movietv/domain/errors';
import { takeTurn, type Database } from '../../infra/database';

export function listBlocks(db: Database, userId: string): Promise<Result<typeof chatApi.blocks>> {
  return db
    .selectFrom('chatBlocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .where('chatBlocks.userId', '=', userId)
    .select(['blockedId as userId', 'nickname'])
    .orderBy('nickname')
    .execute();
}

export async function blockViewer(db: Database, userId: string, blockedId: string): Promise<void> {
  if (blockedId === userId) throw new ApiError('invalid_input', { fields: { userId: 'This is you' } });
  await db.transaction().execute(async (transaction) => {
    await takeTurn(transaction, `chat blocks of ${userId}`);
    await transaction
      .insertInto('chatBlocks')
      .values({ userId, blockedId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const { length } = await listBlocks(transaction, userId);
    if (length > MAX_BLOCKED_VIEWERS) throw new ApiError('too_many_blocks', { limit: MAX_BLOCKED_VIEWERS });
  });
}

export async function unblockViewer(db: Database, userId: string, blockedId: string): Promise<void> {
  await db.deleteFrom('chatBlocks').where('userId', '=', userId).where('blockedId', '=', blockedId).execute();
}
