import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 150;

/** The text once typing has paused, so that a word costs one request. */
export function useSettledText(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
