import type { ChatMessage } from '@movietv/domain/chat/api';
import { HISTORY_LENGTH } from '@movietv/domain/chat/rules';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../infra/database';

/** SQL: the nearest row of `chat_messages`, as clients get it. */
export const messageJson = sql<ChatMessage>`json_build_object(
  'id', id::text, 'userId', user_id, 'nickname', nickname, 'text', text,
  'sentAt', to_char(sent_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))`;

/**
 * SQL: the shown messages of a room, in order. Told `room = …`, PostgreSQL would walk the primary key instead of the
 * room's index, through all that was said in other rooms.
 */
export const shownMessages = (
  room: Expression<string>,
  direction: 'asc' | 'desc',
  that = sql<boolean>`true`,
): RawBuilder<unknown> => sql`
  chat_messages where room = any(array[${room}]) and not hidden and ${that}
  order by room ${sql.raw(direction)}, id ${sql.raw(direction)}`;

export async function loadHistory(db: Database, room: string): Promise<ChatMessage[]> {
  const { rows } = await sql<{ message: ChatMessage }>`
    select ${messageJson} as message from ${shownMessages(sql.val(room), 'desc')} limit ${sql.lit(HISTORY_LENGTH)}
  `.execute(db);
  return rows.map((row) => row.message).reverse();
}
