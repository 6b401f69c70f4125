import { ApiError } from '@movietv/domain/errors';
import { MAX_GUIDE_BYTES } from '@movietv/domain/live/rules';
import type { Database } from '../../../infra/database';
import { enqueue, type Job } from '../../../infra/jobs';
import { createOutbound } from '../../../infra/outbound';
import type { Services } from '../../../services';
import { saveSchedule } from './guides';
import { readGuide } from './read-guide';

export async function downloadGuide({ settings }: Services, url: string): Promise<Buffer> {
  return (await createOutbound(settings)(url, { maxBytes: MAX_GUIDE_BYTES, timeoutSec: 60 })).body;
}

export const refreshGuides: Job<unknown, Services> = {
  name: 'refresh-guides',
  cron: '23 * * * *',
  async run({ db }) {
    const links = await db
      .selectFrom('guides')
      .where('linked', '=', true)
      .select('source')
      .distinct()
      .execute();
    for (const link of links) await enqueue(db, refreshGuide, link);
  },
};

/** One download serves every channel that links the address. A failure leaves their programmes as they are. */
export const refreshGuide: Job<{ source: string }, Services> = {
  name: 'refresh-guide',
  async run(services, { source }) {
    const { db, clock } = services;
    const links = await findLinks(db, source);
    if (links.length === 0) return;
    const picks = links.map(({ pick }) => pick);
    const reading = downloadGuide(services, source).then((file) => readGuide(file, picks));

    for (const { channelId, pick } of links) {
      const link = { channelId, source, linked: true };
      try {
        const schedule = (await reading).scheduleOf(pick);
        await db.transaction().execute(async (transaction) => {
          // An editor may have changed or removed the guide during the download.
          const [unchanged] = await findLinks(transaction, source, { channelId, pick });
          if (unchanged) await saveSchedule(transaction, link, schedule, clock.now());
        });
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        await db
          .updateTable('guides')
          .set({ problem: { code: error.code, details: error.details } })
          .where((guide) => guide.and(link))
          .execute();
      }
    }
  },
};

interface Link {
  channelId: string;
  pick: string;
}

function findLinks(db: Database, source: string, only?: Link): Promise<Link[]> {
  return db
    .selectFrom('guides')
    .select(['channelId', 'pick'])
    .where((guide) => guide.and({ source, linked: true, ...only }))
    .forUpdate()
    .execute();
}
