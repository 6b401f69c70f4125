import { z } from 'zod';
import { titleKind } from '../catalog/kinds';
import { characters } from '../characters';
import { endpoint } from '../endpoint';
import { titleCard } from '../library/title-card';
import { channelCard } from '../live/api';
import { cursor, id, pageOf } from '../values';

export const MAX_QUERY_LENGTH = 100;

const searchKind = z.enum([...titleKind.options, 'live']);
export type SearchKind = z.output<typeof searchKind>;

const searchResult = z.object({
  id,
  title: titleCard.optional(),
  channel: channelCard.optional(),
  artist: z.string().optional().describe('The artist by whose name the title was found'),
  match: z
    .tuple([z.int(), z.int()])
    .describe("The part of that name, or else of the result's own, that matched"),
});
export type SearchResult = z.input<typeof searchResult>;

export const searchApi = {
  search: endpoint({
    summary: 'Find titles, artists and channels',
    method: 'GET',
    path: '/api/search',
    role: 'viewer',
    query: z.object({ q: characters(0, MAX_QUERY_LENGTH), kind: searchKind.optional(), cursor }),
    output: pageOf(searchResult),
  }),
};
