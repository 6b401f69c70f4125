export interface MembershipDirectory {
  /**
   * Whether the partner knows this number, which is 4 to 32 capital letters and digits.
   * Rejects when the partner cannot be asked.
   */
  confirm(membershipNo: string): Promise<boolean>;
}
