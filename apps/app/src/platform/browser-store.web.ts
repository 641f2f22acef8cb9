import { type IDBPDatabase, openDB } from 'idb';
import { withStorage } from './storage-error';

const STORE = 'values';

/** A key-value store in IndexedDB. A write has reached the disk when its promise resolves. */
export function browserStore(name: string) {
  const upgrade = (database: IDBPDatabase) => void database.createObjectStore(STORE);

  let opening: { database: Promise<IDBPDatabase>; calls: number } | undefined;

  // A browser may close an idle connection without telling the page, so only calls made while it opens share one.
  const use = <T>(work: (database: IDBPDatabase) => Promise<T>) =>
    withStorage(async () => {
      opening ??= { database: openDB(name, 1, { upgrade }), calls: 0 };
      const shared = opening;
      shared.calls++;
      const database = await shared.database.finally(() => {
        if (opening === shared) opening = undefined;
      });
      return work(database).finally(() => --shared.calls === 0 && database.close());
    });

  const write = (key: string, value: unknown) =>
    use(async (database) => {
      const { store, done } = database.transaction(STORE, 'readwrite', { durability: 'strict' });
      await Promise.all([value === undefined ? store.delete(key) : store.put(value, key), done]);
    });

  return {
    get: <T>(key: string) => use<T | undefined>((database) => database.get(STORE, key)),
    keys: () => use(async (database) => (await database.getAllKeys(STORE)).map(String)),
    set: write,
    remove: (key: string) => write(key, undefined),
  };
}
