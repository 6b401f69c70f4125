import { randomUUID } from 'node:crypto';
import { mergeEdit, type Was } from '@movietv/domain/edits';
import { ApiError, notFound } from '@movietv/domain/errors';
import { MAX_CHANNELS, ownRoom, type ChannelFields } from '@movietv/domain/live/rules';
import type { Core } from '../../infra/core';
import { takeTurn, type Database } from '../../infra/database';
import { swapPoster } from '../catalog/titles/posters';
import { releaseImages } from '../media/images';

export async function findChannel(db: Database, id: string): Promise<ChannelFields> {
  const fields = await db
    .selectFrom('channels')
    .select(['name', 'streamUrl', 'chatRoom', 'isLive', 'imageKey'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return { ...fields, chatRoom: fields.chatRoom === ownRoom(id) ? '' : fields.chatRoom };
}

export function createChannel(
  { db, clock }: Core,
  fields: ChannelFields,
  id: string = randomUUID(),
): Promise<{ id: string }> {
  return db.transaction().execute(async (transaction) => {
    await takeTurn(transaction, 'channels');
    const others = await transaction.selectFrom('channels').select('id').execute();
    if (others.length >= MAX_CHANNELS) throw new ApiError('too_many_channels', { limit: MAX_CHANNELS });
    await swapPoster(transaction, null, fields.imageKey);
    const row = { ...fields, id, chatRoom: fields.chatRoom || ownRoom(id), createdAt: clock.now() };
    await transaction.insertInto('channels').values(row).execute();
    return { id };
  });
}

export function updateChannel(
  db: Database,
  id: string,
  edit: ChannelFields & { was: Was },
): Promise<ChannelFields> {
  return db.transaction().execute(async (transaction) => {
    await takeTurn(transaction, 'channels');
    const present = await findChannel(transaction, id);
    const fields = mergeEdit(present, edit);
    await swapPoster(transaction, present.imageKey, fields.imageKey);
    await transaction
      .updateTable('channels')
      .set({ ...fields, chatRoom: fields.chatRoom || ownRoom(id) })
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    return fields;
  });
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
