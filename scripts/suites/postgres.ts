import { randomUUID } from 'node:crypto';
import { chown, mkdtemp, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { freePort } from '../lib/free-port.ts';
import { requireProgram } from '../lib/programs.ts';
import { run, runOrFail } from '../lib/run.ts';

/** PostgreSQL refuses to run as root. */
async function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = async (flag: string) => Number(await runOrFail(['id', flag, 'nobody']));
  return { uid: await id('-u'), gid: await id('-g') };
}

export type Postgres = {
  /** Makes an empty database, and gives its address. */
  newDatabase(): Promise<string>;
  /** Ends it as a crash would, with no checkpoint. */
  crash(): Promise<void>;
  start(): Promise<void>;
};

/** Runs `work` beside a real PostgreSQL on loopback, which is thrown away afterwards. */
export async function withPostgres<T>(
  work: (url: string, postgres: Postgres) => Promise<T>,
  { fsync = false } = {},
): Promise<T> {
  const bin = dirname(await realpath(requireProgram('postgresql')));
  const folder = await mkdtemp(join(tmpdir(), 'visitor-sign-postgres-'));
  const user = await unprivilegedUser();
  const options = { cwd: folder, user, env: { PGDATA: folder } };
  const control = join(bin, 'pg_ctl');
  const port = await freePort();
  const urlOf = (database: string) => `postgres://postgres@127.0.0.1:${port}/${database}`;
  const settings = `-h 127.0.0.1 -p ${port} -k '' -c fsync=${fsync} -c max_connections=300`;
  const postgres: Postgres = {
    async newDatabase() {
      const name = `db_${randomUUID().replaceAll('-', '')}`;
      await runOrFail([join(bin, 'psql'), urlOf('postgres'), '-c', `create database ${name}`]);
      return urlOf(name);
    },
    async crash() {
      await run([control, 'stop', '--mode', 'immediate'], options);
    },
    async start() {
      await runOrFail([control, 'start', '--wait', '--log', 'server.log', '-o', settings], options);
    },
  };
  try {
    if (user) await chown(folder, user.uid, user.gid);
    await runOrFail(
      [join(bin, 'initdb'), '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'],
      options,
    );
    await postgres.start();
    return await work(urlOf('postgres'), postgres);
  } finally {
    await postgres.crash();
    await rm(folder, { recursive: true, force: true });
  }
}
