import { Platform } from 'react-native';

const IOS_DISMISSAL_MS = 700;

/** iOS opens and closes no modal while another is going, and its photo picker answers before it has gone. */
export async function afterDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
}
