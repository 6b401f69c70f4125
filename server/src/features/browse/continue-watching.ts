import { titleAccess } from '@movietv/domain/billing/access';
import type { ContinueCard } from '@movietv/domain/browse/api';
import { sql } from 'kysely';
import type { Database } from '../../infra/database';
import type { Viewer } from '../../infra/http/viewer';
import { holdsPass } from '../billing/access';
import { toEpisodeCard } from '../library/episode-cards';
import { selectWatchedTitles } from '../library/watched-titles';
import { toTitleCard } from '../library/title-cards';
import { episodeToContinue } from './up-next';

const MAX_CARDS = 20;

/** One card a title, most recently watched first. */
export async function listContinueWatching(db: Database, viewer: Viewer, now: Date): Promise<ContinueCard[]> {
  const upNext = episodeToContinue(db, viewer.id);
  const rows = await selectWatchedTitles(db, viewer)
    .where(sql<boolean>`(dismissed_at >= watch_progress.updated_at) is not true`)
    .where(upNext, 'is not', null)
    .select(['titles.visible', holdsPass(viewer.id, now).as('hasPass'), upNext.$notNull().as('upNext')])
    .orderBy('watchProgress.updatedAt', 'desc')
    .limit(sql.lit(MAX_CARDS))
    .execute();
  return rows.map((row) => ({
    ...toTitleCard(row, viewer),
    access: titleAccess(row),
    upNext: toEpisodeCard(row.upNext),
  }));
}
