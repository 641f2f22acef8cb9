import { toIso } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import type { Configuration } from '../configuration/index.ts';
import { listRows, type Row } from './account-export.repository.ts';
import { type Entries, jsonEntry } from './archives.ts';
import { CATALOGUE, EXPORTED_KINDS, type TableNote } from './catalogue.ts';
import { storedFiles } from './stored-files.service.ts';

/** Few enough that reading them holds up no sign-in. */
const ROWS_AT_ONCE = 40;
const PART_BYTES = 4 * 1024 * 1024;
const IS_TIME = /^at$|At$/;
const MEDIA = /(?<="\/)media\/[\w-]+\.\w+(?=")/g;

type Exported = NonNullable<TableNote['exported']>;

function toLine({ search: _, ...row }: Row, { json = [] }: Exported): string {
  for (const [column, value] of Object.entries(row)) {
    if (typeof value === 'string' && json.includes(column)) row[column] = JSON.parse(value);
    if (typeof value === 'number' && IS_TIME.test(column)) row[column] = toIso(value);
  }
  return `${JSON.stringify(row)}\n`;
}

/** Configuration names its pictures and videos inside its `data`. */
function filesOf({ photoFile, signatureFile, data }: Row): string[] {
  const media = typeof data === 'string' ? (data.match(MEDIA) ?? []) : [];
  return [photoFile, signatureFile, ...media].filter((file) => typeof file === 'string');
}

/** A table's rows as lines of JSON, in parts, since an archive must know each file's size before it begins. */
async function* partsOf(ctx: Context, accountId: string, table: string, exported: Exported) {
  const emptyPart = () => ({ lines: [] as Buffer[], bytes: 0, files: new Set<string>() });
  let part = emptyPart();
  let after: Row | undefined;
  do {
    const rows = await listRows(ctx.db.read, accountId, table, exported, { after, limit: ROWS_AT_ONCE });
    after = rows[ROWS_AT_ONCE - 1];
    for (const row of rows) {
      if (table === 'config_records' && !EXPORTED_KINDS.includes(String(row.kind))) continue;
      const line = Buffer.from(toLine(row, exported));
      part.lines.push(line);
      part.bytes += line.length;
      for (const file of filesOf(row)) part.files.add(file);
    }
    if (part.bytes > 0 && (!after || part.bytes >= PART_BYTES)) {
      yield part;
      part = emptyPart();
    }
    await new Promise(setImmediate);
  } while (after);
}

const inArchive = (files: Set<string>) => [...files].map((file): [string, string] => [`files/${file}`, file]);

export async function* exportAccount(ctx: Context, config: Configuration): Entries {
  const account = config.publicAccount();
  const media = new Set<string>();
  yield jsonEntry('account.json', { ...account, exportedAt: toIso(ctx.now()) });
  for (const [table, { exported }] of Object.entries(CATALOGUE)) {
    let number = 0;
    for await (const { lines, files } of exported ? partsOf(ctx, account.id, table, exported) : []) {
      yield { name: `${table}/${String(++number).padStart(4, '0')}.ndjson`, content: Buffer.concat(lines) };
      // Several tables can name one picture, so those wait until the end.
      if (table === 'visits') yield* storedFiles(ctx, inArchive(files));
      else for (const file of files) media.add(file);
    }
  }
  yield* storedFiles(ctx, inArchive(media));
}
