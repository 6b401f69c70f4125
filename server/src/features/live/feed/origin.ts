import { ApiError } from '@movietv/domain/errors';
import { parse, setOptions, type types } from 'hls-parser';
import { LRUCache } from 'lru-cache';
import type { Outbound } from '../../../infra/outbound';

const MIB = 1024 * 1024;
const PLAYLIST_LIMITS = { maxBytes: 4 * MIB, timeoutSec: 5 };
const SEGMENT_LIMITS = { maxBytes: 64 * MIB, timeoutSec: 20 };
const CACHE = { maxSize: 256 * MIB, ttl: 120_000, ttlAutopurge: true };

// Players forgive small breaches of the standard, and real encoders commit them.
setOptions({ silent: true });

export type Playlist = (types.MasterPlaylist | types.MediaPlaylist) & { uri: string };

/** A segment, key or initialisation section at the broadcaster. One `id` always means the same bytes. */
export interface Source {
  id: string;
  url: string;
  range?: types.Byterange;
}

/** The broadcasters' side of the relay. */
export interface Origin {
  playlist(url: string): Promise<Playlist>;
  /** Fetched once, however many ask. */
  bytes(source: Source): Promise<Buffer>;
}

export function createOrigin(outbound: Outbound): Origin {
  async function download({ url, range }: Source): Promise<Buffer> {
    if (!range) return (await outbound(url, SEGMENT_LIMITS)).body;
    const start = Math.max(0, range.offset);
    const end = start + range.length;
    const headers = { range: `bytes=${start}-${end - 1}`, 'accept-encoding': 'identity' };
    const { body, status } = await outbound(url, { ...SEGMENT_LIMITS, headers });
    return status === 206 ? body : Buffer.from(body.subarray(start, end));
  }

  const cache = new LRUCache<string, Buffer, Source>({
    ...CACHE,
    sizeCalculation: (body) => body.length || 1,
    ignoreFetchAbort: true,
    fetchMethod: (_id, _stale, { context }) => download(context),
  });

  return {
    bytes: (source) => cache.forceFetch(source.id, { context: source }),
    async playlist(address) {
      const { body, url } = await outbound(address, PLAYLIST_LIMITS);
      return Object.assign(readPlaylist(body.toString()), { uri: url });
    },
  };
}

function readPlaylist(text: string): types.MasterPlaylist | types.MediaPlaylist {
  if (!text.trimStart().startsWith('#EXTM3U')) throw new ApiError('feed_not_hls');
  try {
    // The parser throws on a segment title that is not ASCII.
    return parse(text.replace(/^(#EXTINF:[\d.]+).*/gm, '$1,'));
  } catch {
    throw new ApiError('feed_not_hls');
  }
}

/** An entry's full address. A relative one starts from where the playlist's redirects ended. */
export function addressOf(entry: string, playlist: Playlist): string {
  if (!URL.canParse(entry, playlist.uri)) throw new ApiError('feed_not_hls');
  return new URL(entry, playlist.uri).href;
}
