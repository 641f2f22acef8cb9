import { HEARTBEAT } from '@visitor-sign/core/queue';

/**
 * Some proxies let no socket through, and then the lists are fetched at each heartbeat. They are not while the
 * server is away or overloaded, or has the socket waiting its turn: every kiosk would then be asking at once.
 * Gives the function to call whenever the socket is heard.
 */
export function pollWithoutSocket(
  refresh: () => void,
  serverAnswers: () => boolean,
  signal: AbortSignal,
): () => void {
  let heard = false;
  const timer = setInterval(() => {
    if (!heard && serverAnswers()) refresh();
    heard = false;
  }, HEARTBEAT);
  signal.addEventListener('abort', () => clearInterval(timer));
  return () => {
    heard = true;
  };
}
