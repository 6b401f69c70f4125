import { notFound } from '@movietv/domain/errors';
import type { TitlePlayback } from '@movietv/domain/playback/playback';
import type { Viewer } from '../../../infra/http/viewer';
import type { Services } from '../../../services';
import { loadArtistRanges } from '../artist-ranges';
import { describeEpisode, readyEpisodes } from './ready-episodes';
import { playTitle } from './title';

export async function playArtist(
  services: Services,
  viewer: Viewer,
  titleId: string,
  artistName: string,
): Promise<TitlePlayback> {
  const { db } = services;
  const [artist] = await loadArtistRanges(db, { titleId, artistName });
  const ranges = artist?.ranges ?? [];
  if (ranges.length === 0) throw notFound();

  const episodeIds = [...new Set(ranges.map(({ episodeId }) => episodeId))];
  const rows = await readyEpisodes(db).where('id', 'in', episodeIds).orderBy('number').execute();
  const videos = rows.map((row) => ({ ...row, episode: describeEpisode(row) }));
  return {
    ...(await playTitle(services, viewer, { purpose: 'episode', titleId, videos, adSlot: true })),
    ranges: rows.flatMap(({ id }, source) =>
      ranges.filter(({ episodeId }) => episodeId === id).map((range) => ({ ...range, source })),
    ),
  };
}
