import { notFound } from '@movietv/domain/errors';
import type { NotNull } from 'kysely';
import type { Core } from '../../infra/core';
import type { Database } from '../../infra/database';
import type { Viewer } from '../../infra/http/viewer';
import { addPlay, chooseAd, type ChosenAd } from '../ads/rotation';
import { hasPass } from '../billing/access';

export async function adFor({ db, clock }: Core, viewer: Viewer): Promise<ChosenAd | undefined> {
  return (await hasPass(db, viewer.id, clock.now())) ? undefined : chooseAd(db);
}

/** A playback's ad counts once, however often it is reported. */
export function countAdPlay(db: Database, viewer: Viewer, playbackId: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const { adId, adCounted } = await transaction
      .selectFrom('playbacks')
      .where('id', '=', playbackId)
      .where('sessionId', '=', viewer.sessionId)
      .where('adId', 'is not', null)
      .select(['adId', 'adCounted'])
      .$narrowType<{ adId: NotNull }>()
      .forUpdate()
      .executeTakeFirstOrThrow(notFound);
    if (adCounted) return;
    await transaction
      .updateTable('playbacks')
      .set({ adCounted: true })
      .where('id', '=', playbackId)
      .where('adId', '=', adId)
      .execute();
    await addPlay(transaction, adId);
  });
}
