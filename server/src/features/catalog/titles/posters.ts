import { ApiError } from '@movietv/domain/errors';
import { subDays } from 'date-fns/subDays';
import type { Core } from '../../../infra/core';
import type { Database } from '../../../infra/database';
import type { Job } from '../../../infra/jobs';
import { releaseImages, storeImage } from '../../media/images';

/** A poster belongs to no title until the form that shows it is saved. */
export async function draftPoster(core: Core, bytes: Buffer): Promise<{ posterKey: string }> {
  const key = await storeImage(core, bytes);
  await core.db.insertInto('posterDrafts').values({ key, createdAt: core.clock.now() }).execute();
  return { posterKey: key };
}

/** Only a draft can become a poster, so no title can take, and later delete, another row's image. */
export async function swapPoster(
  transaction: Database,
  from: string | null,
  to: string | null,
): Promise<void> {
  if (from === to) return;
  if (to !== null) {
    await transaction
      .deleteFrom('posterDrafts')
      .where('key', '=', to)
      .returning('key')
      .executeTakeFirstOrThrow(() => new ApiError('poster_expired'));
  }
  await releaseImages(transaction, [from]);
}

export const dropUnusedPosters: Job = {
  name: 'drop-unused-posters',
  cron: '17 * * * *',
  run: ({ db, clock }) =>
    db.transaction().execute(async (transaction) => {
      const unused = await transaction
        .deleteFrom('posterDrafts')
        .where('createdAt', '<', subDays(clock.now(), 1))
        .returning('key')
        .execute();
      await releaseImages(
        transaction,
        unused.map(({ key }) => key),
      );
    }),
};
