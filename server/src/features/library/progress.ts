import { notFound } from '@movietv/domain/errors';
import { isCompleted } from '@movietv/domain/library/progress';
import type { Database } from '../../infra/database';
import { isOpenTo } from './title-cards';

interface Save {
  userId: string;
  episodeId: string;
  positionSec: number;
  watchedAt: Date;
}

/** It needs no pass: one may have ended between the watching and the report. */
export async function saveProgress(db: Database, save: Save): Promise<void> {
  const { userId, episodeId, positionSec, watchedAt } = save;
  const { durationSec } = await db
    .selectFrom('episodes')
    .innerJoin('titles', 'titles.id', 'episodes.titleId')
    .where('episodes.id', '=', episodeId)
    .where('videoKey', 'is not', null)
    .where(isOpenTo(userId))
    .select('durationSec')
    .executeTakeFirstOrThrow(notFound);
  const progress = {
    positionSec: Math.min(Math.floor(positionSec), durationSec),
    completed: isCompleted(positionSec, durationSec),
    updatedAt: watchedAt,
  };
  await db
    .insertInto('watchProgress')
    .values({ userId, episodeId, ...progress })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'episodeId'])
        .doUpdateSet(progress)
        .where('watchProgress.updatedAt', '<=', watchedAt),
    )
    .execute();
}

export async function stopContinuing(
  db: Database,
  userId: string,
  titleId: string,
  now: Date,
): Promise<void> {
  await db
    .updateTable('watchProgress')
    .set({ dismissedAt: now })
    .where('userId', '=', userId)
    .where('titleId', '=', titleId)
    .execute();
}
