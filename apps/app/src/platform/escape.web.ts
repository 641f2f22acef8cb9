import { useEffect } from 'react';

export function useEscape(close: (() => void) | null): void {
  useEffect(() => {
    if (!close) return;
    const onKeyDown = ({ key }: KeyboardEvent) => {
      // An open dialog takes the key for itself.
      if (key === 'Escape' && !document.querySelector('[aria-modal]')) close();
    };
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [close]);
}
