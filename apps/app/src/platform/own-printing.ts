import { createRenderer, type Renderer } from '@visitor-sign/core/badges';
import { type Printer, paperOf, readAddress } from '@visitor-sign/core/printers';
import {
  createTurns,
  encodeJob,
  failure,
  type LabelKind,
  type LabelSource,
  labelOf,
  type Outcome,
  type PrinterPorts,
  sendJob,
} from '@visitor-sign/core/printing';
import { File } from 'expo-file-system';
import TcpSocket from 'react-native-tcp-socket';
import { skiaEngine } from './skia-engine';

export interface OwnPrinting {
  /** A file that the device holds. Null if it has none. */
  readFile(uri: string): Promise<Uint8Array | null>;
  draw(kind: LabelKind, source: LabelSource, printer: Printer): Promise<Uint8Array>;
  /** Waits its turn at that printer, and only then asks for the job. A job of null is a ping. */
  send(printer: Printer, job: () => Promise<Uint8Array | null>): Promise<Outcome>;
}

const inTurn = createTurns();
let render: Renderer | undefined;

const portsTo = (address: { host: string; port: number }): PrinterPorts => ({
  connect({ opened, data, closed }) {
    const socket = TcpSocket.createConnection({ ...address, connectTimeout: 3000 }, opened);
    socket.on('data', (bytes) => typeof bytes !== 'string' && data(bytes));
    socket.on('error', () => closed(true));
    socket.on('close', (error) => closed(Boolean(error)));
    return {
      write: (bytes, written) => void socket.write(bytes, undefined, (error) => error || written()),
      // This socket cannot close half-way, so it closes without waiting for the printer to read.
      end: () => void socket.end(),
      drop: () => void socket.destroy(),
    };
  },
  after(ms, call) {
    const timer = setTimeout(call, ms);
    return () => clearTimeout(timer);
  },
});

/** How a native tablet prints with no server. Null in a browser, which cannot open a printer's port. */
export const ownPrinting: OwnPrinting | null = {
  async readFile(uri) {
    try {
      return await new File(uri).bytes();
    } catch {
      return null;
    }
  },
  async draw(kind, source, printer) {
    render ??= createRenderer(skiaEngine());
    return encodeJob(await render(labelOf(kind, source), paperOf(printer)), printer);
  },
  async send({ host, model }, job) {
    const address = readAddress(host ?? '');
    if (!address) return failure('forbidden');
    const sending = async () => sendJob(portsTo(address), model, await job());
    return inTurn(JSON.stringify(address), sending).catch(() => failure('interrupted'));
  },
};
