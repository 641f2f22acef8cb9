import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';

const digests = (text: string) =>
  (['hex', 'base64'] as const).map((form) => createHash('sha256').update(text).digest(form));

/** Stands in front of the server, and after `release` serves a build whose pages differ. It lets no socket through. */
export async function releaseProxy(serverUrl: string) {
  const replaced = new Map<string, { type: string; text: string }>();
  const proxy = createServer((incoming, outgoing) => {
    const own = replaced.get(incoming.url ?? '');
    if (own) return void outgoing.writeHead(200, { 'content-type': own.type }).end(own.text);
    const { method, headers } = incoming;
    const forward = request(`${serverUrl}${incoming.url}`, { method, headers }, (answer) =>
      answer.pipe(outgoing.writeHead(answer.statusCode ?? 502, answer.headers)),
    );
    incoming.pipe(forward.on('error', () => outgoing.destroy()));
  });
  proxy.on('upgrade', (_, socket) => socket.destroy());
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    async release(name: string) {
      const read = async (path: string) => (await fetch(serverUrl + path)).text();
      let worker = await read('/service-worker.js');
      for (const path of ['/index.html', '/kiosk.html']) {
        const old = await read(path);
        const page = old.replace('<html', `<html data-release="${name}"`);
        worker = digests(old).reduce(
          (text, digest, at) => text.replace(digest, digests(page)[at] ?? ''),
          worker,
        );
        replaced.set(path, { type: 'text/html', text: page });
      }
      replaced.set('/service-worker.js', { type: 'text/javascript', text: worker });
    },
    [Symbol.dispose]() {
      proxy.closeAllConnections();
      proxy.close();
    },
  };
}
