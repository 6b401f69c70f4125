import type { Result } from '@movietv/domain/endpoint';
import type { searchApi } from '@movietv/domain/search/api';
import type { Found } from '@movietv/domain/search/find-names';
import { sql } from 'kysely';
import type { Core } from '../../infra/core';
import type { Viewer } from '../../infra/http/viewer';
import { selectTitleCards, toTitleCard } from '../library/title-cards';
import { listChannelCards } from '../live/channel-cards';
import type { SearchEntry } from './load-names';

/** The cards come from the database, so an index that is a moment behind never shows what was just withdrawn. */
export async function toResults(
  { db, clock }: Core,
  viewer: Viewer,
  found: Found<SearchEntry>[],
): Promise<Result<typeof searchApi.search>['items']> {
  const ids = found.map(({ entry }) => entry.id);
  // Behind a subquery, the list's length is hidden from PostgreSQL, which then keeps one plan for every search.
  const isFound = sql<boolean>`titles.id = any(array(select unnest(${ids}::uuid[])))`;
  const rows = ids.length > 0 ? await selectTitleCards(db, viewer).where(isFound).execute() : [];
  const channels = found.some(({ entry }) => entry.kind === 'live')
    ? await listChannelCards(db, clock.now())
    : [];

  return found.flatMap(({ entry: { id, text, isArtist }, match }) => {
    const row = rows.find((title) => title.id === id);
    const channel = channels.find((card) => card.id === id);
    if (!row && !channel) return [];
    return {
      id,
      match,
      channel,
      title: row && toTitleCard(row, viewer),
      artist: isArtist ? text : undefined,
    };
  });
}
