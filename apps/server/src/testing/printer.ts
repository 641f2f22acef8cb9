import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';

export interface ReceivedJob {
  bytes: Buffer;
  /** By `performance.now()`. */
  lastByteAt: number;
}

/** A raw-port printer on loopback. It keeps what each connection sent, and can hang, answer or be switched off. */
export async function startPrinter(onJob = (_job: ReceivedJob) => {}) {
  const sockets = new Set<Socket>();
  const server = createServer({ pauseOnConnect: true }, (socket) => {
    const chunks: Buffer[] = [];
    let lastByteAt = 0;
    sockets.add(socket);
    printer.mostAtOnce = Math.max(printer.mostAtOnce, ++reading);
    printer.connections++;
    socket.on('error', () => {}).on('close', () => sockets.delete(socket));
    if (printer.hung) return void reading--;
    socket.on('data', (chunk: Buffer) => {
      lastByteAt = performance.now();
      chunks.push(chunk);
      const answer = printer.answer(chunk);
      if (answer) socket.write(answer);
    });
    socket.on('end', () => {
      reading--;
      if (chunks.length === 0) return;
      const job = { bytes: Buffer.concat(chunks), lastByteAt };
      printer.jobs.push(job);
      onJob(job);
    });
    socket.resume();
  });
  let reading = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const ownPort = (server.address() as AddressInfo).port;

  const printer = {
    host: `127.0.0.1:${ownPort}`,
    jobs: [] as ReceivedJob[],
    connections: 0,
    mostAtOnce: 0,
    /** Accepts connections and reads nothing. */
    hung: false,
    answer: (_heard: Buffer): Uint8Array | string | undefined => undefined,
    switchOn: () => once(server.listen(ownPort, '127.0.0.1'), 'listening'),
    async switchOff() {
      for (const socket of sockets) socket.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
    [Symbol.asyncDispose]: () => printer.switchOff(),
  };
  return printer;
}
