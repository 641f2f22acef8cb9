import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Settings } from '../settings.ts';
import { HttpError } from './errors.ts';

/** For answers that are data. Opened as a page, one can run nothing, and no cache keeps it. */
export const DATA_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

/** Programs send no origin, and a browser always does. A proxy may have rewritten the host. */
function isOwnOrigin({ headers: { origin }, host }: FastifyRequest, publicUrl: URL | null): boolean {
  if (origin === undefined) return true;
  const page = URL.parse(origin);
  if (!page) return false;
  return page.origin === publicUrl?.origin || page.host === URL.parse(`${page.protocol}//${host}`)?.host;
}

/** Holds for every route and socket that is registered after it. */
export function registerBrowserRules(app: FastifyInstance, settings: Settings): void {
  const publicUrl = URL.parse(settings.publicUrl ?? '');
  // The header binds every port of a name, so a server on a port of its own would break its neighbours.
  const insistsOnHttps = publicUrl?.protocol === 'https:' && !publicUrl.port;
  app.addHook('onRequest', (request, reply, done) => {
    if (insistsOnHttps) reply.header('strict-transport-security', 'max-age=31536000; includeSubDomains');
    if (!request.headers.upgrade || isOwnOrigin(request, publicUrl)) return done();
    // Node has let go of a connection that asked to be upgraded, and would never close it.
    reply.raw.once('finish', () => request.raw.socket.destroy());
    done(new HttpError(403, 'wrong_origin', "Only this server's own pages may open a socket"));
  });
}
