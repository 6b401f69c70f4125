import { z } from 'zod';

/** Whether a viewer may play something. Every answer but `allowed` is also the error code of the refusal. */
export const access = z.enum(['allowed', 'pass_required', 'purchase_required', 'not_found']);
export type Access = z.output<typeof access>;

export interface AccessFacts {
  /** Published, not withdrawn, and with an episode that is ready. */
  visible: boolean;
  isNewRelease: boolean;
  owned: boolean;
  hasPass: boolean;
}

export function titleAccess({ visible, isNewRelease, owned, hasPass }: AccessFacts): Access {
  if (owned) return 'allowed';
  if (!visible) return 'not_found';
  if (isNewRelease) return 'purchase_required';
  return hasPass ? 'allowed' : 'pass_required';
}
