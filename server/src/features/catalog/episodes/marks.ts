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

export function addMoment(database: Database, episodeId: string, fields: MomentFields): Promise<Moment> {
  return database.transaction().execute(async (db) => {
    const { titleId } = await episodeReaching(db, episodeId, fields.endSec);
    const artistName = await usualSpelling(db, { ...fields, titleId });
    return db
      .insertInto('artistMoments')
      .values({ ...fields, artistName, titleId, episodeId })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export function changeMoment(database: Database, id: string, fields: MomentFields): Promise<Moment> {
  return database.transaction().execute(async (db) => {
    const moment = await db
      .selectFrom('artistMoments')
      .select(episodeOfMoment.as('episodeId'))
      .where('id', '=', id)
      .executeTakeFirst();
    if (!moment?.episodeId) throw notFound();
    const { titleId } = await episodeReaching(db, moment.episodeId, fields.endSec);
    const artistName = await usualSpelling(db, { ...fields, id, titleId });
    return db
      .updateTable('artistMoments')
      .set({ ...fields, artistName })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(notFound);
  });
}

export function markEpisode(
  database: Database,
  id: string,
  { intro, creditsStartSec }: ValidInput<typeof episodesApi.mark>['body'],
): Promise<void> {
  return database.transaction().execute(async (db) => {
    await episodeReaching(db, id, Math.max(intro?.endSec ?? 0, creditsStartSec ?? 0));
    const episode = db.updateTable('episodes').where('id', '=', id);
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
