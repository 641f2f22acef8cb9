import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tableOffsets } from '@visitor-sign/core/time';
import { testSite } from '../../testing/site.ts';

test('a change keeps the fields that it does not name', async (t) => {
  const { api, visitorType } = await testSite(t, { type: { signature: true, photo: true } });
  const changed = await api.patch(`visitor-types/${visitorType.id}`, { name: 'Contractor' });
  assert.deepEqual(changed, { ...visitorType, name: 'Contractor', photo: true, photoRequired: false });
  assert.deepEqual(await api.list('visitor-types'), [changed]);
});

test('a photo is two toggles in the API, and one mode in the form that visitors get', async (t) => {
  const { api, visitorType } = await testSite(t);
  const path = `visitor-types/${visitorType.id}`;
  for (const [body, mode] of [
    [{}, 'off'],
    [{ photoRequired: true }, 'required'],
    [{ photo: true }, 'required'],
    [{ photoRequired: false }, 'optional'],
    [{ photo: false, photoRequired: true }, 'off'],
    [{ photo: 'required' }, 'required'],
  ]) {
    const { photo, photoRequired } = await api.patch(path, body);
    assert.deepEqual([photo, photoRequired], [mode !== 'off', mode === 'required']);
    assert.equal((await api.list('forms'))[0].type.photo, mode);
  }
  assert.ok((await api.refused(400, 'PATCH', path, { photo: 'yes' })).fields.photo);
});

test("a building carries its zone's offsets for devices", async (t) => {
  const offsetAt = tableOffsets((await testSite(t)).building.offsets);
  assert.deepEqual(
    ['2027-03-28T00:59:59Z', '2027-03-28T01:00:00Z'].map((time) => offsetAt(Date.parse(time))),
    [0, 60],
  );
});

test('bad configuration is refused by its field, and nothing is saved', async (t) => {
  const { api, building } = await testSite(t);
  const cases = [
    ['buildings', { name: 'A', timezone: 'Mars/Olympus' }, 'timezone'],
    ['buildings', { name: 'A', timezone: 'UTC', country: 'XX' }, 'country'],
    ['buildings', { name: 'x'.repeat(101), timezone: 'UTC' }, 'name'],
    ['buildings', { timezone: 'UTC' }, 'name'],
    ['entry-points', { name: 'A', buildingId: 'nothing' }, 'buildingId'],
    ['visitor-types', { name: 'A', buildingId: building.id, fieldIds: [building.id] }, 'fieldIds'],
    ['fields', { label: 'A', kind: 'dropdown' }, 'options'],
    [
      'fields',
      { label: 'A', kind: 'radio', options: ['Y'], rules: [{ option: 'N', action: 'deny' }] },
      'rules',
    ],
    ['agreements', { title: 'A', body: 'B', videoUrl: 'javascript:alert(1)' }, 'videoUrl'],
  ];
  for (const [path, body, field] of cases) {
    const before = await api.list(path);
    const { fields, message } = await api.refused(400, 'POST', path, body);
    assert.deepEqual(Object.keys(fields), [field]);
    assert.ok(message.startsWith(`${field}: `), message);
    assert.deepEqual(await api.list(path), before);
  }
});

test('what is in use cannot be deleted, and visits outlive what they name', async (t) => {
  const { api, building, entryPoint, addFields, signIn, pairKiosk } = await testSite(t);
  const [field] = await addFields({ label: 'Reason' });
  const kiosk = await pairKiosk();
  const visit = await signIn('Jo', { answers: { [field.id]: 'Tea' } });
  assert.match((await api.refused(409, 'DELETE', `fields/${field.id}`)).message, /Guest/);
  assert.match((await api.refused(409, 'DELETE', `entry-points/${entryPoint.id}`)).message, /Kiosk/);
  await api.delete(`kiosks/${kiosk.id}`);
  assert.match((await api.refused(409, 'DELETE', `buildings/${building.id}`)).message, /still signed in/);

  await api.patch(`visits/${visit.id}`, { status: 'signedOut' });
  await api.delete(`buildings/${building.id}`);
  await api.delete(`fields/${field.id}`);
  for (const path of ['buildings', 'entry-points', 'visitor-types', 'fields'])
    assert.deepEqual(await api.list(path), []);
  const old = await api.get(`visits/${visit.id}`);
  assert.deepEqual(
    [old.entryPointName, old.typeName, old.questions[0].label],
    ['North Door', 'Guest', 'Reason'],
  );
});

test('a visitor type is copied to another building with its express buttons, and cannot be moved there', async (t) => {
  const { api, visitorType } = await testSite(t, { type: { signature: true } });
  await api.post('express-buttons', { visitorTypeId: visitorType.id, label: 'Delivery' });
  const { id: buildingId } = await api.post('buildings', { name: 'Annex', timezone: 'UTC' });
  await api.refused(400, 'PATCH', `visitor-types/${visitorType.id}`, { buildingId });
  const copy = await api.post(`visitor-types/${visitorType.id}/copy`, { buildingId });
  assert.deepEqual(copy, { ...visitorType, id: copy.id, buildingId });
  const buttons = await api.list(`express-buttons?buildingId=${buildingId}`);
  assert.deepEqual(
    buttons.map(({ label, visitorTypeId }) => [label, visitorTypeId]),
    [['Delivery', copy.id]],
  );
});
