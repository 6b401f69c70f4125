import { z } from 'zod';
import { was } from '../edits';
import { endpoint } from '../endpoint';
import { errorBody } from '../errors';
import { id } from '../values';
import { channelCard } from './api';
import { guide } from './guide-api';
import { channelFields } from './rules';

const params = z.object({ id });

const feedHealth = z.discriminatedUnion('state', [
  z.object({
    state: z.enum(['checking', 'healthy']).describe('Healthy once new video has been seen to arrive'),
    rungs: z.array(z.number()),
  }),
  z.object({ state: z.literal('down'), problem: errorBody }),
]);
export type FeedHealth = z.output<typeof feedHealth>;

const savedFields = z.object({
  name: z.string(),
  streamUrl: z.string(),
  chatRoom: z.string().describe('Empty when it has a room of its own'),
  isLive: z.boolean(),
  imageKey: z.string().nullable(),
});

const editedChannel = z.object({ id, fields: savedFields, guide: guide.nullable() });
export type EditedChannel = z.input<typeof editedChannel>;

export const channelEditorApi = {
  list: endpoint({
    summary: 'Every channel, shown to viewers or not',
    method: 'GET',
    path: '/api/editor/channels',
    role: 'editor',
    output: z.array(channelCard.extend({ isLive: z.boolean() })),
  }),
  create: endpoint({
    summary: 'Create a channel',
    method: 'POST',
    path: '/api/editor/channels',
    role: 'editor',
    body: channelFields,
    output: z.object({ id }),
    errors: ['address_private', 'too_many_channels', 'poster_expired'],
  }),
  get: endpoint({
    summary: 'A channel with its feed and guide',
    method: 'GET',
    path: '/api/editor/channels/:id',
    role: 'editor',
    params,
    output: editedChannel,
    errors: ['not_found'],
  }),
  update: endpoint({
    summary: 'Change a channel',
    method: 'PUT',
    path: '/api/editor/channels/:id',
    role: 'editor',
    params,
    body: channelFields.extend({ was }),
    output: savedFields,
    errors: ['not_found', 'address_private', 'poster_expired', 'edit_conflict'],
  }),
  remove: endpoint({
    summary: 'Delete a channel, with its picture and guide',
    method: 'DELETE',
    path: '/api/editor/channels/:id',
    role: 'editor',
    params,
  }),
  health: endpoint({
    summary: "Whether a channel's feed is sending video, and if not, why",
    method: 'GET',
    path: '/api/editor/channels/:id/health',
    role: 'editor',
    params,
    output: feedHealth,
    errors: ['not_found'],
  }),
};
