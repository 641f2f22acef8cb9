import Storage from 'expo-sqlite/kv-store';

const KEY = 'server-address';

/** Whether someone must type the server's address. A browser already knows it. */
export const needsServerAddress: boolean = true;

/** Empty until one is set. */
export function getServerAddress(): string {
  return Storage.getItemSync(KEY) ?? '';
}

export function setServerAddress(address: string): void {
  Storage.setItemSync(KEY, address.trim().replace(/\/+$/, ''));
}
