import { randomUUID } from 'node:crypto';
import type { Playback, PlaybackSource } from '@movietv/domain/playback/playback';
import type { Viewer } from '../../../infra/http/viewer';
import type { Services } from '../../../services';
import { MASTER_FILE } from '../../media/hls/files';
import type { Subject } from '../check-access';
import { newLeaseEnd } from '../leases';
import { signedFolder } from '../signature';

export interface Opening extends Subject {
  videoKey?: string;
  episodeId?: string;
  adId?: string;
}

interface OpenPlayback extends Pick<Playback, 'id' | 'leaseSec'> {
  folderOf: (encode: string) => string;
}

/** The ranges of a playback that shows all of its one source. */
export const WHOLE_SOURCE = [{ source: 0, startSec: 0, endSec: null }];

/** Puts videos or a channel under one new lease. The caller has checked access. */
export async function openPlayback(
  services: Services,
  viewer: Viewer,
  openings: Opening[],
): Promise<OpenPlayback> {
  const { db, settings } = services;
  const lease = { id: randomUUID(), sessionId: viewer.sessionId, leaseUntil: newLeaseEnd(services) };
  await db
    .insertInto('playbacks')
    .values(openings.map((opening) => ({ ...lease, ...opening })))
    .execute();
  return {
    id: lease.id,
    leaseSec: settings.LEASE_SEC,
    folderOf: (encode) => signedFolder(settings.SIGNING_SECRET, lease.id, encode),
  };
}

/** A phone's player cannot be told which rung to play, so each rung has a master playlist of its own. */
export function masterAddresses(
  folderUrl: string,
  heights: number[] = [],
): Pick<PlaybackSource, 'url' | 'rungs'> {
  const url = `${folderUrl}/${MASTER_FILE}`;
  return { url, rungs: heights.map((height) => ({ height, url: `${url}?rung=${height}` })) };
}
