import type { Context } from '../../context.ts';

/** The files as an archive's entries. One that has been erased since it was listed is left out. */
export async function* storedFiles({ files }: Context, wanted: Iterable<[name: string, file: string]>) {
  for (const [name, file] of wanted) {
    const content = await files.read(file).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
    });
    if (content) yield { name, content };
  }
}
