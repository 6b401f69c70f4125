import { mkdir, readFile, rm, rmdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Core } from '../../../infra/core';
import { videoFile } from '../hls/files';
import type { Attempt } from './attempt';

const FILES_AT_ONCE = 8;

/** The local folder in which ffmpeg runs. */
export interface Workspace {
  cwd: string;
  signal: AbortSignal;
  /** Copies files from the folder into the video's stored package. */
  store(files: string[]): Promise<void>;
}

const scratchOf = ({ settings }: Core, key: string): string => resolve(settings.MEDIA_DIR, 'scratch', key);
const remove = (folder: string): Promise<void> => rm(folder, { recursive: true, force: true, maxRetries: 3 });

/** Removes whatever a killed run left behind. */
export const clearScratch = (core: Core, key: string): Promise<void> => remove(scratchOf(core, key));

/** Lends some tasks an empty folder until all have ended. The first to fail stops the others. */
export async function inWorkspace(
  core: Core,
  { video, signal }: Attempt,
  startTasks: (workspace: Workspace) => Promise<void>[],
): Promise<void> {
  const cwd = join(scratchOf(core, video.key), String(video.attempt));
  const storeFile = async (file: string): Promise<void> =>
    core.storage.put(videoFile(video.key, file), await readFile(join(cwd, file)));
  async function store(files: string[]): Promise<void> {
    for (let next = 0; next < files.length; next += FILES_AT_ONCE) {
      signal.throwIfAborted();
      await Promise.all(files.slice(next, next + FILES_AT_ONCE).map(storeFile));
    }
  }

  await mkdir(cwd, { recursive: true });
  const ending = new AbortController();
  const tasks = startTasks({ cwd, store, signal: AbortSignal.any([signal, ending.signal]) });
  try {
    await Promise.all(tasks);
  } finally {
    ending.abort();
    await Promise.allSettled(tasks);
    await remove(cwd);
    // It is not empty if a later attempt has taken over.
    await rmdir(scratchOf(core, video.key)).catch(() => {});
  }
}
