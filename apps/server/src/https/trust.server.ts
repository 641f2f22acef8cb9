import { createServer, type Server } from 'node:http';
import type { Authority } from './authority.ts';
import { CERTIFICATE_PATH, trustPage } from './trust-page.ts';
import { deviceOf } from './trust-steps.ts';

const HEADERS = {
  'cache-control': 'no-store',
  connection: 'close',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

/** All that is served without encryption: the authority's certificate, and the page on how to trust it. */
export function trustServer(authority: Authority, addressFor: (host?: string) => string): Server {
  return createServer(({ method, url = '', headers }, response) => {
    const send = (status: number, type: string, body: string | Buffer) =>
      response.writeHead(status, { ...HEADERS, 'content-type': type }).end(body);
    const address = addressFor(headers.host);
    const asked = method === 'GET' || method === 'HEAD' ? URL.parse(url, `http://${address}`) : null;
    const device = asked ? deviceOf(asked.searchParams, headers['user-agent']) : undefined;
    if (asked?.pathname === CERTIFICATE_PATH) {
      // iOS offers to install the first type. Android takes an authority only from a saved file.
      send(
        200,
        device === 'ios' ? 'application/x-x509-ca-cert' : 'application/octet-stream',
        authority.certificate.raw,
      );
    } else if (device && asked?.pathname === '/') {
      send(200, 'text/html; charset=utf-8', trustPage(authority, address, device));
    } else {
      send(
        404,
        'text/plain',
        `Visitor Sign is at https://${address}\nTo trust it first, open http://${address}\n`,
      );
    }
  });
}
