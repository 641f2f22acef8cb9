import dns from 'node:dns';
import { syncBuiltinESMExports } from 'node:module';
import { createServer, Socket } from 'node:net';

const LOOPBACK = { address: '127.0.0.1', family: 4 };

/**
 * Keeps this process from reaching anything but its own mock. No name is looked up, and a connection to any port
 * that is not in `open` goes to the mock, which stands for every printer, relay, directory and webhook by hanging up.
 */
export async function fenceIn(t) {
  const mock = createServer((socket) =>
    socket
      .on('error', () => {})
      .end()
      .resume(),
  );
  await new Promise<void>((resolve) => mock.listen(0, LOOPBACK.address, resolve));
  const fence = { host: LOOPBACK.address, port: mock.address().port, open: new Set<number>() };
  const database = URL.parse(process.env.TEST_DATABASE_URL ?? '');

  const restores = [];
  function replace(owner, name, stand) {
    const real = owner[name];
    owner[name] = stand;
    restores.push(() => Object.assign(owner, { [name]: real }));
  }
  const { connect } = Socket.prototype;
  replace(Socket.prototype, 'connect', function (...given) {
    const args = given.flat();
    const options = typeof args[0] === 'object' ? args[0] : { port: args[0], host: args[1] };
    if (database && String(options.port) === database.port) return connect.apply(this, given);
    const port = fence.open.has(Number(options.port)) ? options.port : fence.port;
    const onConnect = args.find((arg) => typeof arg === 'function');
    return connect.call(this, { ...options, path: undefined, host: fence.host, port }, onConnect);
  });
  const found = (options) => (options?.all ? [LOOPBACK] : LOOPBACK);
  replace(dns.promises, 'lookup', async (_name, options) => found(options));
  replace(dns, 'lookup', (_name, ...rest) =>
    process.nextTick(rest.at(-1), null, rest[0]?.all ? [LOOPBACK] : LOOPBACK.address, 4),
  );
  for (const [name, addresses] of Object.entries({ resolve4: [LOOPBACK.address], resolve6: [] }))
    replace(dns.Resolver.prototype, name, (...args) => process.nextTick(args.at(-1), null, addresses));
  syncBuiltinESMExports();

  /** Called last, once the server has stopped. */
  const lift = () =>
    t.after(() => {
      for (const restore of restores) restore();
      syncBuiltinESMExports();
      mock.close();
    });
  return { ...fence, lift };
}
