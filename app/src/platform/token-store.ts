import * as SecureStore from 'expo-secure-store';

const KEY = 'token';

// Readable while the phone is locked, when playback goes on, and never restored to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  load: (): Promise<string | null> => SecureStore.getItemAsync(KEY, options),
  save: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, options),
  remove: (): Promise<void> => SecureStore.deleteItemAsync(KEY, options),
};
