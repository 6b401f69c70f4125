import { mkdir, readdir, readFile, rm, rmdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Core } from '../../../infra/core';
import { videoFile } from '../hls/files';

const FILES_AT_ONCE = 8;

/** The local folder in which ffmpeg runs, and the signal that stops it. */
export interface Workspace {
  cwd: string;
  signal: AbortSignal;
}

const scratchOf = ({ settings }: Core, key: string): string => resolve(settings.MEDIA_DIR, 'scratch', key);

/** Removes whatever a killed run left behind. */
export const clearScratch = (core: Core, key: string): Promise<void> =>
  rm(scratchOf(core, key), { recursive: true, force: true, maxRetries: 3 });

/** Lends `work` an empty folder. If it succeeds, the files that it left there join the video's package. */
export async function addToPackage<Result>(
  core: Core,
  { key, attempt }: { key: string; attempt: number },
  work: (cwd: string) => Promise<Result>,
): Promise<Result> {
  const cwd = join(scratchOf(core, key), String(attempt));
  await mkdir(cwd, { recursive: true });
  try {
    const result = await work(cwd);
    const files = await readdir(cwd);
    const store = async (file: string): Promise<void> =>
      core.storage.put(videoFile(key, file), await readFile(join(cwd, file)));
    while (files.length > 0) await Promise.all(files.splice(-FILES_AT_ONCE).map(store));
    return result;
  } finally {
    await rm(cwd, { recursive: true, force: true, maxRetries: 3 });
    // It is not empty if a later attempt has taken over.
    await rmdir(scratchOf(core, key)).catch(() => {});
  }
}
