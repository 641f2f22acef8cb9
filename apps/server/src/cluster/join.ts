import { join } from 'node:path';
import type { Context } from '../context.ts';
import { StartupError } from '../settings.ts';
import { keepFirstDigest } from './installation.repository.ts';

/** With another secret, a process would refuse every login and kiosk that the others have let in. */
async function requireSameSecret({ db, tokens, settings }: Context): Promise<void> {
  const digest = tokens.digest('installation', 'secret');
  if ((await db.write(({ sql }) => keepFirstDigest(sql, digest))) === digest) return;
  await db.close();
  throw new StartupError(
    `${join(settings.dataFolder, 'secret')} is not the secret that this database was set up with. Every server on one database must have the same data folder, so set VISITOR_SIGN_DATA to it. If that folder is lost, see "Several servers" in the manual.`,
  );
}

/** Makes this server one of those on its PostgreSQL database. It does nothing on SQLite. */
export async function joinPeers(ctx: Context): Promise<void> {
  const { peers } = ctx.db;
  if (!peers) return;
  await requireSameSecret(ctx);
  ctx.bus.shareWith(peers);
  ctx.limits.shareWith(peers);
  for (const { name, hear } of ctx.features.flatMap((feature) => feature.topics ?? []))
    peers.listen(name, (data: never) => hear(ctx, data));
}
