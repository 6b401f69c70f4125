import type { episodesApi } from '@movietv/domain/catalog/episodes-api';
import { MAX_EPISODES } from '@movietv/domain/catalog/limits';
import { mergeEdit } from '@movietv/domain/edits';
import type { Result, ValidInput } from '@movietv/domain/endpoint';
import { ApiError } from '@movietv/domain/errors';
import { sql } from 'kysely';
import type { Database } from '../../../infra/database';
import { lockTitle, requireEpisode } from '../locks';
import type { EpisodeRow } from '../tables';

/** The number after a title's last episode. The transaction must hold the title. */
export async function nextNumber(transaction: Database, titleId: string, adding = 1): Promise<number> {
  const { last, count } = await transaction
    .selectFrom('episodes')
    .select((eb) => [eb.fn.max<number | null>('number').as('last'), eb.fn.countAll<number>().as('count')])
    .where('titleId', '=', titleId)
    .executeTakeFirstOrThrow();
  if (count + adding > MAX_EPISODES) throw new ApiError('title_full', { limit: MAX_EPISODES });
  return (last ?? 0) + 1;
}

/** They take their numbers now, so the order holds however their uploads fare. */
export function addEmptyEpisodes(db: Database, titleId: string, names: string[]): Promise<EpisodeRow[]> {
  return db.transaction().execute(async (transaction) => {
    await lockTitle(transaction, titleId);
    const first = await nextNumber(transaction, titleId, names.length);
    const rows = names.map((name, index) => ({ titleId, name, number: first + index }));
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
