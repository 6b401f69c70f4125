import { setImmediate as nextTurn } from 'node:timers/promises';
import type { SearchKind } from '@movietv/domain/search/api';
import type { Name } from '@movietv/domain/search/readings';
import { spell } from '@movietv/domain/search/spelling';
import { sql } from 'kysely';
import type { Database } from '../../infra/database';

/** Spelling a whole catalogue takes a second, and other requests must not wait for that. */
const NAMES_A_TURN = 2000;

interface Row {
  /** Of the title or channel. */
  id: string;
  kind: SearchKind;
  text: string;
  isArtist: boolean;
}

export type SearchEntry = Row & Name;

/** The names by which viewers can find these titles and channels, or all of them. */
export async function loadNames(db: Database, ids?: string[]): Promise<SearchEntry[]> {
  const { rows } = await sql<Row>`
    select * from (
      select id, kind, name as text, false as is_artist from titles where visible
      union all
      select distinct titles.id, kind, artist_name, true
        from artist_moments join titles on titles.id = title_id where visible
      union all
      select id, 'live', name, false from channels where is_live
    ) as names
    where ${ids ? sql`id = any(${ids})` : true}
  `.execute(db);

  const entries: SearchEntry[] = [];
  for (const { id, kind, text, isArtist } of rows) {
    const { letters, jamo, initials } = spell(text);
    if (entries.push({ id, kind, text, isArtist, letters, jamo, initials }) % NAMES_A_TURN === 0)
      await nextTurn();
  }
  return entries;
}
