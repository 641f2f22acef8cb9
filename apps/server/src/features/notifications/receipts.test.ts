import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@visitor-sign/core/time';
import { eventually, testServer } from '../../testing/server.ts';
import { hasReceipt, insertReceipt } from './inbound.repository.ts';

test("a text's receipt is forgotten after 90 days", async (t) => {
  const server = await testServer(t);
  const { db } = server.ctx;
  await db.write(async ({ sql }) => {
    await insertReceipt(sql, 'old', server.now);
    await insertReceipt(sql, 'new', server.now + 2 * DAY);
  });
  server.travel(91 * DAY);
  await eventually(async () => !(await hasReceipt(db.read, 'old')));
  assert.equal(await hasReceipt(db.read, 'new'), true);
});
