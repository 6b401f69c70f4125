import { z } from 'zod';
import { characters } from '../characters';
import { was } from '../edits';
import { endpoint } from '../endpoint';
import { id } from '../values';
import { ARTIST_NAME_LENGTH } from './limits';
import { span } from './spans';

const params = z.object({ id });

export const momentFields = span.safeExtend({ artistName: characters(1, ARTIST_NAME_LENGTH) });
export type MomentFields = z.output<typeof momentFields>;

export const moment = z.object({ id, artistName: z.string(), startSec: z.int(), endSec: z.int() });
export type Moment = z.output<typeof moment>;

export const momentsApi = {
  add: endpoint({
    summary: 'Mark an artist moment on an episode',
    method: 'POST',
    path: '/api/editor/episodes/:id/moments',
    role: 'editor',
    params,
    body: momentFields,
    output: moment,
    errors: ['not_found', 'range_past_end'],
  }),
  update: endpoint({
    summary: 'Change an artist moment',
    method: 'PUT',
    path: '/api/editor/moments/:id',
    role: 'editor',
    params,
    body: momentFields.safeExtend({ was }),
    output: moment,
    errors: ['not_found', 'range_past_end', 'edit_conflict'],
  }),
  remove: endpoint({
    summary: 'Delete an artist moment',
    method: 'DELETE',
    path: '/api/editor/moments/:id',
    role: 'editor',
    params,
  }),
  artists: endpoint({
    summary: "Complete an artist's name: those of this title first, and others once something is typed",
    method: 'GET',
    path: '/api/editor/titles/:id/artists',
    role: 'editor',
    params,
    query: z.object({ q: characters(0, ARTIST_NAME_LENGTH).default('') }),
    output: z.array(z.string()),
  }),
};
