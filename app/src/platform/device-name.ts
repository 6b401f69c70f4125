import { modelName, osName } from 'expo-device';
import { Platform } from 'react-native';

// Some Android phones give a build fingerprint as the system's name.
const system = Platform.OS === 'android' ? 'Android' : osName;

/** How this sign-in is listed among the account's devices. */
export const DEVICE_NAME = [modelName, system].filter(Boolean).join(' · ').slice(0, 100);
