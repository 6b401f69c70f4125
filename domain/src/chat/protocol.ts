import { z } from 'zod';
import type { ErrorCode, ErrorDetails } from '../errors';
import type { ChatMessage } from './api';

export const SOCKET_PATH = '/api/chat/socket';
export const PROTOCOL = 'movietv.chat';

/** The socket was refused, and the close reason is an error code. After any other close, a client returns. */
export const CLOSED_FOR_GOOD = 4000;

/** A socket hears from the server at least this often. */
export const HEARTBEAT_SEC = 25;

export const socketAddress = (origin: string, room: string): string =>
  `${origin.replace(/^http/, 'ws')}${SOCKET_PATH}?room=${encodeURIComponent(room)}`;

/** A browser can set no other header on a socket, and addresses end up in logs. */
export const socketProtocols = (token: string): string[] => [PROTOCOL, token];

export const tokenOfProtocols = (header = ''): string | undefined => header.split(',')[1]?.trim();

/** What the server reads of a client's frame. Any `userId`, `nickname` and `sentAt` in it are ignored. */
export const outgoingMessage = z.object({
  /** Chosen by the sender. A message that is sent again under the same key is stored once. */
  key: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .optional(),
  text: z.string(),
});
export type OutgoingMessage = z.output<typeof outgoingMessage>;

/** A frame from the server. From `joined` on, the socket misses nothing that happens in its room. */
export type ChatEvent =
  | { type: 'joined' | 'viewers'; viewers: number }
  | { type: 'messages'; messages: ChatMessage[] }
  | { type: 'hide'; messageId: string }
  | { type: 'accepted'; key?: string; message: ChatMessage }
  | { type: 'refused'; key?: string; code: ErrorCode; details: ErrorDetails };
