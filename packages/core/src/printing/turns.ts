/** Runs the work of one key one piece at a time, in the order of asking. Other keys do not wait. */
export function createTurns() {
  const lasts = new Map<string, Promise<unknown>>();
  return <T>(key: string, work: () => Promise<T>): Promise<T> => {
    const result = (lasts.get(key) ?? Promise.resolve()).then(work);
    const last = result
      .catch(() => {})
      .then(() => {
        if (lasts.get(key) === last) lasts.delete(key);
      });
    lasts.set(key, last);
    return result;
  };
}
