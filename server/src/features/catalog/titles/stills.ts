import { MAX_STILLS } from '@movietv/domain/catalog/limits';
import { ApiError } from '@movietv/domain/errors';
import type { Core } from '../../../infra/core';
import type { Database } from '../../../infra/database';
import { attachImage, releaseImages } from '../../media/images';
import { lockTitle } from '../locks';

export function findStills(db: Database, titleId: string): Promise<{ id: string; imageKey: string }[]> {
  return db
    .selectFrom('stills')
    .select(['id', 'imageKey'])
    .where('titleId', '=', titleId)
    .orderBy('position')
    .execute();
}

export function addStill(core: Core, titleId: string, bytes: Buffer): Promise<void> {
  return attachImage(core, bytes, async (transaction, imageKey) => {
    await lockTitle(transaction, titleId);
    const stills = await findStills(transaction, titleId);
    if (stills.length >= MAX_STILLS) throw new ApiError('too_many_stills', { limit: MAX_STILLS });
    await transaction.insertInto('stills').values({ titleId, imageKey }).execute();
  });
}

export function removeStill(db: Database, id: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const still = await transaction
      .deleteFrom('stills')
      .where('id', '=', id)
      .returning('imageKey')
      .executeTakeFirst();
    if (still) await releaseImages(transaction, [still.imageKey]);
  });
}
