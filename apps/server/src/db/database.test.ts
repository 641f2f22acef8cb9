import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql as raw } from 'kysely';
import { testServer } from '../testing/server.ts';
import { prepared, preparedInsert } from './prepared.ts';
import { newId } from './tables.ts';

const addAccount = ({ sql }, id) =>
  sql.insertInto('accounts').values({ id, name: id, hashKey: '', configVersion: 0, createdAt: 0 }).execute();
const accountIds = async (db) =>
  (await db.read.selectFrom('accounts').select('id').orderBy('id').execute()).map(({ id }) => id);

test('a job that fails leaves nothing, and takes no other in its commit with it', async (t) => {
  const { db } = (await testServer(t)).ctx;
  const effects = [];
  const job = (id, ...more) =>
    db.write(async (tx) => {
      tx.afterCommit(() => effects.push(id));
      for (const each of [id, ...more]) await addAccount(tx, each);
    });
  const outcomes = await Promise.allSettled([job('a'), job('b', 'a'), job('c')]);
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
  assert.deepEqual(await accountIds(db), ['a', 'c']);
  assert.deepEqual(effects, ['a', 'c']);
});

test('a prepared statement fails its own job with its own error, whatever follows it', async (t) => {
  const { db } = (await testServer(t)).ctx;
  const add = prepared((sql, { id }) =>
    sql.insertInto('accounts').values({ id, name: '', hashKey: '', configVersion: 0, createdAt: 0 }),
  );
  const job = (ids, then = () => {}) =>
    db.write(async ({ sql }) => {
      for (const id of ids) await add(sql, { id });
      await then(sql);
    });
  const [first, last, followed, thrown, after] = await Promise.allSettled([
    job(['a']),
    job(['b', 'a']),
    job(['a', 'c'], (sql) => sql.selectFrom('accounts').select('id').execute()),
    job(['d', 'a'], () => assert.fail('The job gives up')),
    job(['e']),
  ]);
  assert.deepEqual([first.status, thrown.status, after.status], ['fulfilled', 'rejected', 'fulfilled']);
  for (const { reason } of [last, followed]) assert.match(reason.message, /unique constraint/i);
  assert.deepEqual(await accountIds(db), ['a', 'e']);
});

test('any number of rows is inserted, and a bad one among them undoes only its own job', async (t) => {
  const { db } = (await testServer(t)).ctx;
  const insert = preparedInsert('accounts');
  const idsOf = (letter, length) => Array.from({ length }, (_, n) => `${letter}${1000 + n}`);
  const job = (ids) =>
    db.write(({ sql }) =>
      insert(
        sql,
        ids.map((id) => ({ id, name: `${id}'s`, hashKey: '', configVersion: 0, createdAt: 0 })),
      ),
    );
  const [, failed] = await Promise.allSettled([
    job(idsOf('a', 313)),
    job(['a1000', ...idsOf('b', 400)]),
    job(idsOf('c', 1)),
    job([]),
  ]);
  assert.match(failed.reason.message, /unique constraint/i);
  assert.deepEqual(await accountIds(db), [...idsOf('a', 313), 'c1000']);
});

test('reads that are asked for together each get their own rows, and see the writes before them', async (t) => {
  const { db } = (await testServer(t)).ctx;
  const add = prepared((sql, { id, createdAt }) =>
    sql.insertInto('accounts').values({ id, name: '', hashKey: '', configVersion: 0, createdAt }),
  );
  const find = prepared((sql, { id }) => sql.selectFrom('accounts').select('createdAt').where('id', '=', id));
  const found = await db.write(async ({ sql }) => {
    await add(sql, { id: 'a', createdAt: 1 });
    await add(sql, { id: 'b', createdAt: 2 ** 50 });
    return Promise.all(['b', 'none', 'a'].map((id) => find(sql, { id })));
  });
  assert.deepEqual(found, [[{ createdAt: 2 ** 50 }], [], [{ createdAt: 1 }]]);
});

test('a gathering step runs once in the commit, with the items of the jobs that did not fail', async (t) => {
  const { db } = (await testServer(t)).ctx;
  const step = (tx, items) => addAccount(tx, items.join('+'));
  const job = (item, fails) =>
    db.write(async (tx) => {
      tx.gather(step, item);
      assert.ok(!fails);
    });
  await Promise.allSettled([job('a'), job('b', true), job('c')]);
  assert.deepEqual(await accountIds(db), ['a+c']);

  const beside = db.write((tx) => addAccount(tx, 'beside'));
  const outcomes = await Promise.allSettled([beside, job('a+c')]);
  for (const { reason } of outcomes) assert.match(reason.message, /unique constraint/i);
  assert.deepEqual(await accountIds(db), ['a+c']);
});

test('ids are version 7 UUIDs that rise, also in one millisecond and when the clock goes back', (t) => {
  const now = Date.now() + 1000;
  t.mock.timers.enable({ apis: ['Date'], now });
  const ids = Array.from({ length: 10_000 }, newId);
  t.mock.timers.setTime(now - 500);
  ids.push(newId());
  assert.deepEqual([...new Set(ids)].sort(), ids);
  assert.equal(Number.parseInt(ids[0].replace('-', '').slice(0, 12), 16), now);
  for (const id of ids) assert.match(id, /^[\da-f]{8}-[\da-f]{4}-7[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});

test('an effect that throws stops neither the other effects nor later writes', async (t) => {
  const { db } = (await testServer(t)).ctx;
  const effects = [];
  const job = (id) =>
    db.write(async (tx) => {
      tx.afterCommit(() => assert.fail('This effect is broken'));
      tx.afterCommit(() => effects.push(id));
      await addAccount(tx, id);
    });
  await Promise.all([job('a'), job('b')]);
  await job('c');
  assert.deepEqual(effects, ['a', 'b', 'c']);
  assert.deepEqual(await accountIds(db), ['a', 'b', 'c']);
});

test('readers see nothing of a write until it is committed', async (t) => {
  const { db } = (await testServer(t)).ctx;
  const seen = await db.write(async (tx) => {
    await addAccount(tx, 'a');
    return accountIds(db);
  });
  assert.deepEqual([seen, await accountIds(db)], [[], ['a']]);
});

test('a commit waits for the disk', async (t) => {
  const { db } = (await testServer(t)).ctx;
  const [query, expected] =
    db.engine === 'sqlite'
      ? [raw`pragma synchronous`, { synchronous: 2 }]
      : [raw`show synchronous_commit`, { synchronous_commit: 'on' }];
  assert.deepEqual((await db.write(({ sql }) => query.execute(sql))).rows, [expected]);
});
