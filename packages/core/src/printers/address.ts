export const RAW_PRINTING_PORT = 9100;

export interface Address {
  host: string;
  port: number;
}

const OCTET = '(?:25[0-5]|2[0-4]\\d|1\\d\\d|[1-9]?\\d)';
const IPV4 = new RegExp(`^(?:${OCTET}\\.){3}${OCTET}$`);
const IPV6 = /^(?=.*:.*:)[\da-f:.]{2,45}$/;
/** A last part that is a number would be read as an IPv4 address in one of its odd spellings. */
const NAME = /^(?:\w[\w-]{0,62}\.)*(?!(?:\d+|0x[\da-f]*)$)\w[\w-]{0,62}$/;

/** Where databases, caches, queues and container hosts listen. Some obey whatever bytes they are sent. */
const SERVICE_PORTS = [
  1433, 1521, 1883, 2049, 2181, 2375, 2376, 2379, 2380, 3306, 3389, 5432, 5672, 5900, 5984, 6379, 6432, 6443,
  9042, 9092, 9200, 9229, 9300, 10250, 11211, 27017,
];

export const isPrinterPort = (port: number): boolean => port >= 1024 && !SERVICE_PORTS.includes(port);

/** Reads `host`, `host:port`, an IPv6 address, or one in brackets with a port. Null for anything else. */
export function readAddress(typed: string): Address | null {
  const text = typed.trim().toLowerCase();
  if (IPV6.test(text)) return { host: text, port: RAW_PRINTING_PORT };
  const [, bracketed, plain = '', digits] = /^(?:\[(.+)\]|([^:]+))(?::(\d{1,5}))?$/.exec(text) ?? [];
  const port = digits === undefined ? RAW_PRINTING_PORT : Number(digits);
  const valid = bracketed ? IPV6.test(bracketed) : IPV4.test(plain) || NAME.test(plain);
  return valid && port >= 1 && port <= 65_535 ? { host: bracketed ?? plain, port } : null;
}
