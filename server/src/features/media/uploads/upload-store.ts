import { mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { FileStore } from '@tus/file-store';
import type { Upload } from '@tus/server';
import type { Core } from '../../../infra/core';
import type { BucketUploads } from './bucket-uploads';

export type UploadNeeds = Pick<Core, 'settings' | 'bucket'>;

/** Open one for each use: a store that is kept would remember uploads that other processes have changed. */
export async function openUploadStore({ settings, bucket }: UploadNeeds): Promise<FileStore | BucketUploads> {
  if (bucket) return new (await import('./bucket-uploads')).BucketUploads(bucket);
  const directory = resolve(settings.MEDIA_DIR, 'uploads');
  // FileStore makes it too, but ends the process if it cannot.
  await mkdir(directory, { recursive: true });
  return new FileStore({ directory });
}

export async function findUpload(needs: UploadNeeds, id: string): Promise<Upload | undefined> {
  const store = await openUploadStore(needs);
  try {
    return await store.getUpload(id);
  } catch (error) {
    if ([404, 410].includes((error as { status_code: number }).status_code)) return undefined;
    throw error;
  }
}
