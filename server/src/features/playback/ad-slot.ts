import { notFound } from '@movietv/domain/errors';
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
    const shown = transaction
      .selectFrom('playbacks')
      .where('id', '=', playbackId)
      .where('sessionId', '=', viewer.sessionId)
      .select('adId');
    // The ad is locked first, as it is when it is deleted, or the two would deadlock.
    const ad = await transaction
      .selectFrom('ads')
      .where('id', 'in', shown)
      .select('id')
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    const { numUpdatedRows } = await transaction
      .updateTable('playbacks')
      .set({ adCounted: true })
      .where((eb) => eb.and({ id: playbackId, adId: ad.id, adCounted: false }))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) await addPlay(transaction, ad.id);
  });
}
