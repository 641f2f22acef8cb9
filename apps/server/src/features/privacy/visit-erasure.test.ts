import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../testing/server.ts';
import { testSite } from '../../testing/site.ts';
import { tracesIn } from '../../testing/traces.ts';

const ANA = { name: 'Ana Quillfeather', email: 'ana@example.org' };
const signedAs = (text) => ({ signature: { kind: 'typed', text } });

test('one visit is erased once its visitor has left, and the person goes with their last', async (t) => {
  const { api, server, signIn } = await testSite(t, { type: { signature: true } });
  const visits = [];
  for (const text of ['First mark', 'Second mark']) {
    const { id } = await signIn(ANA, signedAs(text));
    assert.match((await api.refused(409, 'DELETE', `visits/${id}`)).message, /on site/);
    await api.patch(`visits/${id}`, { status: 'signedOut' });
    visits.push(`visits/${id}`);
    server.travel(1000);
  }

  await api.delete(visits[0]);
  assert.deepEqual(
    (await api.list('visits')).map(({ name }) => name),
    [ANA.name, null],
  );
  assert.deepEqual(await tracesIn(server.dataFolder, ['First mark']), []);
  assert.match(String(await api.get(`${visits[1]}/signature`)), /Second mark/);
  assert.equal((await api.list('audit?category=privacy'))[0].action, 'visits.remove');

  await api.delete(visits[1]);
  assert.deepEqual(await api.list('people'), []);
  await eventually(async () => (await tracesIn(server.dataFolder, ['Quillfeather'])).length === 0);
});
