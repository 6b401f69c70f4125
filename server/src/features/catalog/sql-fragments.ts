import { sql, type Expression, type RawBuilder } from 'kysely';

/** SQL on `titles`: the statuses of the videos that its episodes wait for. */
export const pendingStatuses = sql<string[]>`array(
  select distinct videos.status from episodes join videos on videos.key = episodes.pending_video_key
  where episodes.title_id = titles.id)`;

/** SQL on `artist_moments`: its episode, which is the title's first if it names none. */
export const episodeOfMoment = sql<string | null>`coalesce(artist_moments.episode_id, (
  select first.id from episodes first where first.title_id = artist_moments.title_id order by first.number limit 1))`;

/** SQL: a name without its letter case, spaces and hyphens. */
export const loosely = (name: Expression<string | null> | string): RawBuilder<string> =>
  sql`translate(lower(coalesce(${name}::text, '')), ' -', '')`;

export const looselyHolds = (name: Expression<string | null>, typed: string): RawBuilder<boolean> =>
  sql`strpos(${loosely(name)}, ${loosely(typed)}) > 0`;
