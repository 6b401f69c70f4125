import { artistRanges, type ArtistRange, type Moment } from '@movietv/domain/playback/artist-ranges';
import { sql } from 'kysely';
import type { Database } from '../../infra/database';

const momentsJson = sql<Moment[]>`json_agg(
  json_build_object('episodeId', episode_id, 'startSec', start_sec, 'endSec', end_sec))`;

/** What artist play shows of a title's artists, or of the one that is named, in the order of their names. */
export async function loadArtistRanges(
  db: Database,
  of: { titleId: string; artistName?: string },
): Promise<{ name: string; ranges: ArtistRange[] }[]> {
  const artists = await db
    .selectFrom('artistMoments')
    .where((eb) => eb.and(of))
    .select(['artistName', momentsJson.as('moments')])
    .groupBy('artistName')
    .orderBy('artistName')
    .execute();
  if (artists.length === 0) return [];
  const episodes = await db
    .selectFrom('episodes')
    .where('titleId', '=', of.titleId)
    .select(['id', 'durationSec'])
    .orderBy('number')
    .execute();
  return artists.map(({ artistName, moments }) => ({
    name: artistName,
    ranges: artistRanges(moments, episodes),
  }));
}
