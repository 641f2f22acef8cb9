/** The driver reports a lost connection with the same errors as any other socket, so these are noted at the source. */
const lostConnections = new WeakSet<object>();

export function noteLostConnection(error: Error): void {
  lostConnections.add(error);
}

const codeOf = (error: Error) => ('code' in error ? String(error.code) : '');

/** PostgreSQL is stopping, starting or out of reach, or has become a standby. */
export const isDatabaseAway = (error: unknown): boolean =>
  error instanceof Error &&
  (lostConnections.has(error) ||
    /^(08...|57P0.|25P03|25006)$/.test(codeOf(error)) ||
    error.message.endsWith('is not queryable'));

export const isDiskFull = (error: unknown): boolean =>
  error instanceof Error && /^(SQLITE_FULL|SQLITE_IOERR_SHMSIZE|ENOSPC|EDQUOT|53100)$/.test(codeOf(error));

/** A fault of the storage and not of the work, which can be done unchanged once it is over. */
export const isOutage = (error: unknown): boolean => isDatabaseAway(error) || isDiskFull(error);
