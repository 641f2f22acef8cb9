import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql as raw } from 'kysely';
import { testServer } from '../testing/server.ts';
import { prepared } from './prepared.ts';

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
