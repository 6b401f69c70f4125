import type { CoreSettings } from '../../settings';
import type { Bucket } from './bucket';
import { diskStorage } from './disk-storage';
import type { Storage } from './storage';

export interface MediaStore {
  storage: Storage;
  /** Undefined when media is on disk. */
  bucket: Bucket | undefined;
}

/** The AWS SDK is loaded only by a process that has a bucket. */
export async function openStorage({ MEDIA_BUCKET, MEDIA_DIR }: CoreSettings): Promise<MediaStore> {
  if (!MEDIA_BUCKET) return { storage: diskStorage(MEDIA_DIR), bucket: undefined };
  const { openBucket } = await import('./bucket');
  const { bucketStorage } = await import('./bucket-storage');
  const bucket = await openBucket(MEDIA_BUCKET);
  return { storage: bucketStorage(bucket), bucket };
}
