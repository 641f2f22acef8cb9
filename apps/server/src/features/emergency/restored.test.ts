import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@visitor-sign/core/time';
import { backUp, restoreOver } from '../../testing/backups.ts';
import { testSite } from '../../testing/site.ts';

test('after a restore, the lists of desks and tablets name the backup until an admin has checked them', async (t) => {
  const { server, api, pairKiosk } = await testSite(t);
  const kiosk = await pairKiosk();
  const marks = async () =>
    [...(await api.list('roll-calls')), ...(await kiosk.list('/device/roll-calls'))].map(
      ({ restoredFrom }) => restoredFrom,
    );
  const [file, madeAt] = [await backUp(t, server), server.now];
  assert.deepEqual(await marks(), [undefined, undefined]);
  server.travel(DAY);
  await restoreOver(server, file);
  assert.deepEqual(await marks(), [madeAt, madeAt]);
  await api.delete('restore-notice');
  assert.deepEqual(await marks(), [undefined, undefined]);
});
