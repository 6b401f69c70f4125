import { existsSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { resolve } from 'node:path';
import { ApiError } from '@movietv/domain/errors';
import { FileStore } from '@tus/file-store';
import type { DataStore, Upload } from '@tus/server';
import type { CoreSettings } from '../../../settings';
import type { VideoSource } from '../tables';

const FULL_BELOW_BYTES = 16 * 1024 ** 2;

/** Only this file knows where uploads are kept. */
export const uploadStore = ({ MEDIA_DIR }: CoreSettings): DataStore =>
  new FileStore({ directory: resolve(MEDIA_DIR, 'uploads') });

export async function isStoreFull({ MEDIA_DIR }: CoreSettings): Promise<boolean> {
  const { bavail, bsize } = await statfs(MEDIA_DIR);
  return bavail * bsize < FULL_BELOW_BYTES;
}

export async function findUpload(settings: CoreSettings, id: string): Promise<Upload | undefined> {
  try {
    return await uploadStore(settings).getUpload(id);
  } catch (error) {
    if ([404, 410].includes((error as { status_code: number }).status_code)) return undefined;
    throw error;
  }
}

/** The local file from which ffmpeg reads a video. */
export async function sourcePath(settings: CoreSettings, source: VideoSource | null): Promise<string> {
  const path =
    source && ('path' in source ? source.path : (await findUpload(settings, source.uploadId))?.storage?.path);
  if (!path || !existsSync(path)) throw new ApiError('video_source_gone');
  return path;
}
