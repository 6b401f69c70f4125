import type { episodesApi } from '@movietv/domain/catalog/episodes-api';
import type { Moment, MomentFields } from '@movietv/domain/catalog/moments-api';
import type { ValidInput } from '@movietv/domain/endpoint';
import { ApiError, notFound } from '@movietv/domain/errors';
import type { Database } from '../../../infra/database';
import { requireEpisode } from '../locks';
import { episodeOfMoment } from '../sql-fragments';
import type { EpisodeRow } from '../tables';
import { loadSlots } from '../video-slots';
import { usualSpelling } from './artists';

export function addMoment(db: Database, episodeId: string, fields: MomentFields): Promise<Moment> {
  return db.transaction().execute(async (transaction) => {
    const { titleId } = await episodeReaching(transaction, episodeId, fields.endSec);
    const artistName = await usualSpelling(transaction, { ...fields, titleId });
    return transaction
      .insertInto('artistMoments')
      .values({ ...fields, artistName, titleId, episodeId })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export function updateMoment(db: Database, id: string, fields: MomentFields): Promise<Moment> {
  return db.transaction().execute(async (transaction) => {
    const moment = await transaction
      .selectFrom('artistMoments')
      .select(episodeOfMoment.as('episodeId'))
      .where('id', '=', id)
      .executeTakeFirst();
    if (!moment?.episodeId) throw notFound();
    const { titleId } = await episodeReaching(transaction, moment.episodeId, fields.endSec);
    const artistName = await usualSpelling(transaction, { ...fields, id, titleId });
    return transaction
      .updateTable('artistMoments')
      .set({ ...fields, artistName })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(notFound);
  });
}

export function markEpisode(
  db: Database,
  id: string,
  { intro, creditsStartSec }: ValidInput<typeof episodesApi.mark>['body'],
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await episodeReaching(transaction, id, Math.max(intro?.endSec ?? 0, creditsStartSec ?? 0));
    const episode = transaction.updateTable('episodes').where('id', '=', id);
    if (creditsStartSec !== undefined) await episode.set({ creditsStartSec }).execute();
    if (intro !== undefined) {
      await episode
        .set({ introStartSec: intro?.startSec ?? null, introEndSec: intro?.endSec ?? null })
        .execute();
    }
  });
}

/** Marks may be made on the preview of a video that is still being encoded. */
async function episodeReaching(db: Database, id: string, seconds: number): Promise<EpisodeRow> {
  const episode = await requireEpisode(db, id);
  const { video, pendingVideo } = (await loadSlots(db, [episode]))(episode);
  if (seconds > Math.max(video?.durationSec ?? 0, pendingVideo?.durationSec ?? 0))
    throw new ApiError('range_past_end');
  return episode;
}
