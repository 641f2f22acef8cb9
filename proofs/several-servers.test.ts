import { test } from 'node:test';
import { withPostgres } from '../scripts/suites/postgres.ts';
import { badDay } from './support/bad-day.ts';

test('three servers behind a proxy lose nothing when one is killed and PostgreSQL crashes in an emergency', () =>
  withPostgres(async (_url, postgres) => {
    await badDay(postgres, { kiosks: 3, visitors: 10, rounds: 1, freeze: false });
  }));
