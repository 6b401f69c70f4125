import { ApiError } from '@movietv/domain/errors';
import { closeSocket, encode, type Member } from './member';
import { Room } from './room';

export const MAX_SOCKETS_AN_ACCOUNT = 5;

/** Who is connected to this process, by room and by account. */
export class Roster {
  readonly rooms = new Map<string, Room>();
  readonly #accounts = new Map<string, Member[]>();

  *members(): Iterable<Member> {
    for (const room of this.rooms.values()) yield* room.members;
  }

  membersOf(userId: string): Member[] {
    return this.#accounts.get(userId) ?? [];
  }

  /** Past the cap, the account's oldest socket goes: it is the likeliest to be a forgotten or dead one. */
  add(member: Member): void {
    const { userId, room: name } = member.admission;
    const own = [...this.membersOf(userId), member];
    this.#accounts.set(userId, own);
    for (const { socket } of own.slice(0, -MAX_SOCKETS_AN_ACCOUNT)) {
      closeSocket(socket, new ApiError('too_many_sockets'));
    }

    const room = this.rooms.get(name) ?? new Room();
    this.rooms.set(name, room);
    room.members.add(member);
    member.socket.once('close', () => this.#remove(member, room));
    member.send(encode({ type: 'joined', viewers: room.viewers }));
  }

  #remove(member: Member, room: Room): void {
    const { userId, room: name } = member.admission;
    const others = this.membersOf(userId).filter((other) => other !== member);
    if (others.length > 0) this.#accounts.set(userId, others);
    else this.#accounts.delete(userId);

    room.members.delete(member);
    if (room.members.size === 0) this.rooms.delete(name);
  }
}
