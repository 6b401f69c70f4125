import { randomUUID } from 'node:crypto';
import { notFound } from '@movietv/domain/errors';
import { ownRoom, type ChannelFields } from '@movietv/domain/live/rules';
import type { Selectable } from 'kysely';
import type { Core } from '../../infra/core';
import type { Database, Tables } from '../../infra/database';
import { enqueue } from '../../infra/jobs';
import { removeFiles } from '../../infra/storage/remove-files';
import { storeImage } from '../media/images';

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
    const deletion = transaction.deleteFrom('channels').where('id', '=', id).returning('imageKey');
    await dropPicture(transaction, (await deletion.executeTakeFirst())?.imageKey);
  });
}

export async function setChannelPicture(core: Core, id: string, bytes: Buffer): Promise<void> {
  const imageKey = await storeImage(core, bytes);
  const before = await core.db.transaction().execute(async (transaction) => {
    const channel = transaction.selectFrom('channels').select('imageKey').where('id', '=', id).forUpdate();
    const found = await channel.executeTakeFirst();
    await transaction.updateTable('channels').set({ imageKey }).where('id', '=', id).execute();
    await dropPicture(transaction, found ? found.imageKey : imageKey);
    return found;
  });
  if (!before) throw notFound();
}

async function dropPicture(transaction: Database, key: string | null | undefined): Promise<void> {
  if (key) await enqueue(transaction, removeFiles, { keys: [key] });
}
