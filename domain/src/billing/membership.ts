import { z } from 'zod';

/** Spaces, every kind of dash, and the invisible marks that come along with pasted text. */
const SEPARATORS = /[\s\p{Pd}\p{Cf}\u2212]/gu;

/** A membership number in its one spelling, so that two accounts cannot share it by typing it differently. */
export const membershipNo = z
  .string()
  .overwrite((typed) => typed.normalize('NFKC').replace(SEPARATORS, '').toUpperCase())
  .refine((number) => /^[A-Z\d]{4,32}$/.test(number), { params: { code: 'membership_invalid' } })
  .describe('4 to 32 letters and digits. Spaces, dashes and letter case do not count.');
