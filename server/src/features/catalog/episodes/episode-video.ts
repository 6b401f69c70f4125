import { requireUnchanged, type Was } from '@movietv/domain/edits';
import type { Core } from '../../../infra/core';
import { inTransaction } from '../../../infra/database';
import type { Job } from '../../../infra/jobs';
import { requireVideo } from '../../media/find-videos';
import { retireVideo } from '../../media/retire-video';
import { carrySubtitlesOver } from '../../media/subtitle-tracks';
import { queueVideo, type VideoOrder } from '../../media/videos';
import { lockEpisode, requireEpisode } from '../locks';
import type { EpisodeRow } from '../tables';
import { addEmptyEpisodes } from './episodes';
import { fitMoments, marksWithin } from './fit-marks';

type Order = Pick<VideoOrder<unknown>, 'source' | 'inline'>;

/** Adds an episode, by default after the title's last. Viewers see it once its video is ready. */
export function addEpisode(
  core: Core,
  { titleId, name, number, ...order }: Order & { titleId: string; name: string; number?: number },
): Promise<{ episodeId: string; videoKey: string }> {
  return inTransaction(core.db, async (db) => {
    const [{ id: episodeId }] = (await addEmptyEpisodes(db, titleId, [{ name, number }])) as [EpisodeRow];
    return { episodeId, videoKey: await replaceEpisodeVideo({ ...core, db }, episodeId, order) };
  });
}

/** Queues an episode's next video, and gives its key. The present one plays until that is ready. */
export function replaceEpisodeVideo(
  core: Core,
  episodeId: string,
  { was = {}, ...order }: Order & { was?: Was },
): Promise<string> {
  return inTransaction(core.db, async (db) => {
    const episode = await requireEpisode(db, episodeId);
    const whenReady = { job: swapEpisodeVideo, payload: { episodeId } };
    const key = await queueVideo({ ...core, db }, { ...order, whenReady });
    requireUnchanged({ key: episode.pendingVideoKey ?? episode.videoKey }, was);
    await db.updateTable('episodes').set({ pendingVideoKey: key }).where('id', '=', episodeId).execute();
    await succeed({ ...core, db }, episode.pendingVideoKey, key);
    return key;
  });
}

export function dropPendingVideo(core: Core, id: string, key: string): Promise<void> {
  return core.db.transaction().execute(async (db) => {
    const { pendingVideoKey } = await requireEpisode(db, id);
    if (pendingVideoKey !== key) return;
    await db.updateTable('episodes').set({ pendingVideoKey: null }).where('id', '=', id).execute();
    await retireVideo({ ...core, db }, key);
  });
}

/** Gives viewers an episode's pending video, if that is ready. */
export const swapEpisodeVideo: Job<{ episodeId: string }> = {
  name: 'swap-episode-video',
  run: (core, { episodeId }) =>
    inTransaction(core.db, async (db) => {
      const episode = await lockEpisode(db, episodeId);
      if (!episode?.pendingVideoKey) return;
      const { key, status, durationSec } = await requireVideo(db, episode.pendingVideoKey);
      if (status !== 'ready' || durationSec === null) return;
      await db
        .updateTable('episodes')
        .set({ videoKey: key, pendingVideoKey: null, durationSec, ...marksWithin(episode, durationSec) })
        .where('id', '=', episodeId)
        .execute();
      await fitMoments(db, episode, durationSec);
      await succeed({ ...core, db }, episode.videoKey, key);
    }),
};

async function succeed(core: Core, oldKey: string | null, newKey: string): Promise<void> {
  if (!oldKey) return;
  await carrySubtitlesOver(core, oldKey, newKey);
  await retireVideo(core, oldKey);
}
