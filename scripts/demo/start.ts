import { DAY } from '@visitor-sign/core/time';
import { setupLink } from '../../apps/server/src/features/accounts/index.ts';
import { alertsFeature } from '../../apps/server/src/features/alerts/index.ts';
import { startServer } from '../../apps/server/src/server.ts';
import { readSettings, type Settings } from '../../apps/server/src/settings.ts';
import { Api } from '../harness/api.ts';
import { createAccount } from '../harness/site.ts';
import { seedDemo } from './seed.ts';
import { DAYS } from './seeds/history.ts';
import { logins, PASSWORD, PIN } from './seeds/users.ts';

const owner = { ...logins.owner, password: PASSWORD, pin: PIN };

async function fill(settings: Settings) {
  // No visit can be older than its account, so the server's clock starts in the past.
  let behind = (DAYS + 1) * DAY;
  const { ctx, url, close } = await startServer({ ...settings, port: 0 }, () => Date.now() - behind);
  try {
    // Nothing is delivered meanwhile, and the months gone by raise no alerts, which would count as a flood.
    await ctx.jobs.stop();
    const { features } = ctx;
    ctx.features = features.filter((feature) => feature !== alertsFeature);
    const startAlerts = () => {
      ctx.features = features;
    };

    const link = await setupLink(ctx);
    if (!link) throw new Error(`${settings.dataFolder} holds an account already`);
    await createAccount(link, 'Halden Instruments', owner);
    behind = 0;
    return await seedDemo(await Api.login(url, owner), startAlerts);
  } finally {
    await close();
  }
}

/** Starts a server on loopback in an empty folder, with the sample company in it. */
export async function startDemo(dataDir: string, port: number, env: NodeJS.ProcessEnv = {}) {
  const settings = readSettings({
    PORT: `${port}`,
    VISITOR_SIGN_DATA: dataDir,
    VISITOR_SIGN_LOG: 'warn',
    ...env,
  });
  const seeded = await fill(settings);
  const { url, close } = await startServer(settings);
  return { ...seeded, url, close, api: await Api.login(url, owner) };
}
