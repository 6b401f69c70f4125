import { addDays } from 'date-fns/addDays';
import { sql } from 'kysely';
import type { Core } from '../../../infra/core';
import { enqueue, type Job } from '../../../infra/jobs';
import { findUpload, uploadStore } from './upload-store';

/** Long enough to resume after a weekend. */
const IDLE_DAYS = 3;

export const removeUnusedUpload: Job<{ uploadId: string }> = {
  name: 'remove-unused-upload',
  async run({ db, settings }, { uploadId }) {
    const user = await db
      .selectFrom('videos')
      .select('key')
      .where(sql`source ->> 'uploadId'`, '=', uploadId)
      .executeTakeFirst();
    if (!user && (await findUpload(settings, uploadId))) await uploadStore(settings).remove(uploadId);
  },
};

/** Puts off the day on which an upload counts as abandoned. */
export function keepUpload({ db, clock }: Core, uploadId: string): Promise<void> {
  const runAt = addDays(clock.now(), IDLE_DAYS);
  return enqueue(db, removeUnusedUpload, { uploadId }, { runAt, key: `upload:${uploadId}` });
}
