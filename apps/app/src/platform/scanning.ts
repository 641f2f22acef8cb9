import { useEffect, useState } from 'react';
import { useLatest } from './use-latest';

/** A reader misses frames now and then, so a code has left only once it has been unseen for this long. */
const GONE_MS = 2500;
const PAUSE_MS = 120;

/** A DIVOC pass is a ZIP file, which decoding as text would damage. */
export const isZip = (code: string): boolean => code.startsWith('PK\x03\x04');

export const asLatin1 = (bytes: Uint8Array): string => String.fromCharCode(...bytes);

/** Gives a function to call with the codes in each frame. It reports a code once while it stays in view. */
export function useCodeFilter(onCode: (code: string) => void): (codes: string[]) => void {
  const [lastSeen] = useState(() => new Map<string, number>());
  return useLatest((codes: string[]) => {
    const now = performance.now();
    for (const [code, at] of lastSeen) if (now - at > GONE_MS) lastSeen.delete(code);
    for (const code of codes) {
      const known = lastSeen.has(code);
      lastSeen.set(code, now);
      if (!known) onCode(code);
    }
  });
}

/** Reads one frame after another for as long as it is mounted and has a `readFrame`. */
export function useFrameLoop(
  readFrame: (() => Promise<string[]>) | undefined,
  onCode: (code: string) => void,
) {
  const see = useCodeFilter(onCode);
  useEffect(() => {
    if (!readFrame) return;
    let mounted = true;
    const read = async () => {
      // A frame fails while the camera starts or turns, and the next one serves as well.
      const codes = await readFrame().catch(() => []);
      if (!mounted) return;
      timer = setTimeout(read, PAUSE_MS);
      see(codes);
    };
    let timer = setTimeout(read, 0);
    return () => {
      mounted = false;
      clearTimeout(timer);
    };
  }, [readFrame, see]);
}
