import * as SecureStore from 'expo-secure-store';

// A kiosk must read its credential after a restart, and the credential must not travel in a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Small credentials. A key holds only letters, digits, `.`, `-` and `_`. */
export const secrets = {
  get: (key: string): Promise<string | null> => SecureStore.getItemAsync(key, options),
  set: (key: string, value: string): Promise<void> => SecureStore.setItemAsync(key, value, options),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options),
};
