import { sql, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../infra/database';
import { selectEpisodeCards, type EpisodeCardRow } from '../library/episode-cards';
import { lastWatchedEpisode } from '../library/watched-titles';

type Episode = RawBuilder<EpisodeCardRow | null>;

const firstEpisode = (db: Database, viewerId: string, that = sql<boolean>`true`): Episode =>
  jsonObjectFrom(
    selectEpisodeCards(db, viewerId)
      .where(sql<boolean>`episodes.title_id = titles.id`)
      .where(that)
      .orderBy('episodes.number')
      .limit(sql.lit(1)),
  );

/** SQL, for a row of `titles`: the episode last watched or, once that is completed, the next that is not. */
export function episodeToContinue(db: Database, viewerId: string): Episode {
  const last = sql`(select number from episodes where id = ${lastWatchedEpisode(viewerId, sql.ref('titles.id'))})`;
  return firstEpisode(db, viewerId, sql`episodes.number >= ${last} and progress.completed is not true`);
}

/** SQL, for a row of `titles`: a title that is new to the viewer, or finished, starts from the beginning. */
export const episodeToPlay = (db: Database, viewerId: string): Episode =>
  sql`coalesce(${episodeToContinue(db, viewerId)}, ${firstEpisode(db, viewerId)})`;
