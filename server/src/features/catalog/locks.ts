import { notFound } from '@movietv/domain/errors';
import type { Database } from '../../infra/database';
import type { EpisodeRow, TitleRow } from './tables';

/** Holds the row until the transaction ends. Changes to a title and to all that it holds take turns on it. */
export function lockTitle(transaction: Database, id: string): Promise<TitleRow> {
  return transaction
    .selectFrom('titles')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

/** The title is locked first, as it is when it is deleted, or the two would deadlock. */
export async function lockEpisode(transaction: Database, id: string): Promise<EpisodeRow | undefined> {
  const episode = transaction.selectFrom('episodes').where('id', '=', id);
  await transaction
    .selectFrom('titles')
    .select('id')
    .where('id', '=', episode.select('titleId'))
    .forNoKeyUpdate()
    .execute();
  return episode.selectAll().forNoKeyUpdate().executeTakeFirst();
}

/** `lockEpisode`, for one that must be there. */
export async function requireEpisode(transaction: Database, id: string): Promise<EpisodeRow> {
  const episode = await lockEpisode(transaction, id);
  if (!episode) throw notFound();
  return episode;
}
