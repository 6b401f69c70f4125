import { ApiError } from '@movietv/domain/errors';
import type { Core } from '../../infra/core';
import type { Database } from '../../infra/database';
import { releaseImages } from '../media/images';
import { lockTitle, requireEpisode } from './locks';
import { releaseVideos } from './release-videos';
import { episodeOfMoment } from './sql-fragments';
import { findStills } from './titles/stills';

/** A title that someone bought is only withdrawn: it stays, with its files, for its owners. */
export function deleteTitle(core: Core, id: string): Promise<{ withdrawn: boolean }> {
  return core.db.transaction().execute(async (db) => {
    const title = await lockTitle(db, id);
    if (await isBought(db, id)) {
      await db.updateTable('titles').set({ withdrawn: true }).where('id', '=', id).execute();
      return { withdrawn: true };
    }
    const stills = await findStills(db, id);
    const episodes = await db.selectFrom('episodes').selectAll().where('titleId', '=', id).execute();
    const videoKeys = episodes.flatMap(({ videoKey, pendingVideoKey }) => [videoKey, pendingVideoKey]);
    await db.deleteFrom('titles').where('id', '=', id).execute();
    await releaseImages(db, [title.posterKey, ...stills.map(({ imageKey }) => imageKey)]);
    await releaseVideos({ ...core, db }, [title.trailerKey, title.pendingTrailerKey, ...videoKeys]);
    return { withdrawn: false };
  });
}

export function restoreTitle(db: Database, id: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await lockTitle(transaction, id);
    await transaction.updateTable('titles').set({ withdrawn: false }).where('id', '=', id).execute();
  });
}

/** Of a bought title, only an episode that its owners have never had can go. */
export function deleteEpisode(core: Core, id: string): Promise<void> {
  return core.db.transaction().execute(async (db) => {
    const { titleId, videoKey, pendingVideoKey } = await requireEpisode(db, id);
    if (videoKey && (await isBought(db, titleId))) throw new ApiError('episode_bought');
    await db
      .deleteFrom('artistMoments')
      .where('titleId', '=', titleId)
      .where(episodeOfMoment, '=', id)
      .execute();
    await db.deleteFrom('episodes').where('id', '=', id).execute();
    await releaseVideos({ ...core, db }, [videoKey, pendingVideoKey]);
  });
}

/** Settling a payment waits for the title's lock, so the answer holds for as long as that does. */
async function isBought(transaction: Database, titleId: string): Promise<boolean> {
  const purchases = await transaction
    .selectFrom('entitlements')
    .select('id')
    .where('titleId', '=', titleId)
    .where('status', '=', 'active')
    .limit(1)
    .execute();
  return purchases.length > 0;
}
