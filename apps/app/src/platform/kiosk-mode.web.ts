import { useEffect } from 'react';
import { useLatest } from './use-latest';

const KEY = 'kiosk-mode';

export const kioskMode = {
  isOn: () => localStorage.getItem(KEY) === 'on',
  set: (on: boolean) => localStorage.setItem(KEY, on ? 'on' : 'off'),
};

function useWindowEvents(names: readonly string[], onEvent: () => void) {
  const listener = useLatest(onEvent);
  useEffect(() => {
    for (const name of names) window.addEventListener(name, listener, { capture: true, passive: true });
    return () => {
      for (const name of names) window.removeEventListener(name, listener, { capture: true });
    };
  }, [names, listener]);
}

const TAP = ['click'];
const LEAVING = ['popstate', 'pagehide'];
const INPUT = ['pointerdown', 'keydown', 'input', 'wheel'];

/**
 * Keeps one spare history entry for Back to use up. It is added on a tap, since browsers skip entries that
 * a page adds by itself. `pagehide` counts as Back, or the page could be restored with a form filled in.
 */
export function useBackGuard(onBack: () => void): void {
  useWindowEvents(TAP, () => {
    if (!history.state?.spare) history.pushState({ ...history.state, spare: true }, '');
  });
  useWindowEvents(LEAVING, onBack);
}

export function useUntouchedInput(onInput: () => void): void {
  useWindowEvents(INPUT, onInput);
}
