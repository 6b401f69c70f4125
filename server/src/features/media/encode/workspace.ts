import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Core } from '../../../infra/core';
import { videoFile } from '../hls/files';
import type { VideoRow } from '../tables';
import type { Attempt } from './attempt';

const FILES_AT_ONCE = 8;

/** The local folder in which ffmpeg runs. */
export interface Workspace {
  cwd: string;
  signal: AbortSignal;
  /** Copies files from the folder into the video's stored package. */
  store(files: string[]): Promise<void>;
  /** Waits until all the tasks have ended. The first to fail stops the others. */
  finish(tasks: Promise<void>[]): Promise<void>;
}

const scratchOf = ({ settings }: Core): string => resolve(settings.MEDIA_DIR, 'scratch');
const folderOf = ({ key, attempt }: Pick<VideoRow, 'key' | 'attempt'>): string => `${key}.${attempt}`;
const remove = (folder: string): Promise<void> => rm(folder, { recursive: true, force: true, maxRetries: 3 });

/** Removes whatever killed runs left on this machine, though another machine may have finished their videos. */
export async function clearScratch(core: Core): Promise<void> {
  const scratch = scratchOf(core);
  if (!existsSync(scratch)) return;
  // Listed first, so that an attempt which starts meanwhile is not taken for a dead one.
  const dead = new Set(await readdir(scratch));
  const running = await core.db
    .selectFrom('videos')
    .select(['key', 'attempt'])
    .where('status', '=', 'encoding')
    .execute();
  for (const video of running) dead.delete(folderOf(video));
  for (const folder of dead) await remove(join(scratch, folder));
}

/** Lends an empty folder until `work` has ended. */
export async function inWorkspace(
  core: Core,
  attempt: Attempt,
  work: (workspace: Workspace) => Promise<void>,
): Promise<void> {
  const cwd = join(scratchOf(core), folderOf(attempt.video));
  const ending = new AbortController();
  const signal = AbortSignal.any([attempt.signal, ending.signal]);

  const storeFile = async (file: string): Promise<void> =>
    core.storage.put(videoFile(attempt.video.key, file), await readFile(join(cwd, file)));
  async function store(files: string[]): Promise<void> {
    for (let next = 0; next < files.length; next += FILES_AT_ONCE) {
      signal.throwIfAborted();
      await Promise.all(files.slice(next, next + FILES_AT_ONCE).map(storeFile));
    }
  }

  async function finish(tasks: Promise<void>[]): Promise<void> {
    try {
      await Promise.all(tasks);
    } finally {
      ending.abort();
      await Promise.allSettled(tasks);
    }
  }

  await clearScratch(core);
  await mkdir(cwd, { recursive: true });
  try {
    await work({ cwd, signal, store, finish });
  } finally {
    await remove(cwd);
  }
}
