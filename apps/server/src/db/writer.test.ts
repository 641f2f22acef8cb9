import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { sql as raw } from 'kysely';
import { testServer } from '../testing/server.ts';
import { prepared } from './prepared.ts';

const step = fc.oneof(
  {
    arbitrary: fc.record({ add: fc.nat(12), rows: fc.constantFrom(1, 2, 500, 500), plain: fc.boolean() }),
    weight: 6,
  },
  { arbitrary: fc.record({ count: fc.constant(true) }), weight: 2 },
  { arbitrary: fc.record({ giveUp: fc.constant(true) }), weight: 1 },
);
const commits = fc.array(fc.array(fc.array(step, { maxLength: 4 }), { minLength: 1, maxLength: 6 }), {
  maxLength: 3,
});

const idsOf = ({ add, rows }) => Array.from({ length: rows }, (_, n) => `${add}-${n}`);

/** What is stored after the job, or null if it fails. */
function expected(stored, steps) {
  const after = new Set(stored);
  for (const one of steps) {
    if (one.giveUp || (one.rows && idsOf(one).some((id) => after.has(id)))) return null;
    for (const id of one.rows ? idsOf(one) : []) after.add(id);
  }
  return after;
}

test('whatever jobs share a commit, each stands or fails whole, as if it had run alone', async (t) => {
  const { db } = (await testServer(t)).ctx;
  await db.write(({ sql }) => raw`create table items (id text primary key, at integer)`.execute(sql));
  const items = (sql) => sql.selectFrom('items').select('id');
  let run = 0;
  const property = fc.asyncProperty(commits, async (planned) => {
    // Each run has statements that the connection has never seen.
    const at = (eb) => eb.lit(run);
    run++;
    const build = (sql, { ids }) =>
      sql.insertInto('items').values((eb) => ids.map((id) => ({ id, at: eb(at(eb), '+', 0) })));
    const insert = prepared(build, ({ ids }) => ids.length);
    const list = prepared((sql) => items(sql).where('at', '>=', at));
    const play =
      (steps) =>
      async ({ sql }) => {
        for (const one of steps) {
          assert.ok(!one.giveUp);
          if (one.count) await list(sql, {});
          else
            await (one.plain ? build(sql, { ids: idsOf(one) }).execute() : insert(sql, { ids: idsOf(one) }));
        }
      };

    await db.write(({ sql }) => sql.deleteFrom('items').execute());
    let stored = new Set();
    for (const jobs of planned) {
      const outcomes = await Promise.allSettled(jobs.map((steps) => db.write(play(steps))));
      for (const [place, steps] of jobs.entries()) {
        const after = expected(stored, steps);
        assert.equal(outcomes[place].status, after ? 'fulfilled' : 'rejected');
        if (!after) assert.match(outcomes[place].reason.message, /unique constraint|giveUp/i);
        stored = after ?? stored;
      }
      assert.deepEqual(new Set((await list(db.read, {})).map(({ id }) => id)), stored);
    }
  });
  await fc.assert(property, { seed: 11, numRuns: 40 });
});
