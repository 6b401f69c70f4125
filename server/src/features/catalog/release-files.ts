import type { Core } from '../../infra/core';
import type { Database } from '../../infra/database';
import { enqueue } from '../../infra/jobs';
import { removeFiles } from '../../infra/storage/remove-files';
import { retireVideo } from '../media/retire-video';

export async function releaseImages(transaction: Database, images: (string | null)[]): Promise<void> {
  const keys = images.filter((key) => key !== null);
  if (keys.length > 0) await enqueue(transaction, removeFiles, { keys });
}

export async function releaseVideos(
  needs: Pick<Core, 'db' | 'clock'>,
  keys: (string | null)[],
): Promise<void> {
  for (const key of keys) if (key) await retireVideo(needs, key);
}
