// The service worker keeps images, behind their own addresses.

export function clearImageCache(): void {
  if ('serviceWorker' in navigator)
    void navigator.serviceWorker.ready.then(({ active }) => active?.postMessage('forget artwork'));
}

export const useCachedImage = (url: string): string => url;
