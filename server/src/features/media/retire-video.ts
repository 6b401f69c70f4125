import { addDays } from 'date-fns/addDays';
import { sql } from 'kysely';
import type { Core } from '../../infra/core';
import { inTransaction } from '../../infra/database';
import { enqueue, type Job } from '../../infra/jobs';
import { clearScratch } from './encode/workspace';
import { lockVideo } from './find-videos';
import { videoFolder } from './hls/files';
import { removeUnusedUpload } from './uploads/remove-unused-upload';

/**
 * Call it in the transaction that stops pointing to a video. Any encode of it stops, its upload goes
 * now, and its row and package go a day after its last lease, so that nobody's film ends halfway.
 */
export function retireVideo({ db, clock }: Pick<Core, 'db' | 'clock'>, key: string): Promise<void> {
  return inTransaction(db, async (transaction) => {
    const { source } = await lockVideo(transaction, key);
    const retiredAt = clock.now();
    await transaction.updateTable('videos').set({ retiredAt, source: null }).where('key', '=', key).execute();
    if (source && 'uploadId' in source) await enqueue(transaction, removeUnusedUpload, source);
  });
}

export const removeRetiredVideos: Job = {
  name: 'remove-retired-videos',
  cron: '17 * * * *',
  async run(core) {
    const { db, storage, clock } = core;
    const dayAgo = addDays(clock.now(), -1);
    const videos = await db
      .selectFrom('videos')
      .select(['key', 'stillKey'])
      .where('retiredAt', '<=', dayAgo)
      .where(
        sql<boolean>`not exists (select from playbacks where video_key = key and lease_until > ${dayAgo})`,
      )
      .execute();
    for (const { key, stillKey } of videos) {
      await storage.remove(videoFolder(key));
      if (stillKey) await storage.remove(stillKey);
      await clearScratch(core, key);
      await db.deleteFrom('videos').where('key', '=', key).execute();
    }
  },
};
