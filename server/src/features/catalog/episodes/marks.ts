import type { episodesApi } from '@movietv/domain/catalog/episodes-api';
import { momentFields, type Moment, type MomentFields } from '@movietv/domain/catalog/moments-api';
import type { Span } from '@movietv/domain/catalog/spans';
import { mergeEdit, type Was } from '@movietv/domain/edits';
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

export function updateMoment(db: Database, id: string, edit: MomentFields & { was: Was }): Promise<Moment> {
  return db.transaction().execute(async (transaction) => {
    const moment = transaction.selectFrom('artistMoments').where('id', '=', id);
    const { episodeId } = await moment
      .select(episodeOfMoment.as('episodeId'))
      .executeTakeFirstOrThrow(notFound);
    if (!episodeId) throw notFound();
    const { titleId } = await episodeReaching(transaction, episodeId, edit.endSec);
    const present = await moment
      .select(['artistName', 'startSec', 'endSec'])
      .executeTakeFirstOrThrow(notFound);
    const merged = mergeEdit(present, edit, momentFields);
    const fields = { ...merged, artistName: await usualSpelling(transaction, { ...merged, id, titleId }) };
    await transaction.updateTable('artistMoments').set(fields).where('id', '=', id).execute();
    return { id, ...fields };
  });
}

export const introOf = ({ introStartSec: startSec, introEndSec: endSec }: EpisodeRow): Span | null =>
  startSec === null || endSec === null ? null : { startSec, endSec };

export function markEpisode(
  db: Database,
  id: string,
  edit: ValidInput<typeof episodesApi.mark>['body'],
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const reach = Math.max(edit.intro?.endSec ?? 0, edit.creditsStartSec ?? 0);
    const episode = await episodeReaching(transaction, id, reach);
    const present = { intro: introOf(episode), creditsStartSec: episode.creditsStartSec };
    const { intro, creditsStartSec } = mergeEdit(present, edit);
    await transaction
      .updateTable('episodes')
      .set({ introStartSec: intro?.startSec ?? null, introEndSec: intro?.endSec ?? null, creditsStartSec })
      .where('id', '=', id)
      .execute();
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
