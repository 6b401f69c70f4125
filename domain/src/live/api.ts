import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, timestamp } from '../values';

export const programme = z.object({
  title: z.object({ ko: z.string(), en: z.string() }).describe('The same twice in a guide of one language'),
  startsAt: timestamp,
  endsAt: timestamp,
});
export type Programme = z.input<typeof programme>;

/** All that a viewer learns of a channel. Its feed's address would open it without a pass. */
export const channelCard = z.object({
  id,
  name: z.string(),
  imageUrl: z.string().nullable(),
  offAir: z.boolean().describe('As of the last check, which is made every minute'),
  now: programme.nullable(),
  next: programme.nullable(),
});
export type ChannelCard = z.input<typeof channelCard>;

export const liveApi = {
  channels: endpoint({
    summary: 'The live channels, with what is on now and next',
    method: 'GET',
    path: '/api/channels',
    role: 'viewer',
    output: z.array(channelCard),
  }),
  channel: endpoint({
    summary: 'One live channel',
    method: 'GET',
    path: '/api/channels/:id',
    role: 'viewer',
    params: z.object({ id }),
    output: channelCard.extend({ chatRoom: z.string() }),
    errors: ['not_found'],
  }),
};
