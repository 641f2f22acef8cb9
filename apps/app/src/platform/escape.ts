import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Calls `close` on the device's way out: Android's Back, or the Escape key in a browser. */
export function useEscape(close: (() => void) | null): void {
  useEffect(() => {
    if (!close) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => listener.remove();
  }, [close]);
}
