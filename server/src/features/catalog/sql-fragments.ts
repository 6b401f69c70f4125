import { sql } from 'kysely';

/** SQL on `titles`: the statuses of the videos that its episodes wait for. */
export const pendingStatuses = sql<string[]>`array(
  select distinct videos.status from episodes join videos on videos.key = episodes.pending_video_key
  where episodes.title_id = titles.id)`;

/** SQL on `artist_moments`: its episode, which is the title's first if it names none. */
export const episodeOfMoment = sql<string | null>`coalesce(artist_moments.episode_id, (
  select first.id from episodes first where first.title_id = artist_moments.title_id order by first.number limit 1))`;
