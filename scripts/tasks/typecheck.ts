import { handOver, wasInterrupted } from '../lib/run.ts';

const projects = ['packages/core', 'apps/server', 'apps/app', '.'];

export async function run() {
  let failed = false;
  for (const project of projects) {
    if (wasInterrupted()) return 1;
    if ((await handOver(['tsc', '--project', project])) !== 0) failed = true;
  }
  return failed ? 1 : 0;
}
