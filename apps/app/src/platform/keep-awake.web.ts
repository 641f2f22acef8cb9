import { useEffect } from 'react';

/** A browser drops the lock whenever the page is hidden, and Safari grants it only after a tap. */
const CHANCES = ['visibilitychange', 'click'];

export function useKeepAwake(): void {
  useEffect(() => {
    if (!('wakeLock' in navigator)) return;
    let held = Promise.resolve<WakeLockSentinel | undefined>(undefined);
    const acquire = () => {
      held = held
        .then((lock) => (lock && !lock.released ? lock : navigator.wakeLock.request('screen')))
        .catch(() => undefined);
    };
    acquire();
    for (const event of CHANCES) document.addEventListener(event, acquire);
    return () => {
      for (const event of CHANCES) document.removeEventListener(event, acquire);
      void held.then((lock) => lock?.release());
    };
  }, []);
}
