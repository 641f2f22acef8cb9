import { join } from 'node:path';
import { findMeasures, report } from '../lib/measures.ts';
import { root } from '../lib/paths.ts';

export function run(args: string[]) {
  const words = args.filter((arg) => arg !== '--json');
  const measures = findMeasures(join(root, 'proofs'), '.proof.ts', words);
  return report(
    measures.map(({ name, file }) => ({ name, take: async () => (await import(file)).measure() })),
    { json: args.includes('--json') },
  );
}
