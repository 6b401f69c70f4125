import { z } from 'zod';
import { was } from '../edits';
import { endpoint } from '../endpoint';
import { uploadId, video } from '../media/video';
import { id, listQuery, pageOf } from '../values';
import { adName } from './rules';

const ad = z.object({ id, name: z.string(), enabled: z.boolean(), plays: z.int(), video });
export type Ad = z.input<typeof ad>;

const params = z.object({ id });

export const adsApi = {
  list: endpoint({
    summary: 'The ads with their play counts, newest first',
    method: 'GET',
    path: '/api/editor/ads',
    role: 'editor',
    query: listQuery,
    output: pageOf(ad),
  }),
  create: endpoint({
    summary: 'Make an ad of a finished upload. It runs once it is encoded.',
    method: 'POST',
    path: '/api/editor/ads',
    role: 'editor',
    body: z.object({ name: adName, uploadId }),
    output: z.object({ id }),
    errors: ['not_found', 'upload_incomplete'],
  }),
  update: endpoint({
    summary: 'Rename an ad, or turn it on or off',
    method: 'PATCH',
    path: '/api/editor/ads/:id',
    role: 'editor',
    params,
    body: z.object({ name: adName, enabled: z.boolean() }).partial().extend({ was }),
    errors: ['not_found', 'edit_conflict'],
  }),
  remove: endpoint({
    summary: 'Delete an ad and its video',
    method: 'DELETE',
    path: '/api/editor/ads/:id',
    role: 'editor',
    params,
    errors: ['not_found'],
  }),
};
