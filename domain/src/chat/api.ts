import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id } from '../values';

export const messageId = z
  .string()
  .regex(/^\d{1,15}$/)
  .describe('A number in digits. A later message has a greater one');

export const chatMessage = z.object({
  id: messageId,
  userId: id,
  nickname: z.string(),
  text: z.string(),
  sentAt: z.iso.datetime(),
});
export type ChatMessage = z.output<typeof chatMessage>;

export const reportReason = z.enum(['abuse', 'sexual', 'spam', 'spoiler', 'other']);
export type ReportReason = z.output<typeof reportReason>;

export const roomQuery = z.object({
  room: z.string().min(1).max(200).describe("A channel's `chatRoom`, or `episode:<id>`"),
});

export const chatApi = {
  history: endpoint({
    summary: 'The last 100 messages of a room, oldest first',
    method: 'GET',
    path: '/api/chat/messages',
    role: 'viewer',
    query: roomQuery,
    output: z.array(chatMessage),
    errors: ['not_found', 'pass_required'],
  }),
  report: endpoint({
    summary: 'Report a message to the editors',
    method: 'POST',
    path: '/api/chat/messages/:messageId/reports',
    role: 'viewer',
    params: z.object({ messageId }),
    body: z.object({ reason: reportReason }),
    errors: ['not_found', 'pass_required', 'too_many_requests'],
  }),
  blocks: endpoint({
    summary: 'The viewers whose messages this viewer does not want to see',
    method: 'GET',
    path: '/api/chat/blocks',
    role: 'viewer',
    output: z.array(z.object({ userId: id, nickname: z.string().nullable() })),
  }),
  block: endpoint({
    summary: 'Block another viewer',
    method: 'PUT',
    path: '/api/chat/blocks/:userId',
    role: 'viewer',
    params: z.object({ userId: id }),
    errors: ['not_found', 'too_many_blocks'],
  }),
  unblock: endpoint({
    summary: 'Stop blocking a viewer',
    method: 'DELETE',
    path: '/api/chat/blocks/:userId',
    role: 'viewer',
    params: z.object({ userId: id }),
  }),
};
