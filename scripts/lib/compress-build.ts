import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesUnder } from './files.ts';

const COMPRESSIBLE = /\.(html|js|css|json|svg|wasm|ttf|ico)$/;
const PACKERS = {
  // Quality 11 is much slower, and saves little more.
  br: (bytes: Buffer) =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
  gz: (bytes: Buffer) => promisify(gzip)(bytes, { level: 9 }),
};

/** Each twin that a folder's files should have, keyed by what it is made from. */
async function twinsIn(folder: string) {
  const files = existsSync(folder) ? filesUnder(folder).filter((file) => COMPRESSIBLE.test(file)) : [];
  const twins = files.map(async (file) => {
    const bytes = await readFile(file);
    const hash = createHash('sha256').update(bytes).digest('hex');
    return Object.entries(PACKERS).map(([ending, pack]) => ({
      path: `${file}.${ending}`,
      key: `${hash}.${ending}`,
      pack: () => pack(bytes),
    }));
  });
  return (await Promise.all(twins)).flat();
}

/**
 * Writes `.br` and `.gz` twins, which the server sends as they are. Brotli is as slow as the bundler, so
 * contents that occur twice, or that the earlier build has too, are not packed again.
 */
export async function compressBuild(folder: string, earlier: string): Promise<void> {
  const packed = new Map<string, Buffer | Promise<Buffer>>();
  for (const { path, key } of await twinsIn(earlier))
    if (existsSync(path)) packed.set(key, await readFile(path));
  const writes = (await twinsIn(folder)).map(async ({ path, key, pack }) => {
    const bytes = packed.get(key) ?? pack();
    packed.set(key, bytes);
    await writeFile(path, await bytes);
  });
  await Promise.all(writes);
}
