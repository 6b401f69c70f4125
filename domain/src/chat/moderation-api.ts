import { z } from 'zod';
import { characters } from '../characters';
import { was } from '../edits';
import { endpoint } from '../endpoint';
import { id, listQuery, pageOf, timestamp } from '../values';
import { chatMessage, messageId, reportReason } from './api';
import { TIME_OUTS_SEC } from './rules';

const reportedMessage = z.object({
  message: chatMessage,
  roomName: z.string().nullable().describe('The channel or the title, or null once it has been deleted'),
  reasons: z.array(z.object({ reason: reportReason, count: z.int() })),
  before: z.array(chatMessage),
  after: z.array(chatMessage),
});
export type ReportedMessage = z.input<typeof reportedMessage>;

const verdict = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['dismiss', 'hide', 'ban']) }),
  z.object({ action: z.literal('timeOut'), seconds: z.literal(TIME_OUTS_SEC) }),
]);
export type Verdict = z.output<typeof verdict>;

const mute = z.object({
  userId: id,
  nickname: z.string().nullable(),
  mutedAt: timestamp,
  until: timestamp.nullable().describe('Null for a ban'),
});
export type Mute = z.input<typeof mute>;

const blockedWord = z.object({ id, word: z.string() });
export type BlockedWord = z.output<typeof blockedWord>;

export const moderationApi = {
  queue: endpoint({
    summary: 'Messages with open reports and what was said around them, longest waiting first',
    method: 'GET',
    path: '/api/editor/chat/reports',
    role: 'editor',
    query: listQuery,
    output: pageOf(reportedMessage),
  }),
  judge: endpoint({
    summary: "Resolve a message's reports. Every action but `dismiss` hides it",
    method: 'POST',
    path: '/api/editor/chat/messages/:messageId/verdict',
    role: 'editor',
    params: z.object({ messageId }),
    body: verdict,
    errors: ['not_found'],
  }),
  mutes: endpoint({
    summary: 'Viewers who are timed out or banned, latest first',
    method: 'GET',
    path: '/api/editor/chat/mutes',
    role: 'editor',
    query: listQuery,
    output: pageOf(mute),
  }),
  liftMute: endpoint({
    summary: 'Lift the time-out or ban that ends at `was.until`',
    method: 'POST',
    path: '/api/editor/chat/mutes/:userId/lift',
    role: 'editor',
    params: z.object({ userId: id }),
    body: z.object({ was }),
    errors: ['edit_conflict'],
  }),
  words: endpoint({
    summary: 'The blocked words, latest first',
    method: 'GET',
    path: '/api/editor/chat/words',
    role: 'editor',
    query: listQuery,
    output: pageOf(blockedWord),
  }),
  addWords: endpoint({
    summary: 'Block words or phrases, separated by commas or line breaks',
    method: 'POST',
    path: '/api/editor/chat/words',
    role: 'editor',
    body: z.object({ words: characters(1, 5000, { multiline: true }) }),
    errors: ['word_unusable', 'too_many_words'],
  }),
  removeWord: endpoint({
    summary: 'Allow a blocked word again',
    method: 'DELETE',
    path: '/api/editor/chat/words/:id',
    role: 'editor',
    params: z.object({ id }),
  }),
};
