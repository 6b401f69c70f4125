import { numberEpisodes } from '@movietv/domain/catalog/episode-numbers';
import type { episodesApi } from '@movietv/domain/catalog/episodes-api';
import { MAX_EPISODES } from '@movietv/domain/catalog/limits';
import { mergeEdit } from '@movietv/domain/edits';
import type { Result, ValidInput } from '@movietv/domain/endpoint';
import { ApiError } from '@movietv/domain/errors';
import { sql } from 'kysely';
import { inTransaction, type Database } from '../../../infra/database';
import { lockTitle, requireEpisode } from '../locks';
import type { EpisodeRow } from '../tables';

type NewEpisode = ValidInput<typeof episodesApi.add>['body']['episodes'][number];

/** They take their numbers now, so the order holds however their uploads fare. */
export function addEmptyEpisodes(
  db: Database,
  titleId: string,
  episodes: NewEpisode[],
): Promise<EpisodeRow[]> {
  return inTransaction(db, async (transaction) => {
    await lockTitle(transaction, titleId);
    const held = await transaction
      .selectFrom('episodes')
      .select('number')
      .where('titleId', '=', titleId)
      .execute();
    if (held.length + episodes.length > MAX_EPISODES)
      throw new ApiError('title_full', { limit: MAX_EPISODES });
    const taken = held.map(({ number }) => number);
    const rows = numberEpisodes(episodes, taken).map((episode) => ({ ...episode, titleId }));
    return transaction.insertInto('episodes').values(rows).returningAll().execute();
  });
}

export function updateEpisode(
  db: Database,
  id: string,
  edit: ValidInput<typeof episodesApi.update>['body'],
): Promise<Result<typeof episodesApi.update>> {
  return db.transaction().execute(async (transaction) => {
    const episode = await requireEpisode(transaction, id);
    const { name, number } = mergeEdit({ name: episode.name, number: episode.number }, edit);
    await transaction.updateTable('episodes').set({ name }).where('id', '=', id).execute();
    await renumber(transaction, episode, number);
    return { name, number };
  });
}

/** If the number is taken, the episodes up to it each move one place toward the gap. */
async function renumber(db: Database, { id, titleId, number: from }: EpisodeRow, to: number): Promise<void> {
  await sql`
    update episodes set number = case when id = ${id} then ${to} else number + ${Math.sign(from - to)} end
    where title_id = ${titleId} and number between symmetric ${from} and ${to}
      and (id = ${id} or exists (select from episodes where title_id = ${titleId} and number = ${to}))
  `.execute(db);
}
