import { z } from 'zod';
import { characters } from '../characters';
import { endpoint } from '../endpoint';
import { errorBody } from '../errors';
import { id, timestamp } from '../values';
import { programme } from './api';
import { ADDRESS_ERRORS, GUIDE_ERRORS } from './errors';
import { MAX_GUIDE_BYTES, webAddress } from './rules';

const params = z.object({ id });
const pick = z.string().max(1000).optional().describe('The id of one of the `choices` of an earlier answer');
const replaces = z.string().optional().describe('The `source` of the guide that the editor saw, if any');

const guideChannel = z.object({ id: z.string(), names: z.array(z.string()) });
export type GuideChannel = z.output<typeof guideChannel>;

const outcome = z.object({
  choices: z
    .array(guideChannel)
    .describe(
      'Empty once the guide is saved. Otherwise it has several channels: send it again with a `pick`',
    ),
});

export const guideLink = z.object({ url: webAddress });

export const guide = z.object({
  source: z.string().describe("Its address, or the uploaded file's name"),
  linked: z.boolean(),
  pickName: z.string().describe("The channel's name in the guide"),
  assumedUtc: z.boolean().describe('Some of its times had no offset'),
  loadedAt: timestamp,
  endsAt: timestamp,
  problem: errorBody.nullable().describe('Why the last refresh failed'),
  coming: z.array(programme).describe('The next few programmes'),
});
export type Guide = z.input<typeof guide>;

export const guideApi = {
  upload: endpoint({
    summary: "Take a channel's guide from an XMLTV file, plain or gzipped",
    method: 'PUT',
    path: '/api/editor/channels/:id/guide/file',
    role: 'editor',
    params,
    query: z.object({ fileName: characters(1, 255), pick, replaces }),
    file: { maxBytes: MAX_GUIDE_BYTES },
    output: outcome,
    errors: ['not_found', 'edit_conflict', 'too_large', ...GUIDE_ERRORS],
  }),
  link: endpoint({
    summary: "Take a channel's guide from an XMLTV address, now and every hour",
    method: 'PUT',
    path: '/api/editor/channels/:id/guide/link',
    role: 'editor',
    params,
    body: guideLink.extend({ pick, replaces }),
    output: outcome,
    errors: ['not_found', 'edit_conflict', ...ADDRESS_ERRORS, ...GUIDE_ERRORS],
  }),
  remove: endpoint({
    summary: "Remove a channel's guide",
    method: 'DELETE',
    path: '/api/editor/channels/:id/guide',
    role: 'editor',
    params,
  }),
};
