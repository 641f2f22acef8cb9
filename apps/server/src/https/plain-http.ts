import type { Server, Socket } from 'node:net';

const TLS_HANDSHAKE = 0x16;
const PATIENCE_MS = 10_000;

/** Hands connections that do not begin as TLS to `plain`, so that one address and one open port serve both. */
export function divertPlainHttp(secure: Server, plain: Server, closing: AbortSignal): void {
  const handshakes = secure.listeners('connection');
  const notSecure = new Set<Socket>();
  closing.addEventListener('abort', () => {
    for (const socket of notSecure) socket.destroy();
  });
  secure.removeAllListeners('connection').on('connection', (socket: Socket) => {
    // The page is one short answer, so a plain connection needs no longer than a silent one gets.
    const deadline = setTimeout(() => socket.destroy(), PATIENCE_MS);
    const forget = () => {
      clearTimeout(deadline);
      notSecure.delete(socket);
    };
    notSecure.add(socket);
    socket.on('error', () => socket.destroy()).once('close', forget);
    socket.once('readable', () => {
      const start: Buffer | null = socket.read();
      if (!start) return socket.destroy();
      socket.unshift(start);
      if (start[0] !== TLS_HANDSHAKE) return plain.emit('connection', socket);
      forget();
      for (const handshake of handshakes) handshake.call(secure, socket);
    });
  });
}
