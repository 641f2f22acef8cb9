import dns, { type LookupAddress } from 'node:dns';
import ipaddr from 'ipaddr.js';
import { PermanentFailure } from './delivery.ts';

function isInside(address: string, networks: readonly string[]): boolean {
  const ip = ipaddr.process(address);
  return networks.some((network) => {
    const [base, bits] = ipaddr.parseCIDR(network);
    return base.kind() === ip.kind() && ip.match(base, bits);
  });
}

/** Public addresses are allowed, and others only inside the networks that the server's operator names. */
export function isAllowedAddress(address: string, networks: readonly string[]): boolean {
  return ipaddr.process(address).range() === 'unicast' || isInside(address, networks);
}

/** Looks the host up once. The request must go to these addresses, since a second answer could differ. */
export async function allowedAddresses(url: URL, networks: readonly string[]): Promise<LookupAddress[]> {
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const found = await dns.promises.lookup(host, { all: true });
  const allowed = found.filter(({ address }) => isAllowedAddress(address, networks));
  if (allowed.length === 0)
    throw new PermanentFailure(
      `${host} is a private address. The server's operator can allow it with VISITOR_SIGN_WEBHOOK_NETWORKS.`,
    );
  return allowed;
}
