import { useRef, useState } from 'react';
import { useStrings } from '@/i18n';
import { StorageError } from '@/platform/storage-error';
import type { Ending } from './scenes';
import { strings } from './strings';

/** Runs a screen's one write, once however often it is tapped, and goes on to Done only when it is on disk. */
export function useWrite(onDone: (ending: Ending) => void, onFailure?: (message: string) => void) {
  const t = useStrings(strings);
  const started = useRef(false);
  const [failure, setFailure] = useState<string>();

  function write(record: () => Promise<unknown>, ending: Ending) {
    if (started.current) return;
    started.current = true;
    record().then(
      () => onDone(ending),
      (error) => {
        const message = t(error instanceof StorageError && error.full ? 'full' : 'notSaved');
        started.current = false;
        setFailure(message);
        onFailure?.(message);
      },
    );
  }
  return { write, failure };
}
