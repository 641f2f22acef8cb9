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
} from '@visitor-sign/core/printing';
import { File } from 'expo-file-system';
import { sendTo } from './printer-ports';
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
    const sending = async () => sendTo(address, model, await job());
    return inTurn(JSON.stringify(address), sending).catch(() => failure('interrupted'));
  },
};
