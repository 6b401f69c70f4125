import type { VideoSlot } from '@movietv/domain/catalog/episodes-api';
import type { Video } from '@movietv/domain/media/video';
import { sql } from 'kysely';
import type { Database } from '../../infra/database';
import { toVideo } from '../media/find-videos';
import type { EpisodeRow } from './tables';

type SlotKeys = Pick<EpisodeRow, 'videoKey' | 'pendingVideoKey'>;

/** Loads the videos of many slots in one query. Gives a function that fills any of them. */
export async function loadSlots(db: Database, slots: SlotKeys[]): Promise<(slot: SlotKeys) => VideoSlot> {
  const keys = slots.flatMap(({ videoKey, pendingVideoKey }) => [videoKey, pendingVideoKey]);
  const rows = await db
    .selectFrom('videos')
    .selectAll()
    .where(sql<boolean>`key = any(${keys})`)
    .execute();
  const videos = new Map<string | null, Video>(rows.map((row) => [row.key, toVideo(row)]));
  return ({ videoKey, pendingVideoKey }) => ({
    video: videos.get(videoKey) ?? null,
    pendingVideo: videos.get(pendingVideoKey) ?? null,
  });
}
