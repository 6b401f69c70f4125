import { z } from 'zod';

/** `renewal_failed` still plays while the charge is tried again. It is `lapsed` if the period ends unpaid. */
export const passState = z.enum(['none', 'renewing', 'cancelled', 'renewal_failed', 'lapsed']);
export type PassState = z.output<typeof passState>;

export type EntitlementStatus = 'pending' | 'active' | 'cancelled' | 'expired';

interface PassFacts {
  status: EntitlementStatus;
  periodEnd: Date | null;
  renewalFailed: boolean;
}

export function passStateAt(pass: PassFacts | undefined, now: Date): PassState {
  if (!pass?.periodEnd || pass.status === 'pending') return 'none';
  if (pass.status === 'expired') return pass.renewalFailed ? 'lapsed' : 'none';
  if (pass.periodEnd <= now) return pass.status === 'active' ? 'lapsed' : 'none';
  if (pass.status === 'cancelled') return 'cancelled';
  return pass.renewalFailed ? 'renewal_failed' : 'renewing';
}

export const isHeld = (state: PassState): boolean => state !== 'none' && state !== 'lapsed';

export const isUnpaid = (state: PassState): boolean => state === 'renewal_failed' || state === 'lapsed';
