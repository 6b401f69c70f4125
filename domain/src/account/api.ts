import { z } from 'zod';
import { me } from '../auth/api';
import { nickname } from '../auth/rules';
import { endpoint } from '../endpoint';

export const accountApi = {
  service: endpoint({
    summary: 'What the app needs to know about this service before anyone signs in',
    method: 'GET',
    path: '/api/service',
    role: 'anyone',
    output: z.object({
      countries: z.array(z.string()),
      helpLine: z.string().nullable(),
      sentryDsn: z.string().nullable(),
    }),
  }),
  setNickname: endpoint({
    summary: 'Set the nickname',
    method: 'PUT',
    path: '/api/me/nickname',
    role: 'viewer',
    body: z.object({ nickname }),
    output: me,
  }),
  waitingWork: endpoint({
    summary: 'How much waits for an editor',
    method: 'GET',
    path: '/api/editor/waiting',
    role: 'editor',
    output: z.object({ deletions: z.int(), moderation: z.int() }),
  }),
};
