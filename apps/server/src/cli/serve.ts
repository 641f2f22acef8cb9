import { flushCompileCache } from 'node:module';
import { join } from 'node:path';
import { setupLink } from '../features/accounts/index.ts';
import { startServer } from '../server.ts';
import type { Settings } from '../settings.ts';

function plainHttpAdvice({ host, proxyNetworks }: Settings): string[] {
  if (/^(localhost|::1|127\.[\d.]+)$/.test(host) || proxyNetworks.length > 0) return [];
  return [
    'This is plain HTTP on a network: nothing is encrypted, and tablets withhold their cameras. Use --lan, VISITOR_SIGN_TLS_CERT, or a proxy named in VISITOR_SIGN_PROXY_NETWORKS.',
  ];
}

export async function serve(settings: Settings): Promise<void> {
  const { ctx, https, close } = await startServer(settings);
  // Ctrl-C can arrive more than once, so the handlers stay on while the server closes.
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

  const link = await setupLink(ctx);
  console.log(`Visitor Sign is running at ${ctx.publicUrl}`);
  for (const line of https?.advice(ctx) ?? plainHttpAdvice(settings)) console.log(line);
  console.log(
    link
      ? `Create your account with this one-use link: ${link}`
      : `Console: ${ctx.publicUrl}/admin   Kiosk: ${ctx.publicUrl}/kiosk`,
  );
  console.log(`Messages that have no other way out wait in ${join(settings.dataFolder, 'outbox')}`);
  flushCompileCache();

  await signalled;
  await close();
  process.exit();
}
