import { setTimeout as sleep } from 'node:timers/promises';
import { addSeconds } from 'date-fns/addSeconds';
import type { Job } from '../../infra/jobs';
import { createOutbound } from '../../infra/outbound';
import type { Services } from '../../services';
import { openFeed } from './feed/feed';
import { createOrigin } from './feed/origin';
import { SHARE_MS } from './feed/share';

/** Several segments long, so that one failed fetch takes no channel off air. */
export const PATIENCE_SEC = 30;

/** Only cards go by what this finds. Playing asks the feed itself. */
export const checkFeeds: Job<unknown, Services> = {
  name: 'check-feeds',
  cron: '* * * * *',
  async run({ db, clock, settings }, _payload, signal) {
    const origin = createOrigin(createOutbound(settings));
    const deadline = addSeconds(clock.now(), PATIENCE_SEC);

    async function check({ streamUrl }: { streamUrl: string }): Promise<void> {
      const feed = openFeed({ origin, clock }, streamUrl);
      let moving = false;
      while (!moving && clock.now() < deadline) {
        await sleep(SHARE_MS);
        if (signal.aborted) return;
        moving = await feed.isMoving().catch(() => false);
      }
      await db.updateTable('channels').set({ offAir: !moving }).where('streamUrl', '=', streamUrl).execute();
    }

    const feeds = await db
      .selectFrom('channels')
      .where('isLive', '=', true)
      .select('streamUrl')
      .distinct()
      .execute();
    await Promise.all(feeds.map(check));
  },
};
