import { id } from '../values';

const EPISODE_PREFIX = 'episode:';

/** The room of an entertainment episode. Every other room is a channel's `chatRoom`. */
export const episodeRoom = (episodeId: string): string => EPISODE_PREFIX + episodeId;

/** The episode whose room this is. A channel's room has none. */
export function episodeOfRoom(room: string): string | undefined {
  const episodeId = id.safeParse(room.slice(EPISODE_PREFIX.length)).data;
  return episodeId && room === episodeRoom(episodeId) ? episodeId : undefined;
}
