import { useEffect, useState } from 'react';
import { playAlert } from '@/platform/alert-sound';

const REPEAT_MS = 20_000;

/** Sounds for each newly held visitor, and again and again until it is silenced or nobody is held. */
export function useChime(heldIds: string[]): { sounding: boolean; silence(): void } {
  const [silenced, setSilenced] = useState<string[]>([]);
  const newest = heldIds.filter((id) => !silenced.includes(id)).pop();
  useEffect(() => {
    if (!newest) return;
    void playAlert();
    const timer = setInterval(playAlert, REPEAT_MS);
    return () => clearInterval(timer);
  }, [newest]);
  return { sounding: newest !== undefined, silence: () => setSilenced(heldIds) };
}
