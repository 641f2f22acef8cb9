import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { relative } from 'node:path';
import { root } from './paths.ts';

/** Does the work unless the stamp file says that it was last done from these very files. */
export async function unlessUpToDate(stamp: string, inputs: string[], work: () => Promise<unknown>) {
  // Contents, not times: a checkout touches files without changing them.
  const hash = createHash('sha256');
  for (const file of inputs.toSorted()) hash.update(`${relative(root, file)}\0`).update(readFileSync(file));
  const fingerprint = hash.digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  await work();
  writeFileSync(stamp, fingerprint);
}
