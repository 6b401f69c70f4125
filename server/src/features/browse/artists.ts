import type { TitleDetail } from '@movietv/domain/browse/api';
import type { Database } from '../../infra/database';
import { loadArtistRanges } from '../playback/artist-ranges';

/** Each artist with the number of scenes that artist play will show, most first. */
export async function listArtists(db: Database, titleId: string): Promise<TitleDetail['artists']> {
  return (await loadArtistRanges(db, { titleId }))
    .map(({ name, ranges }) => ({ name, scenes: ranges.length }))
    .filter(({ scenes }) => scenes > 0)
    .toSorted((a, b) => b.scenes - a.scenes);
}
