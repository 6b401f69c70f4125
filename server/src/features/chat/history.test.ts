import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../../../test/support/api-test';
import { loadHistory } from './history';
import { loadQueue } from './moderation/queue';

const rowsRead = sql`
  select seq_tup_read + idx_tup_fetch as count from pg_stat_xact_user_tables where relname = 'chat_messages'`;

test('reading a room that has gone quiet does not go through all that was said elsewhere since', async ({
  server,
}) => {
  await server.signIn();
  await sql`
    insert into chat_messages (room, user_id, nickname, text, sent_at)
    select case when n <= 2500 then 'final' when n % 2 = 0 then 'drama' else 'news' end, id, nickname, 'Goal', now()
      from users, generate_series(1, 10000) n order by n;
    insert into reports (message_id, reporter_id, reason, created_at) select 2500, id, 'spam', now() from users;
    analyze chat_messages, reports
  `.execute(server.db);
  const costOf = (work) =>
    server.db.transaction().execute(async (db) => {
      const [before] = (await rowsRead.execute(db)).rows;
      await work(db);
      return (await rowsRead.execute(db)).rows[0].count - before.count;
    });

  expect(await costOf((db) => loadHistory(db, 'final'))).toBeLessThan(200);
  expect(await costOf((db) => loadQueue(db, { q: '' }))).toBeLessThan(200);
});
