import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createQueue } from '@visitor-sign/core/queue';
import { openDatabaseAsync } from 'expo-sqlite';
import { openQueueStorage } from './queue-storage';

jest.mock('expo-sqlite', () => require('@/testing/native/sqlite').sqlite);

const FIXTURES = join(__dirname, '../../../server/fixtures');

/** As tablets have it on their disks, whatever the app comes to make. */
const TABLE =
  'CREATE TABLE writes (seq INTEGER PRIMARY KEY AUTOINCREMENT, entry TEXT NOT NULL, body TEXT NOT NULL)';

test.each(readdirSync(FIXTURES))(
  'a queue left by %s is read whole, and numbered on from its end',
  async (version) => {
    const writes = JSON.parse(readFileSync(join(FIXTURES, version, 'queue.json'), 'utf8'));
    const database = await openDatabaseAsync(`${version}.db`);
    await database.execAsync(TABLE);
    for (const { seq, entry, body } of writes)
      await database.runAsync('INSERT INTO writes VALUES (?, ?, ?)', [seq, entry, body]);

    const queue = createQueue(openQueueStorage(version), () => {});
    const read = await queue.read(await queue.scan());
    expect(read.map(({ fact }) => fact)).toEqual(
      writes.map(({ seq, body }) => ({ ...JSON.parse(body), seq })),
    );
    await queue.add({ kind: 'signOut', id: 'next', at: 0, visitId: 'visit' }, 'building');
    expect(queue.entries().at(-1).seq).toBe(writes.at(-1).seq + 1);
  },
);
