import { createWriteStream, existsSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ApiError } from '@movietv/domain/errors';
import type { Core } from '../../../infra/core';
import type { VideoSource } from '../tables';
import { findUpload, openUploadStore } from '../uploads/upload-store';
import type { Workspace } from './workspace';

/** The local file from which ffmpeg reads a video. */
export async function fetchSource(
  core: Core,
  source: VideoSource | null,
  workspace: Workspace,
): Promise<string> {
  const path =
    source && ('path' in source ? source.path : await fetchUpload(core, source.uploadId, workspace));
  if (!path || !existsSync(path)) throw new ApiError('video_source_gone');
  return path;
}

/** An upload in a bucket is copied, since ffmpeg reads it several times and may open nothing but files. */
async function fetchUpload(core: Core, id: string, { cwd, signal }: Workspace): Promise<string | undefined> {
  const upload = await findUpload(core, id);
  if (!upload || !core.bucket) return upload?.storage?.path;
  const store = await openUploadStore(core);
  const copy = join(cwd, 'source');
  await pipeline(await store.read(id), createWriteStream(copy), { signal });
  return copy;
}
