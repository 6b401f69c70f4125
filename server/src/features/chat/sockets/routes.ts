import websocket from '@fastify/websocket';
import { roomQuery, type ChatMessage } from '@movietv/domain/chat/api';
import { PROTOCOL, SOCKET_PATH, tokenOfProtocols, type OutgoingMessage } from '@movietv/domain/chat/protocol';
import { ApiError } from '@movietv/domain/errors';
import type { FastifyRequest } from 'fastify';
import type { Http } from '../../../infra/http/http';
import type { Services } from '../../../services';
import { createWordFilter } from '../moderation/word-filter';
import { postMessage } from '../post-message';
import { messageHidden, messageSaved } from '../room-news';
import { createDoor } from './door';
import { answerFrames } from './incoming';
import { closeSocket, type Member } from './member';
import { Roster } from './roster';
import { startUpkeep } from './upkeep';

const options = {
  maxPayload: 16 * 1024,
  // A peer that does not answer a close must not hold up a shutdown.
  closeTimeout: 2000,
  // Left alone, the first protocol on offer is echoed, even if that is the token.
  handleProtocols: () => PROTOCOL,
};

const tokenOf = ({ headers }: FastifyRequest): string | undefined =>
  tokenOfProtocols(headers['sec-websocket-protocol']);

export async function serveSockets(http: Http, services: Services): Promise<void> {
  const roster = new Roster();
  const door = createDoor(services, roster);
  const isBlocked = createWordFilter(services);
  const stopUpkeep = startUpkeep(services, roster, door);
  services.bus.subscribe(messageSaved, ({ room, message }) => roster.rooms.get(room)?.post(message));
  services.bus.subscribe(messageHidden, ({ room, messageId }) => roster.rooms.get(room)?.hide(messageId));

  async function post(member: Member, message: OutgoingMessage): Promise<ChatMessage> {
    await door.reviewIfDue(member);
    const { userId, room, readOnly } = member.admission;
    if (readOnly || !member.open) throw new ApiError(readOnly ?? 'forbidden');
    return postMessage(services, isBlocked, { ...message, userId, room });
  }

  await http.register(websocket, {
    options,
    errorHandler(err, socket) {
      services.log.debug({ err }, 'a chat socket failed');
      closeSocket(socket);
    },
    async preClose() {
      // An opening that is still being counted must not become a socket afterwards.
      http.websocketServer.close();
      for (const socket of http.websocketServer.clients) closeSocket(socket);
      await stopUpkeep();
    },
  });

  // An opening counts as a request. Refused before the upgrade, it is not final, so the app backs off and returns.
  async function onRequest(request: FastifyRequest): Promise<void> {
    request.viewer = (await http.findViewer(tokenOf(request))) ?? null;
    await http.admit(request, 'anyone');
  }

  http.get<{ Querystring: { room: string } }>(
    SOCKET_PATH,
    { websocket: true, schema: { hide: true, querystring: roomQuery }, onRequest },
    async (socket, request) => {
      // Frames wait unread until it is known who sent them.
      socket.pause();
      const member = await door.enter(socket, { token: tokenOf(request), room: request.query.room });
      if (member) answerFrames(services, member, (message) => post(member, message));
      socket.resume();
    },
  );
}
