import { notFound } from '@movietv/domain/errors';
import type { Database } from '../../infra/database';
import { isOpenTo } from './title-cards';

export async function like(db: Database, userId: string, titleId: string, now: Date): Promise<void> {
  await db
    .selectFrom('titles')
    .where('id', '=', titleId)
    .where(isOpenTo(userId))
    .select('id')
    .executeTakeFirstOrThrow(notFound);
  await db
    .insertInto('likes')
    .values({ userId, titleId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unlike(db: Database, userId: string, titleId: string): Promise<void> {
  await db.deleteFrom('likes').where('userId', '=', userId).where('titleId', '=', titleId).execute();
}
