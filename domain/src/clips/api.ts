import { z } from 'zod';
import { access } from '../billing/access';
import { titleKind } from '../catalog/kinds';
import { endpoint } from '../endpoint';
import { cursor, id, pageOf, timestamp } from '../values';
import { clipName } from './rules';

const clip = z.object({
  id,
  name: z.string(),
  startSec: z.int(),
  endSec: z.int(),
  createdAt: timestamp,
  frameUrl: z.string().nullable(),
  episodeId: id,
  episodeNumber: z.int(),
  titleId: id,
  titleName: z.string(),
  kind: titleKind,
  episodeCount: z.int(),
  access: access.describe('Whether the clip plays, and if not, why'),
});
export type Clip = z.input<typeof clip>;

const params = z.object({ id });

export const clipsApi = {
  list: endpoint({
    summary: "The viewer's clips, newest first",
    method: 'GET',
    path: '/api/clips',
    role: 'viewer',
    query: z.object({ cursor }),
    output: pageOf(clip).extend({ total: z.int() }),
  }),
  create: endpoint({
    summary: 'Keep a part of an episode as a clip',
    method: 'POST',
    path: '/api/clips',
    role: 'viewer',
    body: z.object({ episodeId: id, name: clipName, startSec: z.int(), endSec: z.int() }),
    output: z.object({ id }),
    errors: [
      'not_found',
      'pass_required',
      'purchase_required',
      'clip_too_short',
      'clip_too_long',
      'clip_outside_video',
      'too_many_clips',
    ],
  }),
  rename: endpoint({
    summary: 'Rename a clip',
    method: 'PATCH',
    path: '/api/clips/:id',
    role: 'viewer',
    params,
    body: z.object({ name: clipName }),
    errors: ['not_found'],
  }),
  remove: endpoint({
    summary: 'Delete a clip',
    method: 'DELETE',
    path: '/api/clips/:id',
    role: 'viewer',
    params,
    errors: ['not_found'],
  }),
};
