import websocket from '@fastify/websocket';
import { CLOSE_UNAUTHORISED, type LiveEvent } from '@visitor-sign/core/live';
import { hasRole, worksIn } from '@visitor-sign/core/users';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import * as z from 'zod';
import type { Audience, Notice } from '../../bus.ts';
import { type Context, perServer } from '../../context.ts';
import { HttpError } from '../../http/errors.ts';
import { type Caller, identify } from '../access/index.ts';
import { createTurnstile } from './turnstile.ts';

const HELLO_WITHIN_MS = 10_000;
const PING_EVERY_MS = 20_000;
/** A client that falls this far behind is dropped, and loads a new snapshot when it is back. */
const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;
const CLOSE_TRY_AGAIN = 1013;

const turnstileOf = perServer(() => createTurnstile());

const hello = z.object({ token: z.string() });

function isFor(caller: Caller, audience: Audience): boolean {
  if (caller.kind === 'kiosk')
    return audience.to === 'kiosks' && (audience.buildingId ?? caller.buildingId) === caller.buildingId;
  if (audience.to === 'user')
    return audience.userId === caller.id && (audience.only ?? caller.role) === caller.role;
  return (
    audience.to === 'staff' &&
    hasRole(caller, audience.least) &&
    (!audience.buildingId || worksIn(caller, audience.buildingId))
  );
}

async function follow(
  ctx: Context,
  socket: WebSocket,
  token: string,
  end: (error: unknown) => void,
): Promise<void> {
  let caller = await identify(ctx, token);
  if (socket.readyState !== socket.OPEN) return;
  if (!ctx.bus.isWhole) return socket.close(CLOSE_TRY_AGAIN);

  function send(event: LiveEvent) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(JSON.stringify(event));
  }

  // Notices wait their turn behind a new check of access, so none slips out under rights that have gone.
  let turn = Promise.resolve();
  let waiting = 0;
  function handle(notice: Notice) {
    // Every socket of the account sees every notice, and most are for others.
    const isForOthers =
      notice.kind === 'event'
        ? !isFor(caller, notice.audience)
        : notice.kind === 'access' && notice.id !== caller.id;
    if (waiting === 0 && isForOthers) return;
    waiting += 1;
    turn = turn
      .then(async () => {
        if (notice.kind === 'event') return isFor(caller, notice.audience) ? send(notice.event) : undefined;
        if (notice.kind === 'gap') return socket.close(CLOSE_TRY_AGAIN);
        if (notice.id !== caller.id) return;
        const before = caller;
        caller = await identify(ctx, token);
        if (rightsOf(before) !== rightsOf(caller)) socket.close(CLOSE_TRY_AGAIN);
      })
      .catch(end)
      .then(() => void waiting--);
  }

  const unsubscribe = ctx.bus.subscribe(caller.accountId, handle);
  const pings = setInterval(() => {
    handle({ kind: 'access', id: caller.id });
    send({ type: 'ping' });
  }, PING_EVERY_MS);
  socket.once('close', () => {
    unsubscribe();
    clearInterval(pings);
  });
  const ready = () => send({ type: 'ready' });
  const leaveLine = caller.kind === 'kiosk' ? turnstileOf(ctx)(ready) : void ready();
  if (!leaveLine) return;
  // It hears events meanwhile, an alarm among them, and this tells it that the line is alive.
  send({ type: 'ping' });
  socket.once('close', leaveLine);
}

/** With other rights a client's snapshot is wrong, and connecting again makes it load a new one. */
const rightsOf = (caller: Caller) =>
  caller.kind === 'staff' ? [caller.role, ...caller.buildingIds].join() : '';

/** The token comes as the first message, since an address would put it in proxies' logs. */
export async function registerLiveSocket(app: FastifyInstance, ctx: Context): Promise<void> {
  await app.register(websocket, { options: { maxPayload: 4096 } });
  app.get('/live', { websocket: true, schema: { hide: true } }, (socket) => {
    function end(error: unknown) {
      const refused =
        error instanceof HttpError || error instanceof SyntaxError || error instanceof z.ZodError;
      if (!refused) ctx.log.error({ err: error }, 'Live socket failed');
      socket.close(refused ? CLOSE_UNAUTHORISED : CLOSE_TRY_AGAIN);
    }
    const deadline = setTimeout(() => socket.close(CLOSE_TRY_AGAIN), HELLO_WITHIN_MS);
    socket.once('close', () => clearTimeout(deadline));
    socket.once('message', (message) => {
      clearTimeout(deadline);
      Promise.try(() => follow(ctx, socket, hello.parse(JSON.parse(String(message))).token, end)).catch(end);
    });
  });
}
