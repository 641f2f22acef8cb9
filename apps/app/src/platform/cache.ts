import Storage from 'expo-sqlite/kv-store';
import { withStorage } from './storage-error';

/** JSON values that outlive a restart. */
export const cache = {
  get: <T>(key: string): Promise<T | undefined> =>
    withStorage(async () => {
      const text = await Storage.getItemAsync(`cache/${key}`);
      return text === null ? undefined : JSON.parse(text);
    }),
  set: (key: string, value: unknown): Promise<void> =>
    withStorage(() => Storage.setItemAsync(`cache/${key}`, JSON.stringify(value))),
  remove: (key: string): Promise<void> =>
    withStorage(async () => {
      await Storage.removeItemAsync(`cache/${key}`);
    }),
};
