import { z } from 'zod';
import { access } from '../billing/access';
import { titleKind } from '../catalog/kinds';
import { endpoint } from '../endpoint';
import { episodeCard } from '../library/progress';
import { titleCard } from '../library/title-card';
import { channelCard } from '../live/api';
import { cursor, id, pageOf } from '../values';

/** Enough to present a title with its main action. */
const titleSummary = titleCard.extend({
  synopsis: z.string(),
  access,
  fullPrice: z.int().nullable().describe('What a new release costs without a membership'),
  hasTrailer: z.boolean(),
  upNext: episodeCard.nullable().describe('The episode that Play opens'),
});
export type TitleSummary = z.output<typeof titleSummary>;

const titleDetail = titleSummary.extend({
  episodes: z.array(episodeCard),
  stillUrls: z.array(z.string()),
  artists: z.array(z.object({ name: z.string(), scenes: z.int() })),
  similar: z.array(titleCard),
});
export type TitleDetail = z.output<typeof titleDetail>;

const continueCard = titleCard.extend({ access, upNext: episodeCard });
export type ContinueCard = z.output<typeof continueCard>;

export const titleOrder = z.enum(['newest', 'rating', 'name']);
export type TitleOrder = z.output<typeof titleOrder>;

export const browseApi = {
  home: endpoint({
    summary: 'Everything on Home',
    method: 'GET',
    path: '/api/home',
    role: 'viewer',
    output: z.object({
      featured: titleSummary.nullable(),
      continueWatching: z.array(continueCard),
      channels: z.array(channelCard),
      rows: z.array(z.object({ kind: titleKind, titles: z.array(titleCard) })).describe('None is empty'),
    }),
  }),
  titles: endpoint({
    summary: 'Every title of a kind',
    method: 'GET',
    path: '/api/titles',
    role: 'viewer',
    query: z.object({
      kind: titleKind,
      order: titleOrder.default('newest'),
      only: z.literal('pass').optional().describe('Leaves out the films that are sold one by one'),
      cursor,
    }),
    output: pageOf(titleCard),
  }),
  title: endpoint({
    summary: 'Everything on Title detail',
    method: 'GET',
    path: '/api/titles/:titleId',
    role: 'viewer',
    params: z.object({ titleId: id }),
    output: titleDetail,
    errors: ['not_found'],
  }),
};
