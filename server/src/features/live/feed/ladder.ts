import { ApiError } from '@movietv/domain/errors';
import { stringify, types } from 'hls-parser';
import { addressOf, type Playlist } from './origin';

/** A feed's tracks. Each is relayed as `<its index>.m3u8`, and the first is a variant. */
export interface Ladder {
  trackUrls: string[];
  /** Picture heights, lowest first. */
  rungs: number[];
  /** The master playlist, of one rung when the feed has it. Left out when the feed is one media playlist. */
  write?(rung?: number): string;
}

export function readLadder(playlist: Playlist): Ladder {
  if (!playlist.isMasterPlaylist) return { trackUrls: [playlist.uri], rungs: [] };

  const variants = playlist.variants.filter(({ isIFrameOnly }) => !isIFrameOnly);
  if (variants.length === 0) throw new ApiError('feed_not_hls');
  const renditions = variants.flatMap(({ audio, video, subtitles, closedCaptions }) =>
    [audio, video, subtitles, closedCaptions].flat(),
  );
  const indexes = new Map<string, number>();
  for (const track of [...variants, ...renditions]) {
    if (!track.uri) continue;
    const url = addressOf(track.uri, playlist);
    if (!indexes.has(url)) indexes.set(url, indexes.size);
    track.uri = `${indexes.get(url)}.m3u8`;
  }

  const heights = new Set(variants.flatMap(({ resolution }) => resolution?.height ?? []));
  const { version, independentSegments } = playlist;
  return {
    trackUrls: [...indexes.keys()],
    rungs: [...heights].sort((a, b) => a - b),
    write(rung = 0) {
      const kept = variants.filter(({ resolution }) => !heights.has(rung) || resolution?.height === rung);
      return `${stringify(new types.MasterPlaylist({ version, independentSegments, variants: kept }))}\n`;
    },
  };
}
