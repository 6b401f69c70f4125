import { requireUnchanged, type Was } from '@movietv/domain/edits';
import { ApiError } from '@movietv/domain/errors';
import type { guide, GuideChannel } from '@movietv/domain/live/guide-api';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Core } from '../../../infra/core';
import { takeTurn, type Database } from '../../../infra/database';
import { readGuide, type Schedule } from './read-guide';

const COMING_SHOWN = 6;

export interface GuideOrigin {
  channelId: string;
  source: string;
  linked: boolean;
}

export async function findGuide(
  { db, clock }: Core,
  channelId: string,
): Promise<z.output<typeof guide> | null> {
  const [found, coming] = await Promise.all([
    db.selectFrom('guides').selectAll().where('channelId', '=', channelId).executeTakeFirst(),
    db
      .selectFrom('programmes')
      .selectAll()
      .where('channelId', '=', channelId)
      .where('endsAt', '>', clock.now())
      .orderBy('endsAt')
      .limit(COMING_SHOWN)
      .execute(),
  ]);
  return found ? { ...found, coming } : null;
}

/** Saves the guide, unless it has several channels and none was picked. */
export async function importGuide(
  { db, clock }: Core,
  origin: GuideOrigin,
  file: Buffer,
  { pick, was }: { pick?: string; was?: Was } = {},
): Promise<{ choices: GuideChannel[] }> {
  const read = await readGuide(file, pick === undefined ? [] : [pick]);
  if (pick === undefined && read.channels.length > 1) return { choices: read.channels };
  const schedule = read.scheduleOf(pick ?? read.channels[0]?.id ?? '');
  await db.transaction().execute(async (transaction) => {
    await takeTurn(transaction, `guide of ${origin.channelId}`);
    const other = await transaction
      .selectFrom('guides')
      .select('source')
      .where('channelId', '=', origin.channelId)
      .where('source', '!=', origin.source)
      .executeTakeFirst();
    if (other && was) requireUnchanged(other, was);
    await saveSchedule(transaction, origin, schedule, clock.now());
  });
  return { choices: [] };
}

/** Next week's file leaves this week's programmes alone, as long as it is of the same channel. */
export async function saveSchedule(
  transaction: Database,
  { channelId, source, linked }: GuideOrigin,
  { channel, programmes, assumedUtc }: Schedule,
  now: Date,
): Promise<void> {
  const coming = programmes.filter(({ endsAt }) => endsAt > now);
  const [first, last] = [programmes[0], coming.at(-1)];
  if (!first || !last) throw new ApiError('guide_outdated');

  const { id: pick, names } = channel;
  const read = { pick, pickName: names[0] ?? pick, assumedUtc, endsAt: last.endsAt };
  const row = { channelId, source, linked, ...read, loadedAt: now, problem: null };
  await transaction
    .deleteFrom('guides')
    .where('channelId', '=', channelId)
    .where('pick', '!=', pick)
    .execute();
  await transaction
    .insertInto('guides')
    .values(row)
    .onConflict((conflict) => conflict.column('channelId').doUpdateSet(row))
    .execute();
  await transaction
    .deleteFrom('programmes')
    .where('channelId', '=', channelId)
    .where((old) => old.not(old.between('endsAt', now, first.startsAt)))
    .execute();
  // One parameter for them all: a statement takes no more than 65,535.
  await sql`
    insert into programmes (channel_id, starts_at, ends_at, title)
    select ${channelId}, * from jsonb_to_recordset(${JSON.stringify(coming)})
      as listed ("startsAt" timestamptz, "endsAt" timestamptz, title jsonb)
  `.execute(transaction);
}
