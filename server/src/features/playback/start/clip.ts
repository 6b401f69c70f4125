import { fitMarks } from '@movietv/domain/clips/rules';
import { notFound } from '@movietv/domain/errors';
import type { ClipPlayback } from '@movietv/domain/playback/playback';
import type { Viewer } from '../../../infra/http/viewer';
import type { Services } from '../../../services';
import { describeEpisode, requireReadyEpisode } from './ready-episodes';
import { playTitle } from './title';

export async function playClip(services: Services, viewer: Viewer, id: string): Promise<ClipPlayback> {
  const clip = await services.db
    .selectFrom('clips')
    .where('id', '=', id)
    .where('userId', '=', viewer.id)
    .selectAll()
    .executeTakeFirstOrThrow(notFound);
  const row = await requireReadyEpisode(services.db, clip.episodeId);
  const videos = [{ ...row, episode: describeEpisode(row) }];
  return {
    ...(await playTitle(services, viewer, { purpose: 'episode', titleId: row.titleId, videos })),
    ranges: [{ source: 0, ...fitMarks(clip, row.durationSec) }],
    clipName: clip.name,
  };
}
