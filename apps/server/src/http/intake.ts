import type { Server } from 'node:http';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './errors.ts';

const MB = 2 ** 20;
/** A body up to this size is always taken, so heartbeats, marks and logins get through a flood of large ones. */
export const SMALL_BODY = 16 * 1024;
/** The most that any route holds of an upload at once. Larger ones go to the disk as they come. */
const MOST_HELD = 20 * MB;
const HELD_PER_ADDRESS = 32 * MB;
const HELD_IN_ALL = 96 * MB;

/** Far below any link that a visitor could use. */
const SLOWEST = { bytes: 4096, inMs: 15_000 };

/** Fastify turns off Node's own limit on how long a request may take to arrive. */
export function limitSlowRequests(server: Server): void {
  Object.assign(server, {
    headersTimeout: SLOWEST.inMs,
    requestTimeout: 30 * 60_000,
    connectionsCheckingInterval: 2000,
  });
}

/** It gets no answer, since a tablet tries again after a broken connection and not after a 4xx. */
function dropIfStalled({ raw }: FastifyRequest, reply: FastifyReply): void {
  const { socket } = raw;
  let before = socket.bytesRead;
  const watch = setInterval(() => {
    // Bytes that lie unread mean that the server is the slow one.
    const stalled = socket.bytesRead - before < SLOWEST.bytes && raw.readableLength === 0;
    if (raw.complete || socket.destroyed) clearInterval(watch);
    else if (stalled) socket.destroy();
    before = socket.bytesRead;
  }, SLOWEST.inMs);
  reply.raw.once('close', () => clearInterval(watch));
}

function busy(): HttpError {
  const error = new HttpError(429, 'rate_limited', 'Too many large requests at once. Try again in a moment.');
  error.headers['retry-after'] = '2';
  return error;
}

/** Called before a body is read. It bounds the memory that all bodies take together, and how long one may stall. */
export function createIntake() {
  const heldBy = new Map<string, number>();
  let held = 0;

  function hold(address: string, bytes: number): void {
    held += bytes;
    const own = (heldBy.get(address) ?? 0) + bytes;
    if (own > 0) heldBy.set(address, own);
    else heldBy.delete(address);
  }

  return (request: FastifyRequest, reply: FastifyReply, bodyLimit = MOST_HELD): void => {
    const { 'content-length': length = 0, 'transfer-encoding': chunked } = request.headers;
    const bytes = Math.min(chunked ? bodyLimit : Number(length), bodyLimit);
    // A caller who left while the guard ran would never give its share back.
    if (bytes === 0 || request.raw.socket.destroyed) return;
    if (!request.raw.complete) dropIfStalled(request, reply);
    if (bytes <= SMALL_BODY) return;
    const address = request.ip;
    if (held + bytes > HELD_IN_ALL || (heldBy.get(address) ?? 0) + bytes > HELD_PER_ADDRESS) throw busy();
    hold(address, bytes);
    const { socket } = request.raw;
    let released = false;
    function release() {
      socket.off('close', release);
      if (!released) hold(address, -bytes);
      released = true;
    }
    // A reply that waits behind another on its connection is never closed itself.
    socket.once('close', release);
    reply.raw.once('close', release);
  };
}

export type Intake = ReturnType<typeof createIntake>;
