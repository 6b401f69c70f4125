import { Share } from 'react-native';
import { serverUrl } from './server-address';

/** Offers a screen's address to the system's share sheet. It is the web app's, so it opens without this app too. */
export async function shareLink(path: string, title: string): Promise<{ copied: boolean }> {
  await Share.share({ title, message: `${title}\n${serverUrl(path)}` });
  return { copied: false };
}
