import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { execa } from 'execa';
import { startBroadcaster } from '../../dev/stand-ins/broadcaster';

/** The settings of a server that may fetch from loopback: `test.use({ env: LIVE_ENV })`. */
export const LIVE_ENV = { PRIVATE_HOSTS: '127.0.0.1' };

/** A live channel, as a row only. */
export function insertChannel({ db, clock }, fields = {}) {
  const defaults = {
    name: 'Sports One',
    streamUrl: 'http://feed.invalid/live.m3u8',
    chatRoom: `channel:${randomUUID()}`,
    isLive: true,
    createdAt: clock.now(),
  };
  const row = db.insertInto('channels').values({ ...defaults, ...fields });
  return row.returningAll().executeTakeFirstOrThrow();
}

/**
 * A channel whose feed ffmpeg is producing live, with rungs of 90 and 180 lines and separate audio.
 * Gives its row with the `broadcaster`, which ends when the server does.
 */
export async function startLiveChannel(server, { format, ...fields } = {}) {
  const video = join(server.services.settings.MEDIA_DIR, `${randomUUID()}.mp4`);
  await execa`ffmpeg -nostdin -v error -f lavfi -i testsrc2=s=320x180:r=10 -f lavfi -i sine=r=48000 -t 8
    -map 0 -map 0 -map 1 -s:v:1 160x90 -c:v libx264 -preset ultrafast -g 10 -c:a aac ${video}`;
  const ending = new AbortController();
  server.http.server.once('close', () => ending.abort());
  const broadcaster = await startBroadcaster({ video, format, segmentSec: 1, signal: ending.signal });
  return { ...(await insertChannel(server, { streamUrl: broadcaster.streamUrl, ...fields })), broadcaster };
}
