import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { ownRoom } from '@movietv/domain/live/rules';
import { addHours } from 'date-fns/addHours';
import { execa } from 'execa';
import { BROADCASTER_HOST, startBroadcaster } from '../../dev/stand-ins/broadcaster';
import { hourly, writeGuide } from '../../dev/stand-ins/broadcaster-guide';

/** The settings of a server that may fetch from loopback: `test.use({ env: LIVE_ENV })`. */
export const LIVE_ENV = { PRIVATE_HOSTS: BROADCASTER_HOST };

/** A live channel, as a row only: it has no feed. */
export function insertChannel({ db, clock, origin }, fields = {}) {
  const { id = randomUUID() } = fields;
  const defaults = {
    id,
    name: 'Sports One',
    streamUrl: `${origin}/api/no-feed.m3u8`,
    chatRoom: ownRoom(id),
    isLive: true,
    createdAt: clock.now(),
  };
  const row = db.insertInto('channels').values({ ...defaults, ...fields });
  return row.returningAll().executeTakeFirstOrThrow();
}

/** A broadcaster with rungs of 90 and 180 lines and separate audio. It ends when the server does. */
export async function startFeed(server, format) {
  const video = join(server.services.settings.MEDIA_DIR, `${randomUUID()}.mp4`);
  await execa`ffmpeg -nostdin -v error -f lavfi -i testsrc2=s=320x180:r=10 -f lavfi -i sine=r=48000 -t 8
    -map 0 -map 0 -map 1 -s:v:1 160x90 -c:v libx264 -preset ultrafast -g 10 -c:a aac ${video}`;
  const ending = new AbortController();
  server.http.server.once('close', () => ending.abort());
  return startBroadcaster({ video, format, segmentSec: 1, signal: ending.signal });
}

/** A channel whose feed ffmpeg is producing live. Gives its row, with the `broadcaster`. */
export async function startLiveChannel(server, { format, ...fields } = {}) {
  const broadcaster = await startFeed(server, format);
  return { ...(await insertChannel(server, { streamUrl: broadcaster.streamUrl, ...fields })), broadcaster };
}

/** An XMLTV guide of `{ channel: [title, …] }`. Each lasts an hour, and the first began half an hour ago. */
export function guideOf({ clock }, channels, { afterHours = 0 } = {}) {
  const start = addHours(clock.now(), afterHours - 0.5);
  const inBoth = (title) => ({ en: title, ko: `${title} (한국어)` });
  return writeGuide(
    Object.entries(channels).flatMap(([name, titles]) => hourly(name, start, titles.map(inBoth))),
  );
}
