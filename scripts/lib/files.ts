import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Every file under a folder, leaving out the files and folders whose names match `skip`. */
export function filesUnder(folder: string, skip?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !skip?.test(entry.name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path, skip) : [path];
    });
}
