import { EventEmitter } from 'node:events';

/** What listens on the tablet's network: by `host:port`, what each connection to it has sent. */
export const devicePrinters = new Map<string, Buffer[]>();

/** How the printers behave: whether they read what is sent, and the status block that SNMP gives. */
export const printerState = { hung: false, block: [] as number[] };

/** The app's own PrinterLine module. */
export const printerLine = {
  ask: async () => Uint8Array.from(printerState.block),
  async deliver(host: string, port: number, job: Uint8Array) {
    const jobs = devicePrinters.get(`${host}:${port}`);
    if (!jobs) return 'unreachable';
    if (printerState.hung) return 'stalled';
    jobs.push(Buffer.from(job));
    return 'read';
  },
};

/** react-native-tcp-socket. As on a device, `end` closes both ways at once, and an error brings no close. */
export const tcpSocket = {
  createConnection({ host, port }: { host: string; port: number }, opened: () => void) {
    const jobs = devicePrinters.get(`${host}:${port}`);
    const chunks: Uint8Array[] = [];
    const socket = Object.assign(new EventEmitter(), {
      write(bytes: Uint8Array, _encoding: undefined, written: () => void) {
        chunks.push(bytes);
        setTimeout(written);
      },
      end() {
        jobs?.push(Buffer.concat(chunks));
        setTimeout(() => socket.emit('close'));
      },
      destroy() {},
    });
    setTimeout(() => (jobs ? opened() : socket.emit('error', 'Connection refused')));
    return socket;
  },
};
