import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';
import type { Core } from '../../infra/core';
import { inTransaction } from '../../infra/database';
import { enqueue, type Job } from '../../infra/jobs';
import { clearScratch } from './encode/workspace';
import { lockVideo } from './find-videos';
import { videoFolder } from './hls/files';
import { removeUnusedUpload } from './uploads/remove-unused-upload';

/** Time for an encode to stop, and for a playback that was just starting to take its lease. */
const GRACE_SEC = 20;

/**
 * Call it in the transaction that stops pointing to a video. Any encode of it stops, its upload goes
 * now, and its row and package go a day after its last lease, so that nobody's film ends halfway.
 * With no lease in the last day, they go within a minute.
 */
export function retireVideo({ db, clock }: Pick<Core, 'db' | 'clock'>, key: string): Promise<void> {
  return inTransaction(db, async (transaction) => {
    const { source } = await lockVideo(transaction, key);
    const retiredAt = clock.now();
    await transaction.updateTable('videos').set({ retiredAt, source: null }).where('key', '=', key).execute();
    if (source && 'uploadId' in source) await enqueue(transaction, removeUnusedUpload, source);
    const runAt = addSeconds(retiredAt, GRACE_SEC + 1);
    await enqueue(transaction, removeRetiredVideos, {}, { runAt, key: 'just-retired' });
  });
}

export const removeRetiredVideos: Job = {
  name: 'remove-retired-videos',
  cron: '17 * * * *',
  async run(core) {
    const { db, storage, clock } = core;
    const leased = db
      .selectFrom('playbacks')
      .select('encode')
      .distinct()
      .where('leaseUntil', '>', addDays(clock.now(), -1));
    const videos = await db
      .selectFrom('videos')
      .select(['key', 'stillKey'])
      .where('retiredAt', '<=', addSeconds(clock.now(), -GRACE_SEC))
      .where('key', 'not in', leased)
      .execute();
    for (const { key, stillKey } of videos) {
      await storage.remove(videoFolder(key));
      if (stillKey) await storage.remove(stillKey);
      await db.deleteFrom('videos').where('key', '=', key).execute();
    }
    await clearScratch(core);
  },
};
