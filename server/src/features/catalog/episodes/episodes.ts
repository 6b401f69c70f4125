import { sql } from 'kysely';
import type { Core } from '../../../infra/core';
import type { Database } from '../../../infra/database';
import { lockTitle, requireEpisode } from '../locks';
import { releaseVideos } from '../release-videos';
import type { EpisodeRow } from '../tables';

/** The number after a title's last episode. The transaction must hold the title. */
export async function nextNumber(transaction: Database, titleId: string): Promise<number> {
  const { last } = await transaction
    .selectFrom('episodes')
    .select((eb) => eb.fn.max<number | null>('number').as('last'))
    .where('titleId', '=', titleId)
    .executeTakeFirstOrThrow();
  return (last ?? 0) + 1;
}

/** They take their numbers now, so the order holds however their uploads fare. */
export function addEmptyEpisodes(db: Database, titleId: string, names: string[]): Promise<EpisodeRow[]> {
  return db.transaction().execute(async (transaction) => {
    await lockTitle(transaction, titleId);
    const first = await nextNumber(transaction, titleId);
    const rows = names.map((name, index) => ({ titleId, name, number: first + index }));
    return transaction.insertInto('episodes').values(rows).returningAll().execute();
  });
}

export function updateEpisode(
  db: Database,
  id: string,
  { name, number }: Partial<Pick<EpisodeRow, 'name' | 'number'>>,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const episode = await requireEpisode(transaction, id);
    if (name) await transaction.updateTable('episodes').set({ name }).where('id', '=', id).execute();
    if (number) await renumber(transaction, episode, number);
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

export function dropPendingVideo(core: Core, id: string): Promise<void> {
  return core.db.transaction().execute(async (db) => {
    const { pendingVideoKey } = await requireEpisode(db, id);
    await db.updateTable('episodes').set({ pendingVideoKey: null }).where('id', '=', id).execute();
    await releaseVideos({ ...core, db }, [pendingVideoKey]);
  });
}
