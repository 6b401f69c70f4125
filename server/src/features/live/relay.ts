import { ApiError, isApiError, notFound } from '@movietv/domain/errors';
import type { FeedHealth } from '@movietv/domain/live/editor-api';
import { FEED_ERRORS } from '@movietv/domain/live/errors';
import { LRUCache } from 'lru-cache';
import { createOutbound } from '../../infra/outbound';
import type { Services } from '../../services';
import { mediaType } from '../media/hls/media-types';
import { openFeed, type Feed } from './feed/feed';
import { createOrigin } from './feed/origin';

const MAX_FEEDS = 1000;

/** How long an edit of a channel's address takes to reach its viewers. */
const ADDRESS_TTL_MS = 2000;

/** `file` and `rungs` fail with `channel_off_air` while the feed is not live. Why is for editors only. */
export interface Relay {
  /** A playback starts at `master.m3u8`. Every other name is relative to it, in the same folder. */
  file(channelId: string, name: string, rung?: number): Promise<{ body: Buffer; type: string }>;
  /** Picture heights, lowest first, and none when the feed does not state them. */
  rungs(channelId: string): Promise<number[]>;
  health(streamUrl: string): Promise<FeedHealth>;
}

declare module 'fastify' {
  interface FastifyInstance {
    /** One for the process, so that it fetches each file once. */
    relay: Relay;
  }
}

export function createRelay({ db, clock, settings }: Services): Relay {
  const origin = createOrigin(createOutbound(settings));
  const feeds = new LRUCache<string, Feed>({
    max: MAX_FEEDS,
    memoMethod: (streamUrl) => openFeed({ origin, clock }, streamUrl),
  });
  const channels = new LRUCache<string, { streamUrl: string }>({
    max: MAX_FEEDS,
    ttl: ADDRESS_TTL_MS,
    fetchMethod: (id) =>
      db.selectFrom('channels').select('streamUrl').where('id', '=', id).executeTakeFirstOrThrow(notFound),
  });

  const feedOf = async (channelId: string): Promise<Feed> =>
    feeds.memo((await channels.forceFetch(channelId)).streamUrl);

  return {
    async file(channelId, name, rung) {
      const feed = await feedOf(channelId);
      return { body: await feed.file(name, rung).catch(offAir), type: mediaType(name) };
    },
    async rungs(channelId) {
      const feed = await feedOf(channelId);
      return feed.rungs().catch(offAir);
    },
    async health(streamUrl) {
      try {
        const feed = feeds.memo(streamUrl);
        await feed.sample();
        return { state: (await feed.isMoving()) ? 'healthy' : 'checking', rungs: await feed.rungs() };
      } catch (error) {
        if (!isApiError(error, ...FEED_ERRORS)) throw error;
        return { state: 'down', problem: { code: error.code, details: error.details } };
      }
    },
  };
}

function offAir(error: unknown): never {
  throw isApiError(error, ...FEED_ERRORS) ? new ApiError('channel_off_air') : error;
}
