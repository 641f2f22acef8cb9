import { handOver } from '../lib/run.ts';

export const run = (args: string[]) => handOver(['biome', 'check', '--error-on-warnings', ...args]);
