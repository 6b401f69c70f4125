import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { moderationApi } from '@movietv/domain/chat/moderation-api';
import { socketAddress, socketProtocols } from '@movietv/domain/chat/protocol';
import { MESSAGE_WAIT_SEC } from '@movietv/domain/chat/rules';
import WebSocket from 'ws';
import { insertChannel } from './live';
import { signInWithPass } from './rows';

/** The room of a new channel, whose feed is never fetched. */
export const insertRoom = async (server) => (await insertChannel(server)).chatRoom;

/** As rows only: nobody in the room hears of them. */
export function insertMessages({ db, clock }, { id: userId, nickname }, room, texts) {
  const rows = texts.map((text) => ({ room, userId, nickname, text, sentAt: clock.now() }));
  return db.insertInto('chatMessages').values(rows).returningAll().execute();
}

export const numbered = (length, from = 1) => Array.from({ length }, (_, index) => `line ${from + index}`);

export const textsOf = (messages) => messages.map((message) => message.text);

export const judge = (editor, message, action, more = {}) =>
  editor.call(moderationApi.judge, { params: { messageId: message.id }, body: { action, ...more } });

/** A bare client of the protocol. `closed` gives the reason of a refusal, or else the close code. */
export function openSocket({ origin }, viewer, room, options = {}) {
  const socket = new WebSocket(socketAddress(origin, room), socketProtocols(viewer.token), options);
  const events = [];
  socket.on('message', (frame) => events.push(JSON.parse(frame)));

  async function heard(matches) {
    while (!events.some(matches)) await once(socket, 'message');
    return events.find(matches);
  }
  return {
    ...viewer,
    socket,
    events,
    heard,
    closed: once(socket, 'close').then(([code, reason]) => String(reason) || code),
    heardText: (text) => heard((event) => textsOf(event.messages ?? []).includes(text)),
    /** Gives the server's answer. */
    say(text, { key = randomUUID(), ...claims } = {}) {
      const earlier = events.length;
      socket.send(JSON.stringify({ key, text, ...claims }));
      return heard((event, index) => index >= earlier && event.key === key);
    },
  };
}

/** Without `viewer`, as a new one who holds a pass. */
export async function joinRoom(server, room, viewer, options) {
  const client = openSocket(server, viewer ?? (await signInWithPass(server)), room, options);
  await client.heard((event) => event.type === 'joined');
  return client;
}

/** Moves the clock past the wait before each message. Gives the saved messages. */
export async function sayInTurn(server, client, ...texts) {
  const messages = [];
  for (const text of texts) {
    server.clock.advance(MESSAGE_WAIT_SEC);
    messages.push((await client.say(text)).message);
  }
  return messages;
}
