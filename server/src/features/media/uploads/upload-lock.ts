import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ERRORS, type Lock } from '@tus/server';
import { sql } from 'kysely';
import type { Core } from '../../../infra/core';
import { deadBefore, SILENCE_SEC } from '../../../infra/heartbeat';

const BEAT_MS = 1000;
const ASK_MS = 200;

/** Long enough to outlast a holder whose process died. */
const PATIENCE_MS = 2 * SILENCE_SEC * 1000;

/**
 * Gives an upload to one request at a time, on any process. A newcomer asks the holder to stop, since
 * that is usually a connection which its client has given up. It is a row, not an advisory lock, so that
 * it takes no connection for the length of an upload, and does not outlive a machine that vanishes.
 */
export function uploadLock({ db, log }: Core, uploadId: string): Lock {
  const holder = randomUUID();
  const beatAt = sql<Date>`now()`;
  const changeLock = db.updateTable('uploadLocks').where('uploadId', '=', uploadId);
  let beating: NodeJS.Timeout | undefined;

  async function take(): Promise<boolean> {
    const held = { holder, beatAt, wanted: false };
    const taken = await db
      .insertInto('uploadLocks')
      .values({ uploadId, ...held })
      .onConflict((conflict) =>
        conflict.column('uploadId').doUpdateSet(held).where('uploadLocks.beatAt', '<', deadBefore),
      )
      .returning('holder')
      .executeTakeFirst();
    return taken !== undefined;
  }

  async function mayKeep(): Promise<boolean> {
    const beat = changeLock.set({ beatAt }).where('holder', '=', holder).returning('wanted');
    return (await beat.executeTakeFirst().catch(warn))?.wanted === false;
  }

  function warn(err: unknown): undefined {
    log.warn({ err }, "could not reach an upload's lock");
  }

  return {
    async lock(signal, stopWriting) {
      const deadline = performance.now() + PATIENCE_MS;
      while (!(await take())) {
        if (signal.aborted) throw Object.assign(new Error('The client left.'), ERRORS.ABORTED);
        if (performance.now() > deadline) throw new Error(`Upload ${uploadId} stayed locked.`);
        await changeLock.set({ wanted: true }).execute();
        await sleep(ASK_MS);
      }
      beating = setInterval(() => void mayKeep().then((kept) => (kept ? undefined : stopWriting())), BEAT_MS);
    },
    async unlock() {
      clearInterval(beating);
      await db
        .deleteFrom('uploadLocks')
        .where((row) => row.and({ uploadId, holder }))
        .execute()
        .catch(warn);
    },
  };
}
