import type { Core } from '../../infra/core';
import { retireVideo } from '../media/retire-video';

export async function releaseVideos(
  needs: Pick<Core, 'db' | 'clock'>,
  keys: (string | null)[],
): Promise<void> {
  for (const key of keys) if (key) await retireVideo(needs, key);
}
