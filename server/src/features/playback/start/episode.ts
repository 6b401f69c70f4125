import { episodeRoom } from '@movietv/domain/chat/rooms';
import type { EpisodePlayback } from '@movietv/domain/playback/playback';
import type { Viewer } from '../../../infra/http/viewer';
import type { Services } from '../../../services';
import { describeEpisode, readyEpisodes, requireReadyEpisode } from './ready-episodes';
import { playTitle } from './title';

export async function playEpisode(services: Services, viewer: Viewer, id: string): Promise<EpisodePlayback> {
  const { db } = services;
  const row = await requireReadyEpisode(db, id);
  const { titleId, introStartSec: startSec, introEndSec: endSec } = row;
  const videos = [{ ...row, episode: describeEpisode(row) }];
  const [playback, next, progress] = await Promise.all([
    playTitle(services, viewer, { purpose: 'episode', titleId, videos, adSlot: true }),
    readyEpisodes(db)
      .where('titleId', '=', titleId)
      .where('number', '>', row.number)
      .orderBy('number')
      .limit(1)
      .executeTakeFirst(),
    db
      .selectFrom('watchProgress')
      .where('userId', '=', viewer.id)
      .where('episodeId', '=', id)
      .where('completed', '=', false)
      // The video may have been replaced by a shorter one.
      .where('positionSec', '<', row.durationSec)
      .select('positionSec')
      .executeTakeFirst(),
  ]);
  return {
    ...playback,
    resumeSec: progress?.positionSec ?? 0,
    intro: startSec === null || endSec === null ? null : { startSec, endSec },
    creditsStartSec: row.creditsStartSec,
    next: next ? describeEpisode(next) : null,
    chatRoom: playback.kind === 'entertainment' ? episodeRoom(id) : null,
  };
}
