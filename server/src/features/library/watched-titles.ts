import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../infra/database';
import type { Viewer } from '../../infra/http/viewer';
import { selectTitleCards, type TitleCardRow } from './title-cards';

/** SQL: the id of the episode of a title that the viewer watched most recently. */
export const lastWatchedEpisode = (viewerId: string, titleId: Expression<string>): RawBuilder<string> => sql`(
  select episode_id from watch_progress latest
  where latest.user_id = ${viewerId} and latest.title_id = ${titleId}
  order by latest.updated_at desc, latest.episode_id desc limit 1)`;

/** Each title that the viewer has watched, once, beside the progress of its episode last watched. */
export function selectWatchedTitles(
  db: Database,
  viewer: Viewer,
): SelectQueryBuilder<Tables, 'titles' | 'watchProgress', TitleCardRow> {
  return selectTitleCards(db, viewer)
    .innerJoin('watchProgress', 'watchProgress.titleId', 'titles.id')
    .where('watchProgress.userId', '=', viewer.id)
    .where('watchProgress.episodeId', '=', lastWatchedEpisode(viewer.id, sql.ref('watchProgress.titleId')));
}
