import type { ChatMessage } from '@movietv/domain/chat/api';
import type { ReportedMessage } from '@movietv/domain/chat/moderation-api';
import type { ListQuery, Page } from '@movietv/domain/values';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../../infra/database';
import { looselyHolds } from '../../../infra/loose-match';
import { byTime, mapPage, readPage } from '../../../infra/paging';
import { messageJson, shownMessages } from '../history';
import { findSubject } from '../room-access';

const CONTEXT_MESSAGES = 3;

/** SQL: how many messages wait for a verdict. */
export const queueLength = sql<number>`(select count(distinct message_id) from reports where status = 'open')`;

function neighbours(side: '<' | '>'): RawBuilder<ChatMessage[]> {
  const onThatSide = sql<boolean>`id ${sql.raw(side)} reported.id`;
  const nearestFirst = shownMessages(sql.ref('reported.room'), side === '<' ? 'desc' : 'asc', onThatSide);
  return sql`(
    select coalesce(json_agg(${messageJson} order by id), '[]')
    from (select * from ${nearestFirst} limit ${CONTEXT_MESSAGES}) as nearest)`;
}

const reasons = sql<ReportedMessage['reasons']>`(
  select json_agg(tally order by count desc, reason) from (
    select reason, count(*) from reports where message_id = reported.id and status = 'open' group by reason
  ) as tally)`;

/** In the order of their first reports, so that a new report never moves what an editor is about to tap. */
export async function loadQueue(db: Database, { q, cursor }: ListQuery): Promise<Page<ReportedMessage>> {
  const waiting = db
    .selectFrom('reports')
    .where('status', '=', 'open')
    .groupBy('messageId')
    .select((eb) => ['messageId', eb.fn.min('createdAt').as('since')]);
  const queue = db
    .selectFrom(waiting.as('waiting'))
    .innerJoin('chatMessages as reported', 'reported.id', 'messageId')
    .where((eb) => eb.or([looselyHolds(eb.ref('text'), q), looselyHolds(eb.ref('nickname'), q)]))
    .select(['room', messageJson.as('message'), reasons.as('reasons')])
    .select([neighbours('<').as('before'), neighbours('>').as('after')]);
  const page = await readPage(queue, byTime('asc', 'since', 'id', z.int()), cursor);

  const names = new Map<string, string | undefined>();
  for (const room of new Set(page.items.map((item) => item.room))) {
    names.set(room, (await findSubject(db, room))?.name);
  }
  return mapPage(page, (item) => ({ ...item, roomName: names.get(item.room) ?? null }));
}
