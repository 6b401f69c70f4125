import { z } from 'zod';
import { errorBody } from '../errors';

export const feedHealth = z.discriminatedUnion('state', [
  z.object({
    state: z.enum(['checking', 'healthy']).describe('Healthy once new video has been seen to arrive'),
    rungs: z.array(z.number()),
  }),
  z.object({ state: z.literal('down'), problem: errorBody }),
]);
export type FeedHealth = z.output<typeof feedHealth>;
