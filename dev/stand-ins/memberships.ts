import type { MembershipDirectory } from '@movietv/server/features/billing/membership-directory';

/** Confirms any 4 to 32 letters and digits, unless all are zeros. */
export const membershipsStandIn: MembershipDirectory = {
  confirm: (membershipNo) => Promise.resolve(/^(?!0+$)[A-Z\d]{4,32}$/.test(membershipNo)),
};
