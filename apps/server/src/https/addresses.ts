import { hostname, type NetworkInterfaceInfo } from 'node:os';
import ipaddr from 'ipaddr.js';

/** All that the local authority may vouch for. The first is likeliest to be the office's own network. */
export const PRIVATE_NETWORKS = [
  '192.168.0.0/16',
  '10.0.0.0/8',
  '172.16.0.0/12',
  '100.64.0.0/10',
  '127.0.0.0/8',
];
export const PRIVATE_DOMAINS = ['localhost', 'local', 'home.arpa', 'internal'];

/** Bridges and tunnels, which a tablet in the same room is not on. */
const VIRTUAL = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|tun|utun|wg|tailscale|vEthernet)/;

export type Interfaces = NodeJS.Dict<Pick<NetworkInterfaceInfo, 'address' | 'internal'>[]>;

const networkOf = (name: string) =>
  ipaddr.IPv4.isValidFourPartDecimal(name)
    ? PRIVATE_NETWORKS.findIndex((network) => ipaddr.IPv4.parse(name).match(ipaddr.IPv4.parseCIDR(network)))
    : -1;

export const isPrivate = (name: string) =>
  networkOf(name) >= 0 || PRIVATE_DOMAINS.some((domain) => `.${name}`.endsWith(`.${domain}`));

/** This machine's private addresses, the likeliest for a tablet first and loopback last. */
export function privateAddresses(interfaces: Interfaces): string[] {
  return Object.entries(interfaces)
    .flatMap(([name, entries = []]) =>
      entries.map(({ address, internal }) => ({ address, rank: internal ? 2 : Number(VIRTUAL.test(name)) })),
    )
    .filter(({ address }) => networkOf(address) >= 0)
    .toSorted((a, b) => a.rank - b.rank || networkOf(a.address) - networkOf(b.address))
    .map(({ address }) => address);
}

/** The first label of the host name, as far as a certificate can hold it. */
export const machineName = () => /^[a-z\d][a-z\d-]{0,29}/.exec(hostname().toLowerCase())?.[0] ?? 'server';
