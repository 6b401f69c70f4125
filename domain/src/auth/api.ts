import { z } from 'zod';
import { characters } from '../characters';
import { endpoint } from '../endpoint';
import { id, timestamp } from '../values';
import { signInCode } from './rules';

export const me = z.object({
  id,
  phone: z.string(),
  nickname: z.string().nullable().describe('Null until the profile has been set up'),
  photoUrl: z.string().nullable(),
  membershipNo: z.string().nullable(),
  role: z.enum(['viewer', 'editor']),
  createdAt: timestamp,
  deletionRequestedAt: timestamp.nullable(),
});
export type Me = z.input<typeof me>;

const phone = z.string().max(100).describe('A mobile number, in any common spelling');

export const authApi = {
  sendCode: endpoint({
    summary: 'Text a sign-in code to a mobile number',
    method: 'POST',
    path: '/auth/code',
    role: 'anyone',
    body: z.object({ phone, language: z.enum(['ko', 'en']).default('ko') }),
    output: z.object({ resendAfterSec: z.int() }),
    errors: [
      'phone_invalid',
      'country_not_served',
      'resend_too_soon',
      'sign_in_locked',
      'too_many_codes',
      'sms_failed',
    ],
  }),
  verifyCode: endpoint({
    summary: 'Exchange a code for a session token, creating the account on its first sign-in',
    method: 'POST',
    path: '/auth/verify',
    role: 'anyone',
    body: z.object({ phone, code: signInCode, device: characters(0, 100).optional() }),
    output: z.object({ token: z.string(), user: me }),
    errors: ['phone_invalid', 'country_not_served', 'code_incorrect', 'code_expired', 'sign_in_locked'],
  }),
  me: endpoint({
    summary: 'The signed-in account',
    method: 'GET',
    path: '/api/me',
    role: 'account',
    output: me,
  }),
  signOut: endpoint({
    summary: 'End this sign-in',
    method: 'DELETE',
    path: '/api/session',
    role: 'account',
  }),
  signOutLate: endpoint({
    summary: 'End a sign-in whose device forgot its token while offline',
    method: 'POST',
    path: '/auth/sign-out',
    role: 'anyone',
    body: z.object({
      tokenHash: z
        .string()
        .regex(/^[0-9a-f]{64}$/)
        .describe('The SHA-256 of the token, in hex'),
    }),
  }),
};
