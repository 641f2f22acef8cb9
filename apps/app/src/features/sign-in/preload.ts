import { useCallback, useEffect, useState } from 'react';

import { type LaterSteps, loadLater } from './load-later';

let loaded: LaterSteps | undefined;

async function loadSteps(): Promise<LaterSteps> {
  loaded ??= await loadLater();
  return loaded;
}

/** Fetches the code of the steps after details, so that they show at once and without a network. */
export async function preloadSignIn(): Promise<void> {
  await (await loadSteps()).loadPassReader();
}

/** Not `React.lazy`, which keeps a failure for good and holds a loaded step back behind its fallback. */
export function useLaterSteps() {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(loaded ? 'loaded' : 'loading');
  const load = useCallback(() => {
    setStatus('loading');
    loadSteps().then(
      () => setStatus('loaded'),
      () => setStatus('failed'),
    );
  }, []);
  useEffect(() => {
    if (!loaded) load();
    else setStatus('loaded');
  }, [load]);
  return { steps: loaded, failed: status === 'failed', retry: load };
}
