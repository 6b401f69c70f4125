import { randomUUID } from 'node:crypto';
import { notFound } from '@movietv/domain/errors';
import { ownRoom, type ChannelFields } from '@movietv/domain/live/rules';
import type { Selectable } from 'kysely';
import type { Core } from '../../infra/core';
import type { Database, Tables } from '../../infra/database';
import { attachImage, releaseImages } from '../media/images';

export const findChannel = (db: Database, id: string): Promise<Selectable<Tables['channels']>> =>
  db.selectFrom('channels').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);

export async function createChannel(
  { db, clock }: Core,
  fields: ChannelFields,
  id: string = randomUUID(),
): Promise<{ id: string }> {
  const row = { ...fields, id, chatRoom: fields.chatRoom || ownRoom(id), createdAt: clock.now() };
  await db.insertInto('channels').values(row).execute();
  return { id };
}

export async function updateChannel(db: Database, id: string, fields: ChannelFields): Promise<void> {
  await db
    .updateTable('channels')
    .set({ ...fields, chatRoom: fields.chatRoom || ownRoom(id) })
    .where('id', '=', id)
    .execute();
}

export function deleteChannel(db: Database, id: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const deleted = await transaction
      .deleteFrom('channels')
      .where('id', '=', id)
      .returning('imageKey')
      .executeTakeFirst();
    if (deleted) await releaseImages(transaction, [deleted.imageKey]);
  });
}

export function setChannelPicture(core: Core, id: string, bytes: Buffer): Promise<void> {
  return attachImage(core, bytes, async (transaction, imageKey) => {
    const before = await transaction
      .selectFrom('channels')
      .select('imageKey')
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    await transaction.updateTable('channels').set({ imageKey }).where('id', '=', id).execute();
    await releaseImages(transaction, [before.imageKey]);
  });
}
