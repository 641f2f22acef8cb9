const SAVE_DELAY_MS = 500;

/** Gives a function that has a long list saved: at once if `durable`, and else along with the changes that follow. */
export function saver(save: () => Promise<void>, signal: AbortSignal) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timer));

  async function saveNow() {
    clearTimeout(timer);
    timer = undefined;
    if (!signal.aborted) await save();
  }
  return async (durable: boolean): Promise<void> => {
    if (durable) await saveNow();
    else timer ??= setTimeout(() => void saveNow(), SAVE_DELAY_MS);
  };
}
