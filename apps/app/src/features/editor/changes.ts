function significant(value: unknown): unknown {
  if (value === null || value === '') return undefined;
  if (Number.isNaN(value)) return 'NaN';
  if (Array.isArray(value)) return value.map(significant);
  if (typeof value !== 'object') return value;
  const entries = Object.entries(value)
    .map(([key, inner]) => [key, significant(inner)] as const)
    .filter(([, inner]) => inner !== undefined)
    .sort(([a], [b]) => (a < b ? -1 : 1));
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** Equal for values that mean the same: text that was typed and deleted again is no change. */
export const fingerprint = (value: unknown): string => JSON.stringify(significant(value)) ?? '';

/**
 * The properties to send, so that saving does not undo what someone else changed meanwhile.
 * Null is a change from a property that was left out: that is how a password is removed.
 */
export function changedProperties(before: object, after: object): object {
  const earlier = new Map(Object.entries(before));
  const changed = ([key, value]: [string, unknown]) =>
    fingerprint(value) !== fingerprint(earlier.get(key)) || (value === null && earlier.get(key) !== null);
  return Object.fromEntries(Object.entries(after).filter(changed));
}
