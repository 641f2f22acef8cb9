import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { Api } from '../../scripts/harness/api.ts';
import { ReverseProxy } from '../../scripts/harness/proxy.ts';
import { isolatedEnv, ServerProcess } from '../../scripts/harness/server-process.ts';
import { waitFor } from '../../scripts/harness/wait.ts';
import { freePort } from '../../scripts/lib/free-port.ts';
import { serverEntry } from '../../scripts/lib/paths.ts';
import { runOrFail } from '../../scripts/lib/run.ts';

const HOLDER = `
  select application_name as name from pg_locks join pg_stat_activity using (pid)
  where locktype = 'advisory' and granted and (classid::bigint << 32 | objid::bigint) = hashtextextended($1, 7419)`;

/** Three processes, started at the same moment on an empty database and data folder, behind Caddy. */
export async function threeServers(databaseUrl: string, smtpUrl: string, cleanUp: AsyncDisposableStack) {
  const folder = mkdtempSync(join(tmpdir(), 'visitor-sign-shared-'));
  cleanUp.defer(() => rmSync(folder, { recursive: true, force: true }));
  const port = await freePort();
  const env = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    VISITOR_SIGN_DATA: folder,
    VISITOR_SIGN_URL: `http://127.0.0.1:${port}`,
    VISITOR_SIGN_PROXY_NETWORKS: '127.0.0.1/32',
  };
  const launches = [1, 2, 3].map(async () => cleanUp.use(await ServerProcess.launch(env)));
  await Promise.allSettled(launches);
  const servers = await Promise.all(launches);
  const proxy = cleanUp.use(
    await ReverseProxy.launch(
      servers.map(({ url }) => url),
      { port },
    ),
  );

  async function query<Row extends object>(text: string, values?: unknown[]) {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    return (await client.query<Row>(text, values).finally(() => client.end())).rows;
  }

  return {
    servers,
    query,
    setupUrl: `${proxy.url}/setup${new URL(servers[0]?.setupUrl ?? '').search}`,
    /** The process that has this duty, once one other than `not` has it. */
    holderOf: (duty: string, not?: ServerProcess) =>
      waitFor(
        async () => {
          const [holder] = await query<{ name: string }>(HOLDER, [duty]);
          return servers.find((server) => server !== not && holder?.name.includes(` ${server.pid}@`));
        },
        () => `a process to take over "${duty}"`,
        60_000,
      ),
    /** Another company, added by the command line while the servers run. */
    async addAccount(email: string) {
      const options = ['--company', 'Rival', '--name', 'Rita Rival', '--email', email];
      const cleared = Object.fromEntries(Object.keys(process.env).map((name) => [name, undefined]));
      const output = await runOrFail([process.execPath, serverEntry, 'create-account', ...options], {
        env: { ...cleared, ...isolatedEnv(), ...env },
      });
      return Api.login(proxy.url, { email, password: /Password: (\S+)/.exec(output)?.[1] ?? '' });
    },
  };
}
