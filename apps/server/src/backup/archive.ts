import { createHash, type Hash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';
import { StartupError } from '../settings.ts';
import { damaged, ENTRY, foreign, type Manifest, parseManifest } from './manifest.ts';

export interface Entry {
  name: string;
  size: number;
  content: AsyncIterable<Buffer> | Buffer[];
}

const CHUNK_BYTES = 256 * 1024;
/** Files are streamed, and all else is read whole. */
const MAX_TEXT_BYTES = 64 * 1024 * 1024;

export function textEntry(name: string, value: string): Entry {
  const bytes = Buffer.from(value);
  return { name, size: bytes.length, content: [bytes] };
}

async function* hashed({ name, size, content }: Entry, hash: Hash): AsyncGenerator<Buffer> {
  hash.update(`${name}\n${size}\n`);
  for await (const chunk of content) {
    hash.update(chunk);
    yield chunk;
  }
}

/** A `.tar.gz` of the entries and then their digest. Each is asked for only when the last has been taken. */
export function packArchive(entries: AsyncIterable<Entry>): Readable {
  const archive = pack();
  const add = ({ name, size, content }: Entry) =>
    new Promise<void>((resolve, reject) => {
      const done = (error?: Error | null) => (error ? reject(error) : resolve());
      pipeline(content, archive.entry({ name, size, mode: 0o600 }, done), (error) => error && reject(error));
    });
  async function fill() {
    const hash = createHash('sha256');
    for await (const entry of entries) await add({ ...entry, content: hashed(entry, hash) });
    await add(textEntry(ENTRY.digest, hash.digest('hex')));
    archive.finalize();
  }
  fill().catch((error) => archive.destroy(error));
  // A failure ends the gzip stream with it, which is where its reader hears of it.
  return pipeline(archive, createGzip({ level: constants.Z_BEST_SPEED, chunkSize: CHUNK_BYTES }), () => {});
}

const staysInside = (name: string) => name.split(/[/\\]/).every((part) => !['', '.', '..'].includes(part));

/** Throws at the end unless all was as written. An entry's content must be read before the next is asked for. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const archive = extract();
  const source = createReadStream(file, { highWaterMark: CHUNK_BYTES });
  pipeline(source, createGunzip({ chunkSize: CHUNK_BYTES }), archive, () => {});
  const hash = createHash('sha256');
  let [first, sealed] = [true, false];
  for await (const content of archive) {
    const { name, size = 0, type } = content.header;
    if (first && name !== ENTRY.manifest) throw foreign(file);
    first = false;
    const tooLarge = !name.startsWith(ENTRY.files) && size > MAX_TEXT_BYTES;
    if (sealed || tooLarge || type !== 'file' || !staysInside(name))
      throw damaged(file, 'it holds an entry that no backup has');
    if (name !== ENTRY.digest)
      yield { name, size, content: hashed({ name, size, content: content as AsyncIterable<Buffer> }, hash) };
    else if ((await text(content)) === hash.digest('hex')) sealed = true;
    else throw damaged(file, 'its contents do not match its checksum');
  }
  if (!sealed) throw first ? foreign(file) : damaged(file, 'it ends before its checksum');
}

export async function readText({ content }: Entry): Promise<string> {
  return Buffer.concat(await Array.fromAsync(content)).toString();
}

function explain(file: string, error: NodeJS.ErrnoException, begun: boolean): StartupError {
  if (error instanceof StartupError) return error;
  if (error.syscall) return new StartupError(`Cannot read ${file} (${error.code}).`);
  if (error.code === 'Z_BUF_ERROR') return damaged(file, 'it is cut short');
  const isOtherFormat = error.code !== 'Z_DATA_ERROR' || error.message === 'incorrect header check';
  return !begun && isOtherFormat ? foreign(file) : damaged(file, 'its contents have been altered');
}

/** Reads every byte and keeps none. Throws an error that names the cause unless this version can restore it. */
export async function verifyArchive(file: string): Promise<Manifest> {
  let manifest: Manifest | undefined;
  let hasSecret = false;
  try {
    for await (const entry of readArchive(file)) {
      hasSecret ||= entry.name === ENTRY.secret;
      if (manifest) for await (const _ of entry.content);
      else manifest = parseManifest(file, await readText(entry));
    }
  } catch (error) {
    throw explain(file, error as Error, manifest !== undefined);
  }
  if (!manifest || !hasSecret) throw damaged(file, 'it lacks the secret');
  return manifest;
}
