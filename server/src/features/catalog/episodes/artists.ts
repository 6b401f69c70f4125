import { sql } from 'kysely';
import type { Database } from '../../../infra/database';
import { loosely, looselyHolds } from '../../../infra/loose-match';

const MAX_SUGGESTIONS = 20;

export async function suggestArtists(db: Database, titleId: string, typed: string): Promise<string[]> {
  const rows = await db
    .selectFrom('artistMoments')
    .select('artistName')
    .where((eb) => (typed ? looselyHolds(eb.ref('artistName'), typed) : eb('titleId', '=', titleId)))
    .groupBy('artistName')
    .orderBy(sql`bool_or(title_id = ${titleId})`, 'desc')
    // In the order of their first moments, so that a new name does not move the others' shortcuts.
    .orderBy((eb) => eb.fn.min('position'))
    .limit(MAX_SUGGESTIONS)
    .execute();
  return rows.map(({ artistName }) => artistName);
}

/** The spelling that the title's other moments use, so that "han seo jin" does not become a second artist. */
export async function usualSpelling(
  db: Database,
  { id, titleId, artistName }: { id?: string; titleId: string; artistName: string },
): Promise<string> {
  const other = await db
    .selectFrom('artistMoments')
    .select('artistName')
    .where('titleId', '=', titleId)
    .where('id', 'is distinct from', id ?? null)
    .where((eb) => eb(loosely(eb.ref('artistName')), '=', loosely(artistName)))
    .limit(1)
    .executeTakeFirst();
  return other?.artistName ?? artistName;
}
