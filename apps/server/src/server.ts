import type { AddressInfo } from 'node:net';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { FileStore } from './adapters/file-store.ts';
import { createMessenger } from './adapters/messenger.ts';
import { Bus } from './bus.ts';
import { joinPeers } from './cluster/join.ts';
import type { Context } from './context.ts';
import { claimDataFolder, openDatabase, prepareDataFolder } from './data-folder.ts';
import { watchRoute, withAuditTrail } from './features/audit/index.ts';
import { recordRefusedWrite } from './features/diagnostics/index.ts';
import { features } from './features/index.ts';
import { registerLiveSocket } from './features/live/index.ts';
import { observeRequests } from './features/monitoring/index.ts';
import { registerApi } from './http/api.ts';
import { registerBrowserRules } from './http/browser-rules.ts';
import { sendError } from './http/error-handler.ts';
import { registerOpenApi } from './http/openapi.ts';
import { createRateLimits } from './http/rate-limits.ts';
import { createTokens } from './http/tokens.ts';
import { registerWeb } from './http/web.ts';
import { type Https, openHttps } from './https/index.ts';
import { Scheduler } from './jobs/scheduler.ts';
import { logOptions } from './logging.ts';
import { keepPrivate } from './private-folder.ts';
import { type Settings, StartupError } from './settings.ts';
import { shutDown } from './shutdown.ts';

export interface RunningServer {
  ctx: Context;
  /** Where it listens, which a proxy may hide behind `ctx.publicUrl`. */
  url: string;
  https: Https | undefined;
  close(): Promise<void>;
}

async function listen(app: FastifyInstance, { host, port }: Settings, scheme: string): Promise<string> {
  await app.ready();
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or set PORT to another one.`
        : `Cannot listen on ${host} port ${port} (${error.code}). Check HOST and PORT.`,
    );
  });
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host.includes(':') ? `[${host}]` : host;
  return `${scheme}://${name}:${(app.server.address() as AddressInfo).port}`;
}

export async function startServer(settings: Settings, now: () => number = Date.now): Promise<RunningServer> {
  const secret = await prepareDataFolder(settings.dataFolder);
  const https = await openHttps(settings, now);
  const release = await claimDataFolder(settings);
  const app = Fastify({
    ...(https && { https: https.credentials }),
    ...logOptions(settings),
    trustProxy: settings.proxyNetworks.length > 0 && settings.proxyNetworks,
    forceCloseConnections: 'idle',
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: sendError,
  });
  const closing = new AbortController();
  const ctx: Context = {
    settings,
    publicUrl: '',
    now,
    log: app.log,
    db: withAuditTrail(
      await openDatabase(settings, (error) =>
        app.log.error({ err: error }, 'Database work failed outside a request'),
      ),
    ),
    files: new FileStore(settings.dataFolder, 'files'),
    messenger: createMessenger(settings),
    tokens: createTokens(secret, now),
    limits: createRateLimits(),
    bus: new Bus(),
    jobs: new Scheduler(),
    features,
    closing: closing.signal,
  };
  await joinPeers(ctx);

  async function close() {
    closing.abort();
    await shutDown(app, ctx);
    release();
  }

  app.setErrorHandler<FastifyError>(async (error, request, reply) => {
    await recordRefusedWrite(ctx, error, request);
    return sendError(error, request, reply);
  });
  await observeRequests(app, ctx);
  await keepPrivate(settings.dataFolder);
  registerBrowserRules(app, settings);
  await registerOpenApi(app);
  await registerWeb(app, settings.webFolder);
  await registerLiveSocket(app, ctx);
  await registerApi(app, ctx, features.flatMap((feature) => feature.routes ?? []).map(watchRoute));

  const url = await listen(app, settings, https ? 'https' : 'http').catch(async (error) => {
    await close();
    throw error;
  });
  ctx.publicUrl = settings.publicUrl ?? url;
  https?.attach(app.server, ctx);
  ctx.jobs.start(
    ctx,
    features.flatMap((feature) => feature.jobs ?? []),
  );
  return { ctx, url, https, close };
}
