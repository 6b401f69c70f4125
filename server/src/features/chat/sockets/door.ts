import type { WebSocket } from '@fastify/websocket';
import { ApiError } from '@movietv/domain/errors';
import type { Services } from '../../../services';
import { accessEnded } from '../../auth/access-ended';
import { findSubject } from '../room-access';
import { admit, type Ticket } from './admission';
import { closeSocket, Member } from './member';
import type { Roster } from './roster';

/** Lets sockets into rooms, and closes them when their access ends. */
export interface Door {
  /** Gives nothing if the socket was closed instead. */
  enter(socket: WebSocket, ticket: Ticket): Promise<Member | undefined>;
  /** Checks a member again if their pass has run out by the clock. */
  reviewIfDue(member: Member): Promise<void>;
  /** Checks everyone whose pass has run out, or whose channel or title was taken down. */
  reviewAll(): Promise<void>;
}

export function createDoor(services: Services, roster: Roster): Door {
  const { db, bus, clock, log } = services;
  let endings = 0;

  bus.subscribe(accessEnded, ({ userId }) => {
    endings++;
    for (const member of roster.membersOf(userId)) void review(member);
  });
  bus.onLost(() => {
    endings++;
    for (const { socket } of roster.members()) closeSocket(socket);
  });

  function turnAway(socket: WebSocket, err: unknown): undefined {
    if (!(err instanceof ApiError)) log.error({ err }, 'could not check access to a chat room');
    closeSocket(socket, err);
  }

  async function review(member: Member): Promise<void> {
    try {
      if (member.open) member.admission = await admit(services, member.admission);
    } catch (error) {
      turnAway(member.socket, error);
    }
  }

  return {
    async enter(socket, ticket) {
      const endingsBefore = endings;
      const admission = await admit(services, ticket).catch((error) => turnAway(socket, error));
      if (!bus.connected) closeSocket(socket);
      const member = admission && new Member(socket, admission);
      if (!member?.open) return undefined;
      roster.add(member);
      // Access that ended while it was being checked found nobody on the roster.
      if (endings !== endingsBefore) await review(member);
      return member;
    },

    async reviewIfDue(member) {
      if (member.admission.reviewAt <= clock.now().getTime()) await review(member);
    },

    async reviewAll() {
      for (const [name, { members }] of roster.rooms) {
        const takenDown = !(await findSubject(db, name))?.visible;
        const now = clock.now().getTime();
        for (const member of members) {
          if (takenDown || member.admission.reviewAt <= now) await review(member);
        }
      }
    },
  };
}
