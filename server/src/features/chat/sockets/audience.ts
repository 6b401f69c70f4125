import { randomUUID } from 'node:crypto';
import { subSeconds } from 'date-fns/subSeconds';
import { sql } from 'kysely';
import type { Core } from '../../../infra/core';
import type { Room } from './room';

export const RECOUNT_SEC = 2;

/** A process that has not counted for this long has stopped. */
const STALE_SEC = 3 * RECOUNT_SEC;

/** Each call adds this process's viewers to those of the others, and tells the rooms whose total changed. */
export function viewerCounter({ db, clock }: Core, rooms: Map<string, Room>): () => Promise<void> {
  const processId = randomUUID();
  let hadRooms = false;

  return async () => {
    if (rooms.size === 0 && !hadRooms) return;
    hadRooms = rooms.size > 0;
    const own = Object.fromEntries(Array.from(rooms, ([name, room]) => [name, room.countAccounts()]));
    const count = { processId, viewers: JSON.stringify(own), countedAt: clock.now() };
    await db
      .insertInto('chatAudiences')
      .values(count)
      .onConflict((conflict) => conflict.column('processId').doUpdateSet(count))
      .execute();

    const totals = await sql<{ name: string; viewers: number }>`
      select key as name, sum(value::int) as viewers from chat_audiences, jsonb_each_text(viewers)
      where counted_at > ${subSeconds(count.countedAt, STALE_SEC)} group by key
    `.execute(db);
    for (const { name, viewers } of totals.rows) {
      const room = rooms.get(name);
      if (room?.viewers !== viewers) room?.announceViewers(viewers);
    }
  };
}
