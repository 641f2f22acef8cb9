import { parseArgs } from 'node:util';
import manifest from '../../package.json' with { type: 'json' };
import { readSettings, type Settings, StartupError } from '../settings.ts';

const HELP = `Usage: visitor-sign [serve] [--lan]
       visitor-sign backup FILE [--replace]
       visitor-sign restore FILE [--replace [--undo-revocations] [--undo-erasures] | --check]
       visitor-sign create-account --company NAME --name OWNER --email ADDRESS [--password-stdin]
       visitor-sign reset-password --email ADDRESS [--account ID] [--clear-two-step] [--password-stdin]

--lan serves HTTPS to your own network, with a page that leads tablets and phones through trusting it.
A backup can be made while the server runs. Stop it to restore one. --replace puts the data that is there
aside, and --check only reads the file through. Users, keys and kiosks that were removed
after the backup stay removed, unless --undo-revocations is given. People who were erased after it are
erased again, unless --undo-erasures is given.
Without --password-stdin, a random password is made and printed.

Settings are environment variables:
  PORT               Port to listen on (4380)
  HOST               Address to listen on (127.0.0.1)
  VISITOR_SIGN_DATA  Folder for the database, uploads and outbox (./data)
  VISITOR_SIGN_URL   Address that people reach the server by
  DATABASE_URL       PostgreSQL, in place of SQLite
  SMTP_URL           Mail server, in place of the outbox folder
  SMTP_FROM          Sender of e-mail

The manual's page "Running the server" has those for certificates, proxies, webhooks and inbound SMS.`;

/** Each reads its own arguments, and loads only when it is run. */
const COMMANDS = new Map<string, () => Promise<(settings: Settings, args: string[]) => Promise<void>>>([
  ['backup', async () => (await import('./backups.ts')).backup],
  ['restore', async () => (await import('./backups.ts')).restore],
  ['create-account', async () => (await import('./logins.ts')).createAccount],
  ['reset-password', async () => (await import('./logins.ts')).resetPassword],
]);

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean' } },
    allowPositionals: true,
    strict: false,
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(manifest.version);
  const [name = '', ...args] = process.argv.slice(2);
  const command = await COMMANDS.get(name)?.();
  if (command) return command(readSettings(process.env), args);
  const unknown = [
    ...positionals.filter((word) => word !== 'serve'),
    ...Object.keys(values)
      .filter((name) => name !== 'lan' || values.lan !== true)
      .map((name) => `--${name}`),
  ];
  if (unknown.length > 0) throw new StartupError(`Unknown argument ${unknown[0]}. See --help.`);
  const { serve } = await import('./serve.ts');
  await serve(readSettings(process.env, { lan: values.lan === true }));
}

try {
  await main();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
