import type { Stream } from '../core/engine';

/** By full address: how long each download took, or undefined while it is under way. */
const downloadMs = new Map<string, number | undefined>();

export const preloadTimeMs = (url: string): number | undefined => downloadMs.get(url);

/**
 * Has the browser fetch at once what hls.js will ask for one after another, and only once it has itself arrived.
 * A reload preloads nothing again: it may well fail, and hls.js would later be handed that failure.
 */
export function preloadOpening({ openingUrls, startSec }: Stream, released: AbortSignal): void {
  for (const url of openingUrls) {
    const { href } = new URL(url, location.href);
    if (downloadMs.has(href) || (startSec !== 0 && href.endsWith('.m4s'))) continue;
    downloadMs.set(href, undefined);
    const startedAt = performance.now();
    const link = document.createElement('link');
    Object.assign(link, { rel: 'preload', as: 'fetch', crossOrigin: 'anonymous', href });
    link.onload = () => downloadMs.set(href, performance.now() - startedAt);
    document.head.append(link);
    released.addEventListener('abort', () => {
      link.onload = null;
      link.remove();
      downloadMs.delete(href);
    });
  }
}
