import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { draftPoster } from '@movietv/server/features/catalog/titles/posters';
import { createChannel } from '@movietv/server/features/live/channels';
import { importGuide } from '@movietv/server/features/live/guide/guides';
import type { Core } from '@movietv/server/infra/core';
import { startOfDay } from 'date-fns/startOfDay';
import { execa } from 'execa';
import { startBroadcaster, type Broadcaster } from '../stand-ins/broadcaster';
import { hourly, writeGuide } from '../stand-ins/broadcaster-guide';
import { drawStill, type Art } from './artwork';
import { DEMO_CHANNELS, type DemoChannel } from './channel-list';
import { withFootage } from './footage';

const LOOP_SEC = 18;
const GUIDE_ROUNDS = 24;

/** Puts the demo's channels on air until `signal` aborts. Their ports differ each run, so every run needs this. */
export async function startDemoChannels(core: Core, signal: AbortSignal): Promise<void> {
  for (const channel of DEMO_CHANNELS) {
    const { id, name, art, programmes } = channel;
    const video = join(core.settings.MEDIA_DIR, 'stand-in-broadcasts', `${id}.mp4`);
    if (!existsSync(video)) await makeLoop(art, video, signal);

    const titles = Array.from({ length: GUIDE_ROUNDS }, () => programmes ?? []).flat();
    const guide = (): string => writeGuide(hourly(name, startOfDay(core.clock.now()), titles));
    const broadcaster = await startBroadcaster({ video, guide, signal });
    await tuneIn(core, channel, broadcaster);
    const link = { channelId: id, source: broadcaster.guideUrl, linked: true };
    if (programmes) await importGuide(core, link, Buffer.from(guide()));
  }
}

async function tuneIn(core: Core, { id, name, art }: DemoChannel, { streamUrl }: Broadcaster): Promise<void> {
  const retuning = core.db.updateTable('channels').set({ streamUrl }).where('id', '=', id).returning('id');
  if (await retuning.executeTakeFirst()) return;
  const { posterKey: imageKey } = await draftPoster(core, await drawStill(art));
  await createChannel(core, { name, streamUrl, chatRoom: '', isLive: true, imageKey }, id);
}

/** The footage with a second, smaller rung. It takes its name only once it is whole. */
async function makeLoop(art: Art, video: string, signal: AbortSignal): Promise<void> {
  await mkdir(dirname(video), { recursive: true });
  await withFootage(
    { art, seconds: LOOP_SEC, signal },
    (footage) => execa({ cancelSignal: signal })`ffmpeg -nostdin -v error -y -i ${footage}
      -map 0:v -map 0:v -map 0:a -c copy -c:v:1 libx264 -s:v:1 640x360 -preset superfast -bf 0
      -force_key_frames source -sc_threshold 0 -f mp4 ${video}.part`,
  );
  await rename(`${video}.part`, video);
}
