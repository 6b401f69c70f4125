export const appAddress = (path: string): string => window.location.origin + path;

/**
 * Leaves for the provider's page in this tab, since a pop-up opened after a request would be blocked.
 * It takes this screen's place in the history, so that Back from the film does not come to checkout again.
 */
export function openPaymentPage(url: string): Promise<never> {
  return new Promise(() => window.location.replace(url));
}
