import { sessionToken } from '../../features/access/index.ts';
import { insertAccount } from '../../features/accounts/accounts.repository.ts';
import { insertUser, newUserRow } from '../../features/users/index.ts';
import { HttpError, parse } from '../../http/errors.ts';
import { testServer } from '../server.ts';
import { START, type World } from './world.ts';

export type Backend = Awaited<ReturnType<typeof startBackend>>;

class Injected extends Error {}

const overWire = (value) => (value === undefined ? undefined : JSON.parse(JSON.stringify(value)));

/**
 * The real server and database. Its routes are called with their own guards and schemas but with no socket
 * between, its jobs run only when told to, and its messages stay queued, so that a seed always plays alike.
 */
export async function startBackend(t) {
  const server = await testServer(t, { now: new Date(START).toISOString() });
  const { ctx } = server;
  await ctx.jobs.stop();
  ctx.messenger = Object.create(ctx.messenger, { closing: { value: AbortSignal.abort() } });
  let [accountId, token] = ['', ''];
  const routes = ctx.features.flatMap((feature) => feature.routes ?? []);
  const jobs = ctx.features.flatMap((feature) => feature.jobs ?? []);

  let fails = () => false;
  const { write } = ctx.db;
  ctx.db.write = (job) =>
    write(async (tx) => {
      const result = await job(tx);
      if (fails()) throw new Injected();
      return result;
    });
  const faults: unknown[] = [];
  ctx.log = Object.create(ctx.log, {
    error: { value: ({ err }) => err instanceof Injected || faults.push(err) },
  });

  /** `name` is a method and a route's pattern. `failing` is asked at each write whether to undo it. */
  async function call(world: World, name: string, sent: any = {}, failing = () => false) {
    const [method, pattern] = name.split(' ');
    const path = pattern.startsWith('/') ? pattern : `/accounts/:accountId/${pattern}`;
    const route = routes.find((one) => one.method === method && one.path === path)!;
    const params = { accountId, id: sent.id };
    const request: any = {
      params,
      ip: 'tablet',
      headers: { authorization: `Bearer ${sent.token ?? token}` },
    };
    server.now = world.now;
    fails = failing;
    try {
      const caller = await route.access.admit(ctx, request);
      const query = route.query && parse(route.query, sent.query ?? {});
      const body = route.body && parse(route.body, overWire(sent.body));
      return {
        status: 200,
        body: overWire(await route.handle({ ctx, caller, params, query, body, request })),
      };
    } catch (error) {
      if (error instanceof HttpError) return { status: error.status, body: error.body };
      ctx.log.error({ err: error });
      return { status: 500, body: {} };
    } finally {
      // Writes that the failed request had already queued die with it.
      if (failing()) await write(async () => {});
      fails = () => false;
    }
  }

  return {
    ctx,
    /** Later calls go to this account. Its owner's password is not hashed, which would take longer than the schedule. */
    async openAccount({ seed, now }: World) {
      server.now = now;
      accountId = `account${seed}`;
      const details = { name: 'Olive', email: `olive${seed}@example.com`, phone: null, department: null };
      const owner = newUserRow(accountId, { ...details, role: 'owner', buildingIds: [] }, now);
      await write(async ({ sql }) => {
        await insertAccount(sql, {
          id: accountId,
          name: 'Harbour',
          hashKey: 'key',
          configVersion: 0,
          createdAt: now,
        });
        await insertUser(sql, { ...owner, passwordHash: 'none' });
      });
      token = sessionToken(ctx, owner);
    },
    /** What went wrong on the server without being made to. */
    faults,
    call,
    async must(world: World, name: string, sent?) {
      const { status, body } = await call(world, name, sent);
      if (status !== 200) throw new Error(`${name}: ${status} ${JSON.stringify(body)}`, { cause: faults[0] });
      return body;
    },
    async signOutOverdue(world: World) {
      server.now = world.now;
      while (await jobs.find(({ name }) => name === 'auto-sign-out')!.run(ctx));
    },
    listen: (listener) =>
      ctx.bus.subscribe(accountId, (notice) => notice.kind === 'event' && listener(overWire(notice))),
  };
}
