import * as SecureStore from 'expo-secure-store';
import Storage from 'expo-sqlite/kv-store';
import { randomId } from './ids';

const SERVICE = 'keychain-service';

/** iOS keeps the keychain when the app is deleted. A new install, which has lost all else, must not find it. */
function options(): SecureStore.SecureStoreOptions {
  let keychainService = Storage.getItemSync(SERVICE);
  if (!keychainService) {
    keychainService = randomId();
    Storage.setItemSync(SERVICE, keychainService);
  }
  // A kiosk must read its credential after a restart, and the credential must not travel in a backup.
  return { keychainService, keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
}

/** Small credentials. A key holds only letters, digits, `.`, `-` and `_`. */
export const secrets = {
  get: async (key: string): Promise<string | null> => SecureStore.getItemAsync(key, options()),
  set: async (key: string, value: string): Promise<void> => SecureStore.setItemAsync(key, value, options()),
  remove: async (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options()),
};
