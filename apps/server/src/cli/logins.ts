import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { type ParseArgsOptionsConfig, parseArgs } from 'node:util';
import { setupInput } from '@visitor-sign/core/accounts';
import { Bus } from '../bus.ts';
import type { Context } from '../context.ts';
import { openDatabase, prepareDataFolder } from '../data-folder.ts';
import { addAccount, overridePassword } from '../features/accounts/index.ts';
import { findUsersByEmail } from '../features/users/index.ts';
import { HttpError, parse } from '../http/errors.ts';
import { type Settings, StartupError } from '../settings.ts';

type Store = Pick<Context, 'db' | 'now' | 'bus'>;

const WORD = { type: 'string' } as const;
const FLAG = { type: 'boolean', default: false } as const;

function readOptions<Options extends ParseArgsOptionsConfig>(args: string[], options: Options) {
  try {
    return parseArgs({ args, options }).values;
  } catch (error) {
    throw new StartupError(`${error instanceof Error ? error.message : error}. See --help.`);
  }
}

/** Never an argument, which would stay in the shell's history and show in the list of processes. */
const choosePassword = async (piped: boolean) =>
  piped ? (await text(process.stdin)).replace(/\r?\n$/, '') : randomBytes(12).toString('base64url');

const tellPassword = (piped: boolean, password: string) =>
  piped || console.log(`Password: ${password}\nChange it under My profile.`);

/** Works beside a running server, which looks a user up afresh for every request. */
async function withStore(settings: Settings, work: (store: Store) => Promise<void>): Promise<void> {
  await prepareDataFolder(settings.dataFolder);
  const db = await openDatabase(settings, console.error);
  try {
    await work({ db, now: Date.now, bus: new Bus() });
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    throw new StartupError(`${error.message.replace('accountName', 'company')}. See --help.`);
  } finally {
    await db.close();
  }
}

export async function createAccount(settings: Settings, args: string[]): Promise<void> {
  const options = readOptions(args, { company: WORD, name: WORD, email: WORD, 'password-stdin': FLAG });
  const password = await choosePassword(options['password-stdin']);
  await withStore(settings, async (store) => {
    const input = parse(setupInput.omit({ token: true }), {
      ...options,
      accountName: options.company,
      password,
    });
    // Signing in takes the first login that a password fits, so a second with the same one could not be reached.
    if ((await findUsersByEmail(store.db.read, input.email)).some((user) => user.passwordHash))
      throw new StartupError(`${input.email} already has a login. Use another address, or reset-password.`);
    const owner = await addAccount(store, input);
    console.log(`Created ${input.accountName} (${owner.accountId}). Its owner signs in as ${owner.email}.`);
    tellPassword(options['password-stdin'], password);
  });
}

export async function resetPassword(settings: Settings, args: string[]): Promise<void> {
  const options = readOptions(args, {
    email: WORD,
    account: WORD,
    'clear-two-step': FLAG,
    'password-stdin': FLAG,
  });
  const password = await choosePassword(options['password-stdin']);
  await withStore(settings, async (store) => {
    const { email } = parse(setupInput.pick({ email: true, password: true }), { ...options, password });
    const users = (await findUsersByEmail(store.db.read, email)).filter(
      ({ accountId }) => accountId === (options.account ?? accountId),
    );
    const [user] = users;
    if (!user) throw new StartupError(`No active user has the address ${email}.`);
    if (users.length > 1) {
      const ids = users.map(({ accountId }) => accountId).join(', ');
      throw new StartupError(`${email} is in several accounts. Add --account with one of: ${ids}`);
    }
    await overridePassword(store, user, { password, clearTwoStep: options['clear-two-step'] });
    console.log(`${user.name} has a new password, and is signed out everywhere.`);
    tellPassword(options['password-stdin'], password);
  });
}
