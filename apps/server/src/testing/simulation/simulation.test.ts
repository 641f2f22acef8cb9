import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { SABOTAGES } from './sabotage.ts';
import { simulate } from './simulate.ts';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

test('through lost, repeated and late requests, crashes and wrong clocks, every device ends with the truth', async () => {
  assert.ok((await simulate(1, onPostgres ? 20 : 200)) > 100);
});

for (const name of Object.keys(SABOTAGES))
  test(`the simulation fails when ${name} are merged wrongly`, { skip: onPostgres }, async () => {
    const command = [join(import.meta.dirname, 'main.ts'), `--break=${name}`, '--schedules=200'];
    await assert.rejects(promisify(execFile)(process.execPath, command), ({ stderr }) =>
      /Seed \d+ fails/.test(stderr),
    );
  });
