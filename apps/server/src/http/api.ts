import { errorBody } from '@visitor-sign/core/common';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context.ts';
import { parse } from './errors.ts';
import { anyone, type Route } from './route.ts';

const pathPart = z.string().regex(/^[\w.-]+$/, 'Must be an id');

function schemaOf({ path, summary, access, query, body, response, status }: Route) {
  const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  return {
    summary,
    description: `For ${access.allows}.`,
    security: access === anyone ? [] : [{ bearer: [] }],
    ...(names.length > 0 && { params: z.object(Object.fromEntries(names.map((name) => [name, pathPart]))) }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(response && { [status ?? 200]: response }), '4xx': errorBody },
  };
}

function mount(app: FastifyInstance, ctx: Context, route: Route): void {
  const callers = new WeakMap<FastifyRequest, unknown>();
  app.route<{ Params: Record<string, string> }>({
    method: route.method,
    url: route.path,
    bodyLimit: route.bodyLimit,
    schema: schemaOf(route),
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
      callers.set(request, await route.access.admit(ctx, request));
    },
    async handler(request, reply) {
      const { params, query, body } = request;
      const result = await route.handle({
        ctx,
        caller: callers.get(request),
        params,
        query,
        body,
        request,
        reply,
      });
      // A handler that sends a file returns the reply, which resolves once that is over.
      if (reply.sent || reply.raw.destroyed) return reply;
      return reply.code(result === undefined ? 204 : (route.status ?? 200)).send(result);
    },
  });
}

export async function registerApi(
  app: FastifyInstance,
  ctx: Context,
  routes: readonly Route[],
): Promise<void> {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (data) => {
    try {
      return { value: parse(schema, data) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  // A handler's return type is checked against its response schema when it is compiled, not on each call.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));

  await app.register(async (json) => {
    const parseJson = json.getDefaultJsonParser('error', 'error');
    json.removeAllContentTypeParsers();
    json.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
      text ? parseJson(request, text, done) : done(null, undefined),
    );
    for (const route of routes) if (!route.upload) mount(json, ctx, route);
  });
  await app.register(async (uploads) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', (_request, _payload, done) => done(null));
    for (const route of routes) if (route.upload) mount(uploads, ctx, route);
  });
}
