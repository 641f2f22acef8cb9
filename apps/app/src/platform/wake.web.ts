export function onWake(callback: () => void): () => void {
  const stop = new AbortController();
  window.addEventListener('online', callback, stop);
  window.addEventListener('offline', callback, stop);
  document.addEventListener('visibilitychange', () => document.hidden || callback(), stop);
  return () => stop.abort();
}
