import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { foldName } from '@visitor-sign/core/names';
import { simpleParser } from 'mailparser';

/** A mail's words as its reader would see them, whatever their transfer encoding. */
async function decoded(bytes) {
  const { subject, text, html, attachments } = await simpleParser(bytes);
  return Buffer.concat([
    Buffer.from(`${subject} ${text} ${html}`),
    ...attachments.map(({ content }) => content),
  ]);
}

function formsOf(term) {
  if (Buffer.isBuffer(term)) return [term];
  const texts = [term, term.toLowerCase(), foldName(term).replaceAll(' ', '')];
  return texts.flatMap((text) => [Buffer.from(text), Buffer.from(text, 'utf16le')]);
}

/** Each file under the folder whose name or bytes hold one of the terms, as "file: term". */
export async function tracesIn(folder, terms): Promise<string[]> {
  const traces = [];
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    // The server may remove a file meanwhile.
    const bytes = entry.isFile() && (await readFile(path).catch(() => null));
    if (!bytes) continue;
    const views = [Buffer.from(entry.name), bytes, ...(path.endsWith('.eml') ? [await decoded(bytes)] : [])];
    for (const term of terms)
      if (formsOf(term).some((form) => views.some((view) => view.includes(form))))
        traces.push(`${relative(folder, path)}: ${term}`);
  }
  return traces;
}
