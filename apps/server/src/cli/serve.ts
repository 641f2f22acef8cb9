import { join } from 'node:path';
import { setupLink } from '../features/accounts/index.ts';
import { startServer } from '../server.ts';
import type { Settings } from '../settings.ts';

export async function serve(settings: Settings): Promise<void> {
  const { ctx, close } = await startServer(settings);
  // Ctrl-C can arrive more than once, so the handlers stay on while the server closes.
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

  const link = await setupLink(ctx);
  console.log(`Visitor Sign is running at ${ctx.publicUrl}`);
  console.log(
    link
      ? `Create your account with this one-use link: ${link}`
      : `Console: ${ctx.publicUrl}/admin   Kiosk: ${ctx.publicUrl}/kiosk`,
  );
  console.log(`Messages that have no other way out wait in ${join(settings.dataFolder, 'outbox')}`);

  await signalled;
  await close();
  process.exit();
}
