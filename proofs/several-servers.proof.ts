import { withPostgres } from '../scripts/suites/postgres.ts';
import { badDay } from './support/bad-day.ts';

const SIZE = { kiosks: 30, visitors: 200, rounds: 6, freeze: true };

export const measure = () => withPostgres((_url, postgres) => badDay(postgres, SIZE), { fsync: true });
