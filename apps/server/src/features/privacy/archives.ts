import { extname } from 'node:path';
import { pipeline, Readable } from 'node:stream';
import { createGzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';

/** Each is made only when the one before it has been sent. */
export type Entries = AsyncIterable<{ name: string; content: Buffer }>;

export const jsonEntry = (name: string, value: unknown) => ({
  name,
  content: Buffer.from(JSON.stringify(value, null, 2)),
});

/** What anyone can open. Nothing is compressed, since most of it is photos. */
async function zip(entries: Entries): Promise<Readable> {
  const { Zip, ZipPassThrough } = await import('fflate');
  async function* chunks() {
    const ready: Uint8Array[] = [];
    const archive = new Zip((error, chunk) => {
      if (error) throw error;
      ready.push(chunk);
    });
    for await (const { name, content } of entries) {
      const file = new ZipPassThrough(name);
      archive.add(file);
      file.push(content, true);
      yield* ready.splice(0);
    }
    archive.end();
    yield* ready;
  }
  return Readable.from(chunks(), { objectMode: false });
}

/** Unlike a ZIP file, it has no index to hold in memory and no limit of size or count. */
async function tarball(entries: Entries): Promise<Readable> {
  const archive = (await import('tar-stream')).pack();
  async function fill() {
    for await (const { name, content } of entries)
      await new Promise<void>((resolve, reject) =>
        archive.entry({ name }, content, (error) => (error ? reject(error) : resolve())),
      );
    archive.finalize();
  }
  fill().catch((error) => archive.destroy(error));
  // A failure ends the gzip stream with it, and the reply reports that.
  return pipeline(archive, createGzip(), () => {});
}

export async function sendArchive(
  reply: FastifyReply,
  name: `${string}.${'zip' | 'tar.gz'}`,
  entries: Entries,
) {
  const isZip = extname(name) === '.zip';
  const stream = await (isZip ? zip : tarball)(entries);
  return reply
    .type(isZip ? 'application/zip' : 'application/gzip')
    .header('content-disposition', `attachment; filename="${name}"`)
    .send(stream);
}
