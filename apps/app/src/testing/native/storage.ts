/** What the device has stored. It lasts through a test, so that a restart can be played, and no longer. */
export const deviceStorage = {
  secrets: new Map<string, string>(),
  values: new Map<string, string>(),
  full: false,
};

/** The keychain service that each secret was written under. One that a test puts in place has none. */
const services = new Map<string, string>();

export function resetStorage() {
  services.clear();
  deviceStorage.secrets.clear();
  deviceStorage.values.clear();
  deviceStorage.full = false;
}

function checked(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
}

export const secureStore = {
  getItemAsync: async (key: string, { keychainService }) =>
    (services.get(key) ?? keychainService) === keychainService
      ? (deviceStorage.secrets.get(checked(key)) ?? null)
      : null,
  async setItemAsync(key: string, value: string, { keychainService }) {
    deviceStorage.secrets.set(checked(key), value);
    services.set(key, keychainService);
  },
  deleteItemAsync: async (key: string) => void deviceStorage.secrets.delete(checked(key)),
};

const getItemSync = (key: string) => deviceStorage.values.get(key) ?? null;

function setItemSync(key: string, value: string) {
  if (deviceStorage.full) throw new Error('Error code 13: database or disk is full');
  deviceStorage.values.set(key, value);
}

export const keyValueStore = {
  getItemSync,
  setItemSync,
  getItemAsync: async (key: string) => getItemSync(key),
  setItemAsync: async (key: string, value: string) => setItemSync(key, value),
  removeItemAsync: async (key: string) => deviceStorage.values.delete(key),
};
