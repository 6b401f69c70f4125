/** A phone opens without the network because the app is on it. */
export function useServiceWorker(): void {}
