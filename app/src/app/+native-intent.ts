const PAYMENT_RETURN = /\/(pass|buy)\b.*[?&]order=/;

/**
 * On Android the link back from a payment page also reaches the router, which would open the checkout
 * screen a second time. It is followed only when the system closed the app meanwhile.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  return !initial && PAYMENT_RETURN.test(path) ? null : path;
}
