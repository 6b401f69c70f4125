import { Platform } from 'react-native';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keychain = { items: new Map(), phoneIsLocked: false };

export const getItemAsync = jest.fn(async (key) => {
  const item = keychain.items.get(key);
  const closed = keychain.phoneIsLocked && item?.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (item && closed && Platform.OS === 'ios') throw new Error('User interaction is not allowed.');
  return item?.value ?? null;
});

export async function setItemAsync(key, value, options) {
  if (!/^[\w.-]+$/.test(key) || typeof value !== 'string') throw new Error('Invalid key or value');
  keychain.items.set(key, { value, ...options });
}

export const deleteItemAsync = async (key) => void keychain.items.delete(key);
