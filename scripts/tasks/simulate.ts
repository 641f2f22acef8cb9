import { join } from 'node:path';
import { root } from '../lib/paths.ts';
import { handOver } from '../lib/run.ts';

const main = join(root, 'apps', 'server', 'src', 'testing', 'simulation', 'main.ts');

export const run = (args: string[]) => handOver([process.execPath, main, ...args]);
