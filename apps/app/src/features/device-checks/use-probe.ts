import { useCallback, useState } from 'react';
import { useLatest } from '@/platform/use-latest';

/** A check that takes a moment: its last finding, and the way to run it. */
export function useProbe<Finding>(probe: () => Promise<Finding>) {
  const [state, setState] = useState<{ busy?: true; finding?: Finding; error?: unknown }>({});
  const latest = useLatest(() => {
    probe().then(
      (finding) => setState({ finding }),
      (error) => setState({ error }),
    );
  });
  const run = useCallback(() => {
    setState({ busy: true });
    latest();
  }, [latest]);
  return { ...state, run };
}
