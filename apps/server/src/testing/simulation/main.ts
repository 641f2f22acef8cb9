import { parseArgs } from 'node:util';
import { sabotage } from './sabotage.ts';

const { values } = parseArgs({
  options: {
    schedules: { type: 'string', default: '10000' },
    seed: { type: 'string', default: '1' },
    break: { type: 'string' },
  },
});
const [first, count] = [Number(values.seed), Number(values.schedules)];
if (!Number.isInteger(first) || !Number.isInteger(count) || count < 1)
  throw new Error('--seed and --schedules take whole numbers');
if (values.break) sabotage(values.break);

const { simulate } = await import('./simulate.ts');
try {
  const facts = await simulate(first, count);
  console.log(
    `All ${count} schedules from seed ${first} hold: ${facts} facts, ${Math.round(process.uptime())} s.`,
  );
} catch (error: any) {
  console.error(error.message);
  process.exitCode = 1;
}
