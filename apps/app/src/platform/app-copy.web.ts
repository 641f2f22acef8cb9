import type { AppCopy } from './app-copy';

const CHECK_EVERY_MS = 60 * 60_000;

/** A page on plain HTTP has none. */
const workers: ServiceWorkerContainer | undefined = __DEV__ ? undefined : navigator.serviceWorker;
let report: ((changes: Partial<AppCopy>) => void) | undefined;

function follow({ installing, waiting, active }: ServiceWorkerRegistration) {
  if (waiting && active) report?.({ outdated: true });
  if (!installing) return;
  installing.onstatechange = () => {
    if (installing.state === 'installed' && active) report?.({ outdated: true });
    if (installing.state === 'redundant' && !workers?.controller) report?.({ held: false });
  };
}

export function checkForUpdate(): void {
  if (!report) return;
  // Registering again also mends a first download that failed.
  workers
    ?.register('/service-worker.js')
    .then((registration) => {
      registration.onupdatefound = () => follow(registration);
      follow(registration);
      return registration.update();
    })
    .catch(() => workers.controller || report?.({ held: false }));
}

export function keepAppCopy(onChange: (changes: Partial<AppCopy>) => void): void {
  if (report) return;
  report = onChange;
  if (!workers) return void onChange({ held: false });
  let controlled = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    // Another tab has taken the update.
    if (controlled) onChange({ outdated: true });
    controlled = true;
  });
  void workers.ready.then(() => onChange({ held: true }));
  checkForUpdate();
  setInterval(checkForUpdate, CHECK_EVERY_MS);
}

/** The browser may take a while to change over. Once `signal` is aborted, the page is no longer reloaded. */
export async function takeUpdate(signal?: AbortSignal): Promise<void> {
  const waiting = (await workers?.getRegistration())?.waiting;
  if (signal?.aborted) return;
  if (!waiting) return location.reload();
  waiting.addEventListener('statechange', () => waiting.state === 'activated' && location.reload(), {
    signal,
  });
  waiting.postMessage('take over');
}
