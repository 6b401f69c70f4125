import { z } from 'zod';
import { me } from '../auth/api';
import { endpoint } from '../endpoint';
import { id, listQuery, pageOf, timestamp } from '../values';

const deletionStatus = z.enum(['requested', 'done']);

const deletionRequest = z.object({
  id,
  userId: id.nullable(),
  requestedAt: timestamp,
  status: deletionStatus,
  daysLeft: z.int(),
  nickname: z.string().nullable(),
  phoneEnding: z.string().nullable().describe('The last four digits'),
});
export type DeletionRequest = z.input<typeof deletionRequest>;

export const deletionApi = {
  request: endpoint({
    summary: 'Ask for the account to be deleted, which signs it out everywhere and stops renewal',
    method: 'POST',
    path: '/api/me/deletion',
    role: 'viewer',
    errors: ['last_editor'],
  }),
  withdraw: endpoint({
    summary: 'Withdraw the deletion request',
    method: 'DELETE',
    path: '/api/me/deletion',
    role: 'account',
    output: me,
  }),
  list: endpoint({
    summary:
      'Deletion requests, found by nickname or number: waiting ones oldest first, completed ones newest first',
    method: 'GET',
    path: '/api/editor/deletions',
    role: 'editor',
    query: listQuery.extend({ status: deletionStatus.default('requested') }),
    output: pageOf(deletionRequest),
  }),
  complete: endpoint({
    summary: 'Delete the account of a request, for good',
    method: 'POST',
    path: '/api/editor/deletions/:id/complete',
    role: 'editor',
    params: z.object({ id }),
    errors: ['not_found'],
  }),
};
