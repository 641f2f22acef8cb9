import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { verifyArchive } from '../backup/archive.ts';
import { backUpInThread } from '../backup/in-thread.ts';
import { type Restored, restoreBackup } from '../backup/restore.ts';
import { addressOf, sqliteFile } from '../db/reader.ts';
import { type Settings, StartupError } from '../settings.ts';

function readArguments(args: string[], flags: string[]) {
  const [name, ...more] = args.filter((word) => !flags.includes(word));
  const unknown = name?.startsWith('-') ? name : more[0];
  if (unknown) throw new StartupError(`Unknown argument ${unknown}. See --help.`);
  if (!name) throw new StartupError("Give the backup's file. See --help.");
  return {
    file: resolve(name),
    replace: args.includes('--replace'),
    check: args.includes('--check'),
    undoRevocations: args.includes('--undo-revocations'),
    undoErasures: args.includes('--undo-erasures'),
  };
}

const failure = (what: string) => (error: NodeJS.ErrnoException) => {
  throw error instanceof StartupError ? error : new StartupError(`${what}: ${error.message || error.code}`);
};

export async function backup(settings: Settings, args: string[]): Promise<void> {
  const { file, replace } = readArguments(args, ['--replace']);
  if (existsSync(file) && !replace)
    throw new StartupError(`${file} exists. Choose another name, or add --replace.`);
  if (!settings.databaseUrl && !existsSync(sqliteFile(settings.dataFolder)))
    throw new StartupError(
      `There is no database in ${settings.dataFolder}. Set VISITOR_SIGN_DATA and DATABASE_URL as they are for the server.`,
    );
  const order = { ...addressOf(settings), file, madeAt: Date.now() };
  const bytes = await backUpInThread(order).catch(failure('No backup was made'));
  console.log(`Backed up to ${file} (${Math.max(bytes / 1e6, 0.1).toFixed(1)} MB).`);
  console.log("It holds visitors' details and the server's secret, unencrypted. Keep it safe.");
}

function report(restored: Restored): string {
  const { madeAt, setAside, leftOut, heldMessages, runningEmergencies, keptRevocations } = restored;
  return [
    `Restored the backup of ${madeAt}.`,
    setAside && `What was there before is in ${setAside}. Delete that folder once all is well.`,
    leftOut.length > 0 && `Left out, as they are not Visitor Sign's tables: ${leftOut.join(', ')}.`,
    heldMessages > 0 &&
      `Messages held back, as they may have gone out already: ${heldMessages}. Diagnostics has Retry for each.`,
    runningEmergencies > 0 &&
      'An emergency was running then. It goes on, with its messages, until someone ends it in the console.',
    keptRevocations > 0 &&
      `Users, keys and kiosks that stay removed, or keep a later password: ${keptRevocations}. To have them as they were, restore again with --undo-revocations.`,
    restored.erasesAgain &&
      'Whoever was erased since is erased again when the server starts. To have them back, restore again with --undo-erasures.',
    restored.signedOut && 'Everyone must sign in to the console again.',
    'Whatever else happened after the backup is undone. If the server ran on, then once it has started:',
    '- Sign in whoever is inside and missing from On site now.',
    '- Repeat any later changes to roles, PINs and the watchlist.',
    restored.accounts.some(({ erasuresKept }) => !erasuresKept) &&
      '- Whoever was erased since then is back. Erase them again, from your own record of their requests.',
    restored.accounts.some(({ revocationsKept }) => !revocationsKept) &&
      '- Remove the users and keys, revoke the kiosks, and change the passwords that you had since then.',
    '- Pair again any kiosk that was paired since then.',
  ]
    .filter(Boolean)
    .join('\n');
}

export async function restore(settings: Settings, args: string[]): Promise<void> {
  const { file, check, ...choices } = readArguments(args, [
    '--replace',
    '--check',
    '--undo-revocations',
    '--undo-erasures',
  ]);
  if (check) {
    const { madeAt, version } = await verifyArchive(file);
    return console.log(`${file} is whole. Version ${version} made it at ${madeAt}.`);
  }
  const order = { ...addressOf(settings), file, ...choices, now: Date.now() };
  console.log(report(await restoreBackup(order).catch(failure('The restore failed'))));
}
