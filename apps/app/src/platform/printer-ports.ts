import {
  type Address,
  MODELS,
  type Model,
  PrinterFault,
  RAW_PRINTING_PORT,
} from '@visitor-sign/core/printers';
import {
  type BrotherLine,
  brotherStatusIn,
  brotherStatusRequest,
  CONNECT_MS,
  type Outcome,
  type PrinterPorts,
  sendJob,
  sendToBrother,
  TAKE_JOB_MS,
} from '@visitor-sign/core/printing';
import TcpSocket from 'react-native-tcp-socket';
import { printerLine } from '../../modules/printer-line';

const SNMP_PORT = 161;
/** Longer than the server waits, since a tablet's Wi-Fi may be dozing. */
const SNMP_WAIT_MS = 300;

function lineTo({ host, port }: Address): BrotherLine {
  const askBrother = async () =>
    brotherStatusIn(await printerLine.ask(host, SNMP_PORT, brotherStatusRequest(), SNMP_WAIT_MS));
  return {
    // Behind any other port is a forwarder, whose SNMP is not the printer's.
    askBrother: port === RAW_PRINTING_PORT ? askBrother : undefined,
    async deliver(job) {
      const outcome = await printerLine.deliver(host, port, job ?? new Uint8Array(), CONNECT_MS, TAKE_JOB_MS);
      if (outcome !== 'read') throw new PrinterFault(outcome);
    },
  };
}

const portsTo = (address: Address): PrinterPorts => ({
  connect({ opened, data, closed }) {
    // iOS counts this limit in whole seconds.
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

/** Other printers give their status on the connection. A Brother's takes the app's own native module. */
export const sendTo = (address: Address, model: Model, job: Uint8Array | null): Promise<Outcome> =>
  MODELS[model].language === 'brother'
    ? sendToBrother(lineTo(address), job)
    : sendJob(portsTo(address), model, job);
