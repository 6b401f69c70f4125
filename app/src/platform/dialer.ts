import { Linking, Platform } from 'react-native';

/** Opens the dialer, which needs no permission, and says whether it is known to have opened. */
export async function openDialer(number: string): Promise<boolean> {
  try {
    await Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`);
    // A browser never says whether anything took the call.
    return Platform.OS !== 'web';
  } catch {
    return false;
  }
}
