import { lookup } from 'node:dns/promises';
import { connect } from 'node:net';
import { type Address, isPrinterPort, RAW_PRINTING_PORT } from '@visitor-sign/core/printers';
import type { PrinterPorts } from '@visitor-sign/core/printing';
import ipaddr from 'ipaddr.js';

/** Not link-local, where cloud hosts keep their secrets, and nothing that names many machines or none. */
const PRINTER_RANGES = ['unicast', 'private', 'loopback', 'uniqueLocal', 'carrierGradeNat'];
const BROTHER_STATUS = '1.3.6.1.4.1.2435.3.3.9.1.6.1.0';
const SNMP_PORT = 161;
/** Every job waits this long for a printer that has SNMP switched off. */
const SNMP_WAIT_MS = 100;

/** `ownPorts` are those of the server and its services, refused on any host since a machine has many names. */
export function mayBePrinter({ host, port }: Address, ownPorts: readonly number[]): boolean {
  if (!isPrinterPort(port) || ownPorts.includes(port)) return false;
  return !ipaddr.isValid(host) || PRINTER_RANGES.includes(ipaddr.process(host).range());
}

/** Looks a name up once. The job must go to this very address, since a second answer could differ. */
export async function resolvePrinter({ host, port }: Address): Promise<Address | null> {
  const found = await lookup(host, { order: 'ipv4first' }).catch(() => null);
  return found && { host: found.address, port };
}

export async function askBrother({ host, port }: Address, waitMs = SNMP_WAIT_MS): Promise<Uint8Array | null> {
  const { default: snmp } = await import('net-snmp');
  const transport = host.includes(':') ? 'udp6' : 'udp4';
  const session = snmp.createSession(host, 'public', { port, transport, timeout: waitMs, retries: 0 });
  const answer = Promise.withResolvers<unknown>();
  session.on('error', () => answer.resolve(null));
  session.get([BROTHER_STATUS], (_error, values) => answer.resolve(values?.[0]?.value));
  const block = await answer.promise;
  session.close();
  return block instanceof Uint8Array ? block : null;
}

export function printerPorts({ host, port }: Address): PrinterPorts {
  return {
    connect({ opened, data, closed }) {
      const socket = connect({ host, port, noDelay: true }, opened);
      // A close follows every error, and says that there was one.
      socket
        .on('data', (bytes: Buffer) => data(bytes))
        .on('error', () => {})
        .on('close', closed);
      return {
        write: (bytes, written) => void socket.write(bytes, (error) => error || written()),
        end: () => void socket.end(),
        // A reset, so that a printer that wakes up does not print what has been reported as lost.
        drop: () => void (socket.connecting ? socket.destroy() : socket.resetAndDestroy()),
      };
    },
    after(ms, call) {
      const timer = setTimeout(call, ms);
      return () => clearTimeout(timer);
    },
    // Behind any other port is a forwarder, whose SNMP is not the printer's.
    askBrother: port === RAW_PRINTING_PORT ? () => askBrother({ host, port: SNMP_PORT }) : undefined,
  };
}
