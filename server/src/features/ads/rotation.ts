import { sql, type NotNull } from 'kysely';
import type { Database } from '../../infra/database';

export interface ChosenAd {
  id: string;
  videoKey: string;
  durationSec: number;
}

/** One of the ads that are on and ready, each as likely as another. */
export function chooseAd(db: Database): Promise<ChosenAd | undefined> {
  return db
    .selectFrom('ads')
    .innerJoin('videos', 'videos.key', 'ads.videoKey')
    .where('enabled', '=', true)
    .where('status', '=', 'ready')
    .select(['id', 'videoKey', 'durationSec'])
    .$narrowType<{ durationSec: NotNull }>()
    .orderBy(sql`random()`)
    .limit(1)
    .executeTakeFirst();
}

export async function addPlay(db: Database, adId: string): Promise<void> {
  await db
    .updateTable('ads')
    .set((eb) => ({ plays: eb('plays', '+', 1) }))
    .where('id', '=', adId)
    .execute();
}
