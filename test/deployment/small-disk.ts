import { mkdtemp, rmdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { onTestFinished } from 'vitest';

/** A file system of this many bytes, until the test ends. Mounting it needs root. */
export async function mountSmallDisk(bytes) {
  const path = await mkdtemp(join(tmpdir(), 'movietv-disk-'));
  await execa`mount -t tmpfs -o size=${Math.round(bytes)} tmpfs ${path}`;
  onTestFinished(async () => {
    await execa`umount --lazy ${path}`;
    await rmdir(path);
  });
  return { path, resize: (size) => execa`mount -o remount,size=${Math.round(size)} ${path}` };
}
