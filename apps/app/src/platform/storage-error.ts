/** The device did not store or read what was asked. */
export class StorageError extends Error {
  /** It has no room left. */
  readonly full: boolean;

  constructor(cause: unknown) {
    // IndexedDB says so in the error's name, and SQLite in its message.
    const description = String(cause);
    super(description, { cause });
    this.name = 'StorageError';
    this.full = /QuotaExceeded|disk is full|SQLITE_FULL/i.test(description);
  }
}

/** Runs a call on the device's storage, and reports any failure as a `StorageError`. */
export async function withStorage<T>(call: () => Promise<T>): Promise<T> {
  try {
    return await call();
  } catch (cause) {
    throw new StorageError(cause);
  }
}
