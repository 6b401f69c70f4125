import { notFound } from '@movietv/domain/errors';
import type { channelCard } from '@movietv/domain/live/api';
import { imageUrl } from '@movietv/domain/media/image-address';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { z } from 'zod';
import type { Database } from '../../infra/database';

type Card = z.output<typeof channelCard> & { chatRoom: string; isLive: boolean };

/** The channels that viewers see. */
export const listChannelCards = (db: Database, now: Date): Promise<Card[]> =>
  findCards(db, now, { isLive: true });

export const listAllChannelCards = (db: Database, now: Date): Promise<Card[]> => findCards(db, now, {});

export async function findChannelCard(db: Database, now: Date, id: string): Promise<Card> {
  const [card] = await findCards(db, now, { id, isLive: true });
  if (!card) throw notFound();
  return card;
}

/** Oldest first, so that each channel keeps its place. */
async function findCards(db: Database, now: Date, filter: { id?: string; isLive?: true }): Promise<Card[]> {
  const channels = await db
    .selectFrom('channels')
    .select(['id', 'name', 'imageKey', 'chatRoom', 'isLive', 'offAir'])
    .select((channel) =>
      jsonArrayFrom(
        channel
          .selectFrom('programmes')
          .select(['title', 'startsAt', 'endsAt'])
          .whereRef('channelId', '=', 'channels.id')
          .where('endsAt', '>', now)
          .orderBy('endsAt')
          .limit(channel.lit(2)),
      ).as('coming'),
    )
    .where((channel) => channel.and(filter))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

  return channels.map(({ imageKey, coming, ...channel }) => {
    const programmes = coming.map(({ title, startsAt, endsAt }) => ({
      title,
      startsAt: new Date(startsAt),
      endsAt: new Date(endsAt),
    }));
    return {
      ...channel,
      imageUrl: imageUrl(imageKey),
      now: programmes.find(({ startsAt }) => startsAt <= now) ?? null,
      next: programmes.find(({ startsAt }) => startsAt > now) ?? null,
    };
  });
}
