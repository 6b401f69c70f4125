import { HEARTBEAT_SEC } from '@movietv/domain/chat/protocol';
import type { Core } from '../../../infra/core';
import { RECOUNT_SEC, viewerCounter } from './audience';
import type { Door } from './door';
import type { Roster } from './roster';

const REVIEW_SEC = 5;

/** Starts what a process does for its sockets by the clock. Gives the function that stops it. */
export function startUpkeep(core: Core, roster: Roster, door: Door): () => Promise<unknown> {
  function every(seconds: number, task: () => Promise<void> | void): () => Promise<void> {
    let running: Promise<void> | undefined;
    const timer = setInterval(() => {
      running ??= Promise.resolve(task())
        .catch((err: unknown) => core.log.warn({ err }, 'chat upkeep failed'))
        .finally(() => (running = undefined));
    }, seconds * 1000).unref();
    return async () => {
      clearInterval(timer);
      await running;
    };
  }

  // A browser does not show pings to its page, so the count goes too, as the sign of life.
  function heartbeat(): void {
    for (const member of roster.members()) member.ping();
    for (const room of roster.rooms.values()) room.announceViewers(room.viewers);
  }

  const stops = [
    every(HEARTBEAT_SEC, heartbeat),
    every(RECOUNT_SEC, viewerCounter(core, roster.rooms)),
    every(REVIEW_SEC, () => door.reviewAll()),
  ];
  return () => Promise.all(stops.map((stop) => stop()));
}
