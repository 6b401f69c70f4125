import { notFound } from '@movietv/domain/errors';
import { imageUrl } from '@movietv/domain/media/image-address';
import type { PlaybackEpisode, PlaybackSource, TitlePlayback } from '@movietv/domain/playback/playback';
import type { Viewer } from '../../../infra/http/viewer';
import type { Services } from '../../../services';
import { openingFiles } from '../../media/hls/files';
import type { VideoRow } from '../../media/tables';
import { adFor } from '../ad-slot';
import { checkAccess } from '../check-access';
import type { Purpose } from '../tables';
import { masterAddresses, openPlayback, WHOLE_SOURCE, type Opening } from './open-playback';

interface TitleVideo extends Pick<VideoRow, 'key' | 'durationSec' | 'rungs' | 'audioTracks' | 'thumbnails'> {
  episode?: PlaybackEpisode;
}

interface Showing {
  purpose: Purpose;
  titleId: string;
  videos: TitleVideo[];
  /** A viewer without a pass gets an ad first. */
  adSlot?: boolean;
}

/** Starts a playback of some of a title's videos, if the viewer may have it. */
export async function playTitle(
  services: Services,
  viewer: Viewer,
  { purpose, titleId, videos, adSlot }: Showing,
): Promise<TitlePlayback> {
  const [{ name, kind, posterKey }, ad] = await Promise.all([
    services.db
      .selectFrom('titles')
      .where('id', '=', titleId)
      .select(['name', 'kind', 'posterKey'])
      .executeTakeFirstOrThrow(notFound),
    adSlot ? adFor(services, viewer) : undefined,
    checkAccess(services, viewer, { purpose, titleId }),
  ]);

  const openings = videos.map(({ key, episode }): Opening => ({
    purpose,
    titleId,
    videoKey: key,
    episodeId: episode?.id,
  }));
  if (ad) openings.push({ purpose: 'ad', titleId, videoKey: ad.videoKey, adId: ad.id });
  const { folderOf, ...lease } = await openPlayback(services, viewer, openings);
  return {
    ...lease,
    titleId,
    name,
    kind,
    artworkUrl: imageUrl(posterKey),
    sources: videos.map((video) => toSource(video, folderOf(video.key))),
    ranges: WHOLE_SOURCE,
    ad: ad ? { url: masterAddresses(folderOf(ad.videoKey)).url, durationSec: ad.durationSec } : null,
  };
}

export function toSource(
  { durationSec, rungs, audioTracks, thumbnails, episode }: TitleVideo,
  folderUrl: string,
): PlaybackSource {
  const heights = rungs.map(({ quality }) => quality);
  return {
    ...masterAddresses(folderUrl, heights),
    openingUrls: openingFiles(rungs, audioTracks.length > 0).map((file) => `${folderUrl}/${file}`),
    durationSec,
    thumbnails: thumbnails && { ...thumbnails, folderUrl },
    episode: episode ?? null,
  };
}
