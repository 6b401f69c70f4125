import { isCompleted } from '@movietv/domain/library/progress';
import { playbackApi } from '@movietv/domain/playback/api';
import type { EpisodePlayback } from '@movietv/domain/playback/playback';
import { call } from '@/data/call';
import { outbox } from '@/data/offline/outbox';
import { saveProgress } from '@/data/progress';
import type { Programme } from '@/player/core/programme';
import { toProgramme } from './to-programme';

/** Ordinary watching, which alone resumes and writes progress. */
export async function loadEpisode(episodeId: string): Promise<Programme<EpisodePlayback>> {
  // A position that is still on its way is newer than the one that the server will answer with.
  const [unsent] = outbox.waiting
    .getState()
    .filter((change) => change.type === 'progress')
    .filter((change) => change.episodeId === episodeId);
  const playback = await call(playbackApi.playEpisode, { params: { id: episodeId } });
  const positionSec = unsent?.positionSec ?? playback.resumeSec;
  return toProgramme(playback, {
    resumeSec: isCompleted(positionSec, playback.sources[0]?.durationSec ?? Infinity) ? 0 : positionSec,
    onWatched: (watched) => saveProgress({ episodeId, ...watched }),
  });
}
