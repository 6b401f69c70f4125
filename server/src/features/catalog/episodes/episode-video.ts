import { requireUnchanged, type Was } from '@movietv/domain/edits';
import type { Core } from '../../../infra/core';
import { inTransaction, type Database } from '../../../infra/database';
import type { Job } from '../../../infra/jobs';
import { requireVideo } from '../../media/find-videos';
import { retireVideo } from '../../media/retire-video';
import { carrySubtitlesOver } from '../../media/subtitle-tracks';
import { queueVideo, type VideoOrder } from '../../media/videos';
import { lockEpisode, lockTitle, requireEpisode } from '../locks';
import { episodeOfMoment } from '../sql-fragments';
import type { EpisodeRow } from '../tables';
import { nextNumber } from './episodes';

type Order = Pick<VideoOrder<unknown>, 'source' | 'inline'>;

/** Adds an episode, by default after the title's last. Viewers see it once its video is ready. */
export function addEpisode(
  core: Core,
  { titleId, name, number, ...order }: Order & { titleId: string; name: string; number?: number },
): Promise<{ episodeId: string; videoKey: string }> {
  return inTransaction(core.db, async (db) => {
    await lockTitle(db, titleId);
    const { id: episodeId } = await db
      .insertInto('episodes')
      .values({ titleId, name, number: number ?? (await nextNumber(db, titleId)) })
      .returning('id')
      .executeTakeFirstOrThrow();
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

/** A mark that the new video does not reach would skip or end it, so it is dropped. */
function marksWithin({ introEndSec, creditsStartSec }: EpisodeRow, durationSec: number): Partial<EpisodeRow> {
  return {
    ...((introEndSec ?? 0) > durationSec && { introStartSec: null, introEndSec: null }),
    ...((creditsStartSec ?? 0) >= durationSec && { creditsStartSec: null }),
  };
}

async function fitMoments(db: Database, { id, titleId }: EpisodeRow, durationSec: number): Promise<void> {
  const overrunning = db
    .selectFrom('artistMoments')
    .select('id')
    .where('titleId', '=', titleId)
    .where('endSec', '>', durationSec)
    .where(episodeOfMoment, '=', id);
  await db
    .deleteFrom('artistMoments')
    .where('id', 'in', overrunning)
    .where('startSec', '>=', durationSec)
    .execute();
  await db.updateTable('artistMoments').set({ endSec: durationSec }).where('id', 'in', overrunning).execute();
}
