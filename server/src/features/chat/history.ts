import type { ChatMessage } from '@movietv/domain/chat/api';
import { HISTORY_LENGTH } from '@movietv/domain/chat/rules';
import { sql } from 'kysely';
import type { Database } from '../../infra/database';

/** SQL: the nearest row of `chat_messages`, as clients get it. */
export const messageJson = sql<ChatMessage>`json_build_object(
  'id', id::text, 'userId', user_id, 'nickname', nickname, 'text', text,
  'sentAt', to_char(sent_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))`;

export async function loadHistory(db: Database, room: string): Promise<ChatMessage[]> {
  const rows = await db
    .selectFrom('chatMessages')
    .where('room', '=', room)
    .where('hidden', '=', false)
    .orderBy('id', 'desc')
    .limit(HISTORY_LENGTH)
    .select(messageJson.as('message'))
    .execute();
  return rows.map((row) => row.message).reverse();
}
