import { notFound } from '@movietv/domain/errors';
import type { TitlePlayback } from '@movietv/domain/playback/playback';
import type { Viewer } from '../../../infra/http/viewer';
import type { Services } from '../../../services';
import { playTitle } from './title';

export async function playTrailer(
  services: Services,
  viewer: Viewer,
  titleId: string,
): Promise<TitlePlayback> {
  const video = await services.db
    .selectFrom('titles')
    .innerJoin('videos', 'videos.key', 'titles.trailerKey')
    .where('id', '=', titleId)
    .where('status', '=', 'ready')
    .selectAll('videos')
    .executeTakeFirstOrThrow(notFound);
  return playTitle(services, viewer, { purpose: 'trailer', titleId, videos: [video], adSlot: true });
}
