import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context.ts';

/** Decides who may call a route, before its body is read. No route exists without one. */
export interface Guard<Caller> {
  /** Who is let in, for the API document. */
  allows: string;
  admit(ctx: Context, request: FastifyRequest): Promise<Caller>;
}

export const anyone: Guard<null> = { allows: 'anyone', admit: async () => null };

type PathParams<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParams<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export interface Call<Caller, Params, Query, Body> {
  ctx: Context;
  caller: Caller;
  params: Params;
  query: Query;
  body: Body;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface RouteDefinition<Path, Caller, Query, Body, Response> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: Path;
  summary: string;
  access: Guard<Caller>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The body is a file, of any content type, and `request.raw` is left unread. */
  upload?: true;
  /** In bytes, where the usual limit is too small. */
  bodyLimit?: number;
  /** The body is a list of items that are each checked by themselves, and may hold many values in all. */
  batch?: true;
  /** Left out where there is no content, or the handler sends a file. */
  response?: z.ZodType<Response>;
  status?: 201;
  handle(call: Call<Caller, Record<PathParams<Path>, string>, Query, Body>): Promise<NoInfer<Response>>;
}

export type Route = RouteDefinition<string, unknown, unknown, unknown, unknown>;

export function route<Path extends string, Caller, Query = unknown, Body = unknown, Response = unknown>(
  definition: RouteDefinition<Path, Caller, Query, Body, Response>,
): Route {
  return definition;
}

/** A PATCH body: any of a record's fields. They are checked once they are merged into the record. */
export const changes = z.record(z.string(), z.unknown());

export const listOf = <T extends z.ZodType>(item: T) => z.object({ items: z.array(item) });

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}
