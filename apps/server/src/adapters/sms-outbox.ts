import { toIso } from '@visitor-sign/core/time';
import type { Delivery, Envelope } from './delivery.ts';
import type { FileStore } from './file-store.ts';

/** Writes a text as Gammu SMSD's files backend reads it: UTF-16 with a mark, and the number in the name. */
export async function writeSms(
  outbox: FileStore,
  to: string,
  text: string,
  envelope: Envelope,
): Promise<Delivery> {
  const stamp = toIso(envelope.createdAt).slice(0, 19).replace(/[-:]/g, '').replace('T', '_');
  const outboxFile = `sms/OUTM${stamp}_00_${to}_${envelope.id}.txt`;
  await outbox.put(outboxFile, Buffer.from(`\ufeff${text}`, 'utf16le'));
  return { status: 'waiting', outboxFile };
}
