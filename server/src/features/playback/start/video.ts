import { ApiError } from '@movietv/domain/errors';
import { imageUrl } from '@movietv/domain/media/image-address';
import type { Playback } from '@movietv/domain/playback/playback';
import type { Viewer } from '../../../infra/http/viewer';
import type { Services } from '../../../services';
import { requireVideo } from '../../media/find-videos';
import { openPlayback, WHOLE_SOURCE } from './open-playback';
import { toSource } from './title';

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
