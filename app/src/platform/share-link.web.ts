import { setStringAsync } from 'expo-clipboard';

/** Where the browser has no share sheet, the address is copied instead. */
export async function shareLink(path: string, title: string): Promise<{ copied: boolean }> {
  const url = location.origin + path;
  if (!('share' in navigator)) return { copied: await setStringAsync(url) };
  // It rejects when the sheet is closed without sharing.
  await navigator.share({ title, url }).catch(() => undefined);
  return { copied: false };
}
