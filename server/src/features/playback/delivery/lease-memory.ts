import { LRUCache } from 'lru-cache';
import type { Services } from '../../../services';
import { accessEnded } from '../../auth/access-ended';
import type { Lease } from '../leases';

const MAX_REMEMBERED = 100_000;

type FindLease = (signature: string, encode: string) => Promise<Lease>;

/** Remembers what `load` finds until it lapses or its viewer loses access, so that a segment costs no query. */
export function rememberLeases({ bus, clock }: Pick<Services, 'bus' | 'clock'>, load: FindLease): FindLease {
  const foldersByUser = new Map<string, Set<string>>();
  const leases = new LRUCache<string, Lease>({
    max: MAX_REMEMBERED,
    onInsert({ userId }, folder) {
      foldersByUser.set(userId, (foldersByUser.get(userId) ?? new Set<string>()).add(folder));
    },
    dispose({ userId }, folder) {
      const folders = foldersByUser.get(userId);
      if (folders?.delete(folder) && folders.size === 0) foldersByUser.delete(userId);
    },
  });
  let revocations = 0;

  bus.subscribe(accessEnded, ({ userId }) => {
    revocations++;
    for (const folder of foldersByUser.get(userId) ?? []) leases.delete(folder);
  });
  bus.onLost(() => {
    revocations++;
    leases.clear();
  });

  return async (signature, encode) => {
    const folder = `${signature}/${encode}`;
    const remembered = leases.get(folder);
    if (remembered && remembered.leaseUntil.getTime() > clock.now().getTime()) return remembered;

    const heardBefore = bus.connected ? revocations : undefined;
    const lease = await load(signature, encode);
    // A revocation that came, or could have been missed, while the query ran may be about this very lease.
    if (revocations === heardBefore) leases.set(folder, lease);
    return lease;
  };
}
