import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { HttpError } from './errors.ts';

/** Paths that can only be an API call or a file, and so never get the app's page. */
const NOT_A_PAGE = /^\/(accounts|auth|device|media|phone)\/|^[^?]*\.\w+(\?|$)/;

/** The build puts a hash of the content into the names of the files in these folders. */
const HASHED_FOLDERS = ['_expo', '_slim', 'assets'];

/** An address such as `/v/{token}`, for which the build may have made a page without the router. */
const SLIM_PAGE = /^\/([a-z-]+)\/([\w.-]+)(\?|$)/;

const KIOSK_PAGE = /^\/kiosk\/?(\?|$)/;

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // React Native for Web writes its styles at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  // An admin may link an agreement's video from elsewhere.
  mediaSrc: ["'self'", 'data:', 'blob:', 'https:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

const DEVICE_POLICY = 'camera=(self), microphone=(self), geolocation=(), payment=(), usb=()';

/** Serves the built web app, and its one page for every path that the app's router may know. */
export async function registerWeb(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { serve: false });
  await app.register(async (web) => {
    await web.register(helmet, {
      contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
      xFrameOptions: { action: 'deny' },
      // See browser-rules.ts.
      strictTransportSecurity: false,
    });
    await web.register(fastifyStatic, {
      root,
      dotfiles: 'ignore',
      preCompressed: true,
      suppressWarning: true,
      setHeaders(reply, path) {
        const hashed = HASHED_FOLDERS.some((folder) => path.startsWith(join(root, folder) + sep));
        if (path.includes('.html')) reply.header('permissions-policy', DEVICE_POLICY);
        reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
    web.setNotFoundHandler(async (request, reply) => {
      const reads = ['GET', 'HEAD'].includes(request.method);
      const [, prefix, token] = SLIM_PAGE.exec(request.url) ?? [];
      if (reads && prefix && existsSync(join(root, 'slim', `${prefix}.html`))) {
        // The door's forms then travel beside the scripts, and not after them.
        if (prefix === 'v')
          reply.header('link', `</phone/doors/${token}>; rel=preload; as=fetch; crossorigin`);
        // Such a page has one script inside it.
        const hash = await readFile(join(root, 'slim', 'script-hash.txt'), 'utf8');
        const directives = { ...CONTENT_POLICY, scriptSrc: [...CONTENT_POLICY.scriptSrc, `'${hash}'`] };
        await reply.helmet({ contentSecurityPolicy: { useDefaults: false, directives } });
        return reply.sendFile(`slim/${prefix}.html`);
      }
      if (!reads || NOT_A_PAGE.test(request.url))
        throw new HttpError(404, 'not_found', 'Nothing is at this address');
      if (!existsSync(join(root, 'index.html')))
        throw new HttpError(404, 'not_built', 'The web app is not built. Run npm run build.');
      return reply.sendFile(KIOSK_PAGE.test(request.url) ? 'kiosk.html' : 'index.html');
    });
  });
}
