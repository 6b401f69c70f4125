import type { channelCard } from '@movietv/domain/live/api';
import { imageUrl } from '@movietv/domain/media/image-address';
import type { Selectable } from 'kysely';
import type { z } from 'zod';
import type { Database, Tables } from '../../infra/database';

type Card = z.output<typeof channelCard>;
type Channel = Pick<Selectable<Tables['channels']>, 'id' | 'name' | 'imageKey'>;

/** The channels that viewers see, oldest first, so that each keeps its place. */
export async function listChannelCards(db: Database, now: Date): Promise<Card[]> {
  const channels = await db
    .selectFrom('channels')
    .select(['id', 'name', 'imageKey'])
    .where('isLive', '=', true)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return channels.map(await cardMaker(db, now));
}

/** Reads what is on now and next, on one channel or all, and returns what adds that to a channel's row. */
export async function cardMaker(
  db: Database,
  now: Date,
  channelId?: string,
): Promise<<Row extends Channel>(channel: Row) => Row & Card> {
  const coming = await db
    .selectFrom('channels')
    .crossJoinLateral((channel) =>
      channel
        .selectFrom('programmes')
        .selectAll('programmes')
        .whereRef('channelId', '=', 'channels.id')
        .where('endsAt', '>', now)
        .orderBy('endsAt')
        .limit(2)
        .as('coming'),
    )
    .selectAll('coming')
    .where((channel) => channel.and({ 'channels.id': channelId }))
    .orderBy('endsAt')
    .execute();

  return (channel) => {
    const own = coming.filter((programme) => programme.channelId === channel.id);
    return {
      ...channel,
      imageUrl: imageUrl(channel.imageKey),
      now: own.find(({ startsAt }) => startsAt <= now) ?? null,
      next: own.find(({ startsAt }) => startsAt > now) ?? null,
    };
  };
}
