import { addDays } from 'date-fns/addDays';
import { sql } from 'kysely';
import type { Core } from '../../../infra/core';
import { enqueue, type Job } from '../../../infra/jobs';
import { findUpload, openUploadStore } from './upload-store';

/** Long enough to resume after a weekend. */
const IDLE_DAYS = 3;

export const removeUnusedUpload: Job<{ uploadId: string }> = {
  name: 'remove-unused-upload',
  async run(core, { uploadId }) {
    const user = await core.db
      .selectFrom('videos')
      .select('key')
      .where(sql`source ->> 'uploadId'`, '=', uploadId)
      .executeTakeFirst();
    if (user) return;
    if (await findUpload(core, uploadId)) await (await openUploadStore(core)).remove(uploadId);
    await core.db.deleteFrom('uploadLocks').where('uploadId', '=', uploadId).execute();
  },
};

/** Puts off the day on which an upload counts as abandoned. */
export function keepUpload({ db, clock }: Core, uploadId: string): Promise<void> {
  const runAt = addDays(clock.now(), IDLE_DAYS);
  return enqueue(db, removeUnusedUpload, { uploadId }, { runAt, key: `upload:${uploadId}` });
}
