import { readdir, stat } from 'node:fs/promises';
import { toIso } from '@visitor-sign/core/time';
import type { Delivery, Envelope } from './delivery.ts';
import type { FileStore } from './file-store.ts';

/** The folders of Gammu SMSD's files backend, under the outbox. */
export const SMS_FOLDERS = { out: 'sms', sent: 'sms-sent', error: 'sms-error', inbox: 'sms-inbox' } as const;

/** Gammu sends files in the order of their names, which begin with this letter. */
const priorityLetter = (priority: number) => String.fromCharCode(65 + Math.min(priority, 25));

/** Writes a text as Gammu reads it: UTF-16 with a mark, and the number in the name. */
export async function writeSms(
  outbox: FileStore,
  to: string,
  text: string,
  { id, priority, createdAt }: Envelope,
): Promise<Delivery> {
  const stamp = toIso(createdAt).slice(0, 19).replace(/[-:]/g, '').replace('T', '_');
  const outboxFile = `${SMS_FOLDERS.out}/OUT${priorityLetter(priority)}${stamp}_00_${to}_${id}.txt`;
  await outbox.put(outboxFile, Buffer.from(`\ufeff${text}`, 'utf16le'));
  return { status: 'waiting', outboxFile };
}

/** Where Gammu puts an outbox file once it has sent it, or given up. */
export const movedTo = (folder: 'sent' | 'error', outboxFile: string) =>
  outboxFile.replace(/^[^/]+/, SMS_FOLDERS[folder]);

const INBOX_NAME = /^IN\d{8}_\d{6}_\d+_(.+)_\d+\.txt$/;
/** Gammu makes a file before it fills it, so an empty one is given this long. */
const WRITING_MS = 5000;

function decode(bytes: Buffer): string {
  const encoding = { feff: 'utf-16be', fffe: 'utf-16le' }[bytes.toString('hex', 0, 2)];
  return new TextDecoder(encoding).decode(bytes);
}

/** The texts that the modem has received, oldest first. Each file stays until it is removed. */
export async function* readInbox(outbox: FileStore) {
  for (const name of (await readdir(outbox.path(SMS_FOLDERS.inbox)).catch(() => [])).sort()) {
    const from = INBOX_NAME.exec(name)?.[1];
    const file = `${SMS_FOLDERS.inbox}/${name}`;
    // Another server process may have taken it.
    const info = from && (await stat(outbox.path(file)).catch(() => null));
    if (!from || !info) continue;
    const body = decode(await outbox.read(file));
    if (body || Date.now() - info.mtimeMs > WRITING_MS) yield { file, from, body };
  }
}
