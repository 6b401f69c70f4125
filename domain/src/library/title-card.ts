import { z } from 'zod';
import { titleKind } from '../catalog/kinds';
import { id } from '../values';

/** A title as every row, grid and list shows it to one viewer. */
export const titleCard = z.object({
  id,
  kind: titleKind,
  name: z.string(),
  year: z.int(),
  rating: z.number().nullable(),
  episodeCount: z.int(),
  posterUrl: z.string().nullable(),
  stillUrl: z.string().nullable().describe('A wide picture: the first still, or else a frame of the video'),
  hasStills: z.boolean(),
  price: z.int().nullable().describe('What a new release costs this viewer, in won. Null in the pass.'),
  owned: z.boolean(),
  liked: z.boolean(),
});
export type TitleCard = z.output<typeof titleCard>;
