import { useEffect, useMemo, useState } from 'react';
import { useOnline } from '../network';
import { deviceFolder } from './device-folder';
import { openFileCache, type FileCache } from './file-cache';

const MAX_BYTES = 200_000_000;

let opened: FileCache | undefined;

// expo-image's own disk cache can be capped on iOS only.
const images = (): FileCache => (opened ??= openFileCache(deviceFolder('artwork'), MAX_BYTES));

export const clearImageCache = (): void => images().clear();

/** What to show for an image's address: the device's copy, or nothing while that is being made. */
export function useCachedImage(url: string): string | undefined {
  const online = useOnline();
  const remote = url.startsWith('http');
  const atHand = useMemo(() => (remote ? images().peek(url) : url), [remote, url]);
  const [fetched, setFetched] = useState<{ url: string; uri: string }>();
  useEffect(() => {
    if (!remote) return;
    let wanted = true;
    // Where no copy can be made, as on a full disk, it is shown straight from the server.
    const show = (uri = url): unknown => wanted && uri !== atHand && setFetched({ url, uri });
    images()
      .get(url)
      .then(show, () => show());
    return () => {
      wanted = false;
    };
  }, [url, remote, atHand, online]);
  return fetched?.url === url ? fetched.uri : atHand;
}
