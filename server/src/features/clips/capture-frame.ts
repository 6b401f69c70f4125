import { fitMarks } from '@movietv/domain/clips/rules';
import type { Job } from '../../infra/jobs';
import { storeImage } from '../media/images';
import { frameAt } from './frame-at';

/** A clip often starts on a cut, so its picture is taken a little later. */
const INTO_CLIP_SEC = 1;

/** Until this has run, a clip shows its episode's still. */
export const captureClipFrame: Job<{ id: string }> = {
  name: 'capture-clip-frame',
  async run(core, { id }) {
    const { db, storage } = core;
    const clip = await db
      .selectFrom('clips')
      .innerJoin('episodes', 'episodes.id', 'clips.episodeId')
      .innerJoin('videos', 'videos.key', 'episodes.videoKey')
      .where('clips.id', '=', id)
      .select(['startSec', 'endSec', 'episodes.durationSec', 'key', 'rungs'])
      .executeTakeFirst();
    if (!clip) return;
    const frame = await frameAt(storage, clip, fitMarks(clip, clip.durationSec).startSec + INTO_CLIP_SEC);
    if (!frame) return;

    const frameKey = await storeImage(core, frame);
    const { numUpdatedRows } = await db
      .updateTable('clips')
      .set({ frameKey })
      .where('id', '=', id)
      .where('frameKey', 'is', null)
      .executeTakeFirst();
    if (!numUpdatedRows) await storage.remove(frameKey);
  },
};
