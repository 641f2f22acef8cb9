import { errorBody } from '@visitor-sign/core/common';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context.ts';
import { DATA_HEADERS } from './browser-rules.ts';
import { parse } from './errors.ts';
import { createIntake, type Intake, limitSlowRequests, SMALL_BODY } from './intake.ts';
import { refuseCostlyJson } from './json-shape.ts';
import { anyone, type Route } from './route.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    batch?: true;
  }
}

const USUAL_BODY = 2 ** 20;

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

function mount(app: FastifyInstance, ctx: Context, route: Route, intake: Intake): void {
  const bodyLimit = route.bodyLimit ?? (route.access === anyone ? SMALL_BODY : USUAL_BODY);
  const callers = new WeakMap<FastifyRequest, unknown>();
  app.route<{ Params: Record<string, string> }>({
    method: route.method,
    url: route.path,
    bodyLimit,
    config: { batch: route.batch },
    schema: schemaOf(route),
    async onRequest(request, reply) {
      reply.headers(DATA_HEADERS);
      callers.set(request, await route.access.admit(ctx, request));
      intake(request, reply, route.upload ? undefined : bodyLimit);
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
  limitSlowRequests(app.server);
  const intake = createIntake();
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
    json.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
      const refusal = refuseCostlyJson(text, request.routeOptions.config.batch);
      return text && !refusal ? parseJson(request, text, done) : done(refusal, undefined);
    });
    for (const route of routes) if (!route.upload) mount(json, ctx, route, intake);
  });
  await app.register(async (uploads) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', (_request, _payload, done) => done(null));
    for (const route of routes) if (route.upload) mount(uploads, ctx, route, intake);
  });
}
