import { z } from 'zod';
import { me } from '../auth/api';
import { nickname } from '../auth/rules';
import { endpoint } from '../endpoint';
import { IMAGE_ERRORS } from '../media/errors';
import { MAX_IMAGE_BYTES } from '../media/rules';
import { id, timestamp } from '../values';

const device = z.object({ id, name: z.string().nullable(), lastSeenAt: timestamp, current: z.boolean() });
export type Device = z.input<typeof device>;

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
  setPhoto: endpoint({
    summary: 'Set the profile photo',
    method: 'PUT',
    path: '/api/me/photo',
    role: 'viewer',
    file: { maxBytes: MAX_IMAGE_BYTES },
    output: me,
    errors: IMAGE_ERRORS,
  }),
  removePhoto: endpoint({
    summary: 'Go back to the default avatar',
    method: 'DELETE',
    path: '/api/me/photo',
    role: 'viewer',
    output: me,
  }),
  devices: endpoint({
    summary: 'The devices on which the account is signed in',
    method: 'GET',
    path: '/api/me/devices',
    role: 'viewer',
    output: z.array(device),
  }),
  signOutDevice: endpoint({
    summary: 'Sign one device out',
    method: 'DELETE',
    path: '/api/me/devices/:id',
    role: 'viewer',
    params: z.object({ id }),
    errors: ['not_found'],
  }),
  waitingWork: endpoint({
    summary: 'How much waits for an editor',
    method: 'GET',
    path: '/api/editor/waiting',
    role: 'editor',
    output: z.object({ deletions: z.int(), moderation: z.int() }),
  }),
};
