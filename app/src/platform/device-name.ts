import { modelName, osName } from 'expo-device';

/** How this sign-in is listed among the account's devices. */
export const DEVICE_NAME = [modelName, osName].filter(Boolean).join(' · ').slice(0, 100);
