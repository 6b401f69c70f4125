import type { Database } from '../../../infra/database';
import { episodeOfMoment } from '../sql-fragments';
import type { EpisodeRow } from '../tables';

/** A mark that the new video does not reach would skip or end it, so it is dropped. */
export function marksWithin(
  { introEndSec, creditsStartSec }: EpisodeRow,
  durationSec: number,
): Partial<EpisodeRow> {
  return {
    ...((introEndSec ?? 0) > durationSec && { introStartSec: null, introEndSec: null }),
    ...((creditsStartSec ?? 0) >= durationSec && { creditsStartSec: null }),
  };
}

export async function fitMoments(
  db: Database,
  { id, titleId }: EpisodeRow,
  durationSec: number,
): Promise<void> {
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
