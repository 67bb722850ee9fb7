import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

// Readable while the phone is locked, and left out of backups, which would clone the device.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key: string): Promise<string | null> => getItemAsync(key, OPTIONS);

export const writeSecret = (key: string, text: string): Promise<void> =>
  setItemAsync(key, text, OPTIONS);
