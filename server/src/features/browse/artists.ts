import type { TitleDetail } from '@movietv/domain/browse/api';
import { artistRanges } from '@movietv/domain/playback/artist-ranges';
import type { Database } from '../../infra/database';

/** Each artist with the number of scenes that artist play will show, most first. */
export async function listArtists(db: Database, titleId: string): Promise<TitleDetail['artists']> {
  const moments = await db
    .selectFrom('artistMoments')
    .where('titleId', '=', titleId)
    .selectAll()
    .orderBy('artistName')
    .execute();
  if (moments.length === 0) return [];
  const episodes = await db
    .selectFrom('episodes')
    .where('titleId', '=', titleId)
    .select(['id', 'durationSec'])
    .orderBy('number')
    .execute();
  return [...new Set(moments.map(({ artistName }) => artistName))]
    .map((name) => {
      const own = moments.filter(({ artistName }) => artistName === name);
      return { name, scenes: artistRanges(own, episodes).length };
    })
    .filter(({ scenes }) => scenes > 0)
    .toSorted((a, b) => b.scenes - a.scenes);
}
