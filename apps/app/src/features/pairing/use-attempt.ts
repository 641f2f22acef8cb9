import { useRef, useState } from 'react';

export type Attempt = ReturnType<typeof useAttempt>;

/** Runs one call to the server at a time, and keeps its failure to show. */
export function useAttempt() {
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; failure?: unknown }>({ busy: false });

  function run(work: () => Promise<void>) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    const end = (failure?: unknown) => {
      running.current = false;
      setState({ busy: false, failure });
    };
    work().then(() => end(), end);
  }
  return { ...state, run, clear: () => setState({ busy: running.current }) };
}
