import { HISTORY_LENGTH } from '@movietv/domain/chat/rules';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { Job } from '../../infra/jobs';
import { shownMessages } from './history';

const KEPT_DAYS = 30;

export const pruneChat: Job = {
  name: 'prune-chat',
  // 04:40 in Seoul.
  cron: '40 19 * * *',
  async run({ db, clock }) {
    const now = clock.now();
    const cutoff = subDays(now, KEPT_DAYS);
    await sql`
      with histories as materialized (
        select room, (
          select id from ${shownMessages(sql.ref('rooms.room'), 'desc')} offset ${HISTORY_LENGTH - 1} limit 1
        ) as first_id
        from (select distinct room from chat_messages where sent_at < ${cutoff}) as rooms
      )
      delete from chat_messages as message using histories
      where message.room = histories.room and message.id < first_id and sent_at < ${cutoff}
        and not exists (select from reports where message_id = message.id and status = 'open')
    `.execute(db);
    await db.deleteFrom('chatMutes').where('until', '<', now).execute();
    await db.deleteFrom('chatAudiences').where('countedAt', '<', subDays(now, 1)).execute();
  },
};
