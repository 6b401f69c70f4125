import { ApiError, notFound } from '@movietv/domain/errors';
import { imageUrl } from '@movietv/domain/media/image-address';
import type { Playback, TitlePlayback } from '@movietv/domain/playback/playback';
import type { Viewer } from '../../../infra/http/viewer';
import type { Services } from '../../../services';
import { requireVideo } from '../../media/find-videos';
import { openPlayback, WHOLE_SOURCE } from './open-playback';
import { describeEpisode } from './ready-episodes';
import { playTitle, toSource } from './title';

export async function previewVideo(services: Services, editor: Viewer, videoKey: string): Promise<Playback> {
  const video = await requireVideo(services.db, videoKey);
  if (video.rungs.length === 0) throw new ApiError('preview_not_ready');
  const { folderOf, ...lease } = await openPlayback(services, editor, [{ purpose: 'preview', videoKey }]);
  return {
    ...lease,
    name: video.fileName,
    artworkUrl: imageUrl(video.stillKey),
    sources: [toSource(video, folderOf(videoKey))],
    ranges: WHOLE_SOURCE,
    ad: null,
  };
}

/** The video that is being encoded as soon as one of its rungs plays, and until then the one that viewers get. */
export async function previewEpisode(services: Services, viewer: Viewer, id: string): Promise<TitlePlayback> {
  const { db } = services;
  const row = await db
    .selectFrom('episodes')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const candidates = await db
    .selectFrom('videos')
    .selectAll()
    .where('key', 'in', [row.pendingVideoKey, row.videoKey])
    .where('status', '<>', 'failed')
    .orderBy('createdAt', 'desc')
    .execute();
  const video = candidates.find(({ rungs }) => rungs.length > 0);
  if (!video) throw new ApiError('preview_not_ready');
  const episode = describeEpisode({ ...row, stillKey: video.stillKey });
  return playTitle(services, viewer, {
    purpose: 'preview',
    titleId: row.titleId,
    videos: [{ ...video, episode }],
  });
}
