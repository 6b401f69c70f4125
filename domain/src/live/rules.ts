import { z } from 'zod';
import { characters, cleanText } from '../characters';

const MAX_ADDRESS_LENGTH = 4000;

export const MAX_CHANNELS = 500;
export const MAX_GUIDE_BYTES = 200 * 1024 ** 2;
export const MAX_GUIDE_CHANNELS = 20_000;
/** Of the one channel that is taken from a guide. */
export const MAX_GUIDE_PROGRAMMES = 20_000;

/** An http or https address, as it is pasted. */
export const webAddress = z
  .string()
  .overwrite((typed) => cleanText(typed).replace(/\p{Cf}/gu, ''))
  .min(1)
  .max(MAX_ADDRESS_LENGTH)
  .refine((address) => /^https?:\/\//i.test(address) && z.url().safeParse(address).success, {
    params: { code: 'address_invalid' },
  });

/** Rooms that the service names have a colon, as an episode's does, so a name that is typed has none. */
const sharedRoom = characters(0, 40)
  .max(200)
  .refine((name) => !name.includes(':'), { params: { code: 'room_name_reserved' } });

export const ownRoom = (channelId: string): string => `channel:${channelId}`;

export const channelFields = z.object({
  name: characters(1, 60),
  streamUrl: webAddress,
  chatRoom: sharedRoom.default('').describe('Channels that name the same room share it. Empty for its own'),
  isLive: z.boolean().describe('Whether viewers see it'),
  imageKey: z.string().max(200).nullable().default(null).describe('Its present picture, or a new draft'),
});
export type ChannelFields = z.output<typeof channelFields>;
