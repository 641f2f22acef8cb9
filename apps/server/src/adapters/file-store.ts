import { randomUUID } from 'node:crypto';
import { access, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sharedWork } from '../jobs/shared-work.ts';
import { syncFolder } from './disk.ts';

/** Files under one folder. Names come from the server, never from a caller. */
export class FileStore {
  readonly root: string;
  /** Files that are stored together share their folder's wait for the disk. */
  readonly #syncs = sharedWork<void>();

  constructor(...root: string[]) {
    this.root = join(...root);
  }

  path(name: string): string {
    return join(this.root, name);
  }

  /** The file appears whole or not at all, and is on the disk when this resolves. */
  async put(name: string, content: string | Uint8Array | AsyncIterable<Uint8Array>): Promise<void> {
    const folder = dirname(this.path(name));
    const partial = join(folder, `.${randomUUID()}.partial`);
    await mkdir(folder, { recursive: true });
    try {
      await writeFile(partial, content, { flush: true });
      await rename(partial, this.path(name));
      await this.#syncs(folder, () => syncFolder(folder));
    } catch (error) {
      await rm(partial, { force: true });
      throw error;
    }
  }

  read(name: string): Promise<Buffer> {
    return readFile(this.path(name));
  }

  has(name: string): Promise<boolean> {
    return access(this.path(name)).then(
      () => true,
      () => false,
    );
  }

  remove(name: string): Promise<void> {
    return rm(this.path(name), { force: true });
  }
}
