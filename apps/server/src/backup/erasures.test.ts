import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '@visitor-sign/core/time';
import { backUp, restoreOver } from '../testing/backups.ts';
import { inviteAna } from '../testing/invitations.ts';
import { eventually } from '../testing/server.ts';
import { testSite } from '../testing/site.ts';

const who = (name) => ({ name, email: `${name.toLowerCase()}@example.org` });
const namesIn = async (api, path) => (await api.list(path)).flatMap(({ name }) => name ?? []).sort();

test('whatever was erased after the backup is erased again, unless the restore is to undo that too', async (t) => {
  const site = await testSite(t);
  const { api, server, signIn } = site;
  const leave = ({ id }) => api.patch(`visits/${id}`, { status: 'signedOut' });
  const came = async (name) => leave(await signIn(who(name)));
  const [erased, twin, oneVisit] = [
    await came('Erin'),
    await came('Twin'),
    await came('Otto'),
    await came('Kept'),
  ];
  const inside = [await signIn(who('Ingrid')), await signIn(who('Ivo'))];
  const { invitation } = await inviteAna(site);
  server.travel(MINUTE);
  const file = await backUp(t, server);

  server.travel(MINUTE);
  await api.post(`people/${erased.personId}/merge`, { duplicateId: twin.personId });
  const invitee = await api.post('people', { name: invitation.personName, email: invitation.personEmail });
  for (const visit of inside) await leave(visit);
  for (const id of [erased.personId, invitee.id, inside[0].personId]) await api.delete(`people/${id}`);
  for (const { id } of [oneVisit, inside[1]]) await api.delete(`visits/${id}`);

  assert.equal((await restoreOver(server, file)).erasesAgain, true);
  // The backup has two of them inside, and nobody vanishes from the fire list.
  await eventually(async () => (await namesIn(api, 'visits')).join() === 'Ingrid,Ivo,Kept');
  await api.refused(404, 'GET', `pre-auths/${invitation.id}`);
  for (const visit of inside) await leave(visit);
  server.travel(HOUR);
  await eventually(async () => (await namesIn(api, 'people')).join() === 'Kept');

  const undone = await restoreOver(server, file, { undoErasures: true });
  assert.deepEqual(
    [undone.erasesAgain, (await api.get('restore-notice')).restored.erasuresKept],
    [false, false],
  );
  assert.equal((await namesIn(api, 'people')).length, 6);
});

test('an erasure that was asked for after the backup still waits, and one that was called off does not', async (t) => {
  const { api, server, signIn } = await testSite(t);
  const [asked, spared] = [await signIn(who('Asta')), await signIn(who('Spero'))].map(
    ({ personId }) => `people/${personId}`,
  );
  await api.delete(spared);
  const file = await backUp(t, server);
  await api.delete(asked);
  await api.delete(`${spared}/erasure`);
  await restoreOver(server, file);
  assert.ok((await api.get(asked)).erasureAskedAt);
  assert.equal((await api.get(spared)).erasureAskedAt, null);
});
