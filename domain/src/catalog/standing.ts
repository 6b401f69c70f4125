import { z } from 'zod';

/** Whether viewers can see a title, and if not, why. The last three are published titles that wait for a video. */
export const standing = z.enum(['visible', 'draft', 'withdrawn', 'encoding', 'failed', 'empty']);
export type Standing = z.output<typeof standing>;

export interface StandingFacts {
  visible: boolean;
  published: boolean;
  withdrawn: boolean;
  /** Those of its episodes' videos that are not ready. */
  pendingStatuses: string[];
}

export function titleStanding({ visible, published, withdrawn, pendingStatuses }: StandingFacts): Standing {
  if (visible) return 'visible';
  if (withdrawn) return 'withdrawn';
  if (!published) return 'draft';
  if (pendingStatuses.length === 0) return 'empty';
  return pendingStatuses.every((status) => status === 'failed') ? 'failed' : 'encoding';
}
