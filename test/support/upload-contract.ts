import { randomBytes, randomUUID } from 'node:crypto';
import { DAY_SEC } from '@movietv/domain/time';
import { deadBefore } from '@movietv/server/infra/heartbeat';
import { expect, test } from 'vitest';
import { startUpload } from './tus';

const MIB = 2 ** 20;

/** What uploads must do in every store. `startService` gives a server, and `stored()`, which lists its store. */
export function testUploads(startService) {
  async function onTwoProcesses(size) {
    const { server, stored } = await startService();
    const upload = await startUpload(server, await server.signIn({ role: 'editor' }), randomBytes(size));
    return { server, sibling: await server.startSibling(), upload, stored };
  }

  test('an upload goes back and forth between processes, in pieces of any size', async () => {
    const { server, sibling, upload } = await onTwoProcesses(20 * MIB);
    const cuts = [0, 1, 4 * MIB, 8 * MIB, 19 * MIB, 20 * MIB];
    for (const [turn, to] of cuts.slice(1).entries()) {
      expect(await upload.send(turn % 2 ? server : sibling, cuts[turn], to)).toBe(204);
    }
    expect(await upload.isIntact(server)).toBe(true);
  });

  test('a stalled request gives way to one on another process, and writes no more', async () => {
    const { server, sibling, upload } = await onTwoProcesses(30 * MIB);
    const stalled = await upload.stall(server, 19 * MIB);

    const offset = await upload.offset(sibling);
    stalled.end(Buffer.alloc(11 * MIB));
    await expect.poll(() => stalled.destroyed).toBe(true);

    expect(await upload.offset(sibling)).toBe(offset);
    expect(await upload.send(sibling, offset)).toBe(204);
    expect(await upload.isIntact(server)).toBe(true);
  });

  test('of the same piece sent to two processes at once, only one is taken', async () => {
    const { server, sibling, upload } = await onTwoProcesses(2 * MIB);
    const statuses = await Promise.all([server, sibling].map((each) => upload.send(each, 0, MIB)));
    expect(statuses.sort()).toEqual([204, 409]);
  });

  test('the lock of a process that died is taken over', async () => {
    const { server, sibling, upload } = await onTwoProcesses(100);
    const lock = { uploadId: upload.id, holder: randomUUID(), beatAt: deadBefore, wanted: false };
    await server.db.insertInto('uploadLocks').values(lock).execute();
    expect(await upload.send(sibling, 0)).toBe(204);
  });

  test('an upload that is given up on one process is gone for the others', async () => {
    const { server, sibling, upload, stored } = await onTwoProcesses(10 * MIB);
    await upload.send(server, 0, 9 * MIB);

    expect((await upload.ask(sibling, 'DELETE')).status).toBe(204);
    expect((await upload.ask(server, 'HEAD')).status).toBe(404);
    expect(await stored()).toEqual([]);
  });

  test('an upload is removed once it has lain unused for days, finished or not', async () => {
    const { server, upload, stored } = await onTwoProcesses(100);
    await upload.send(server, 0);
    const recent = await stored();
    const editor = await server.signIn({ role: 'editor' });
    server.clock.advance(-4 * DAY_SEC);
    for (const sent of [0, 9 * MIB, 10 * MIB]) {
      await (await startUpload(server, editor, randomBytes(10 * MIB))).send(server, 0, sent);
    }
    expect(await stored()).not.toEqual(recent);

    await server.startSibling({ worker: true });
    await expect.poll(stored).toEqual(recent);
  });
}
