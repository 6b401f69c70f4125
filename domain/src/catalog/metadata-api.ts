import { z } from 'zod';
import { characters } from '../characters';
import { endpoint } from '../endpoint';
import { titleKind } from './kinds';
import { NAME_LENGTH } from './limits';

const metadataMatch = z.object({
  externalId: z.string(),
  name: z.string(),
  kind: titleKind.extract(['movie', 'series']).nullable(),
  year: z.int().nullable(),
  synopsis: z.string().nullable(),
  rating: z.number().nullable(),
  hasPoster: z.boolean(),
});
export type MetadataMatch = z.output<typeof metadataMatch>;

export const metadataApi = {
  lookUp: endpoint({
    summary: 'Find title records by name or id, the closest first',
    method: 'GET',
    path: '/api/editor/metadata',
    role: 'editor',
    query: z.object({ q: characters(0, NAME_LENGTH) }),
    output: z.array(metadataMatch),
  }),
  draftPoster: endpoint({
    summary: "Fetch a record's poster, as a draft for a title",
    method: 'POST',
    path: '/api/editor/metadata/:externalId/poster',
    role: 'editor',
    params: z.object({ externalId: z.string() }),
    output: z.object({ posterKey: z.string() }),
    errors: ['not_found', 'poster_unavailable'],
  }),
};
