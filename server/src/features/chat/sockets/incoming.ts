import type { ChatMessage } from '@movietv/domain/chat/api';
import { outgoingMessage, type ChatEvent, type OutgoingMessage } from '@movietv/domain/chat/protocol';
import { MESSAGE_WAIT_SEC } from '@movietv/domain/chat/rules';
import { ApiError } from '@movietv/domain/errors';
import type { Core } from '../../../infra/core';
import type { Log } from '../../../infra/log';
import { closeSocket, encode, type Member } from './member';

/** In the time that allows one message. Each costs a query, and the app never comes near it. */
const MAX_FRAMES = 10;

type Post = (message: OutgoingMessage) => Promise<ChatMessage>;

/** Answers each frame of a member with `accepted` or `refused`, and closes a socket that floods. */
export function answerFrames({ clock, log }: Core, member: Member, post: Post): void {
  let frames = 0;
  let countingUntil = 0;
  member.socket.on('message', (frame: Buffer) => {
    const now = clock.now().getTime();
    if (now >= countingUntil) [frames, countingUntil] = [0, now + MESSAGE_WAIT_SEC * 1000];
    if (++frames > MAX_FRAMES) closeSocket(member.socket, new ApiError('too_many_requests'));
    if (member.open) void answer(frame, post, log).then((event) => member.send(encode(event)));
  });
}

async function answer(frame: Buffer, post: Post, log: Log): Promise<ChatEvent> {
  let key;
  try {
    const message = readFrame(frame);
    key = message.key;
    return { type: 'accepted', key, message: await post(message) };
  } catch (err) {
    if (err instanceof ApiError) return { type: 'refused', key, code: err.code, details: err.details };
    log.error({ err }, 'could not save a chat message');
    return { type: 'refused', key, code: 'server_error', details: {} };
  }
}

function readFrame(frame: Buffer): OutgoingMessage {
  try {
    return outgoingMessage.parse(JSON.parse(frame.toString()));
  } catch {
    throw new ApiError('invalid_input');
  }
}
