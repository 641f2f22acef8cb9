import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nameWords } from '@visitor-sign/core/names';
import { DAY, HOUR, localTime, toIso, zoneOffsets } from '@visitor-sign/core/time';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { addHistory } from '../../testing/history.ts';
import { addSite, testSite } from '../../testing/site.ts';
import { NEARBY } from './log.service.ts';

const START = Date.parse('2026-10-20T00:00:00Z');
const NAMES = ['Zoë Nguyễn', 'Ana Costa', 'Costa Ana', '陈美玲', 'ليلى حداد', 'Ben Okafor'];
const pick = fc.constantFrom;
const address = (path, filter) => `${path}?${new URLSearchParams(filter)}`;

/** More visits than the request thread looks through, in two zones, across both of their clock changes. */
async function busySite(t) {
  const site = await testSite(t);
  const west = await site.api.post('buildings', {
    name: 'West',
    timezone: 'America/Los_Angeles',
    country: 'US',
  });
  const otherType = await site.api.post('visitor-types', { buildingId: west.id, name: 'Guest' });
  const arbitrary = fc.record({
    building: pick(site.building, west),
    quarter: fc.noBias(fc.nat(20 * 96)),
    stay: pick(0, HOUR, 5 * HOUR, 30 * DAY, null),
    name: pick(...NAMES),
    company: pick(null, 'Kestrel Avionics'),
    hostUserId: pick(null, site.host.id),
    channel: pick('kiosk', 'phone', 'desk'),
    flags: pick('[]', '[]', '["incomplete"]'),
    signedOutBy: pick('kiosk', 'auto'),
    aliasOf: pick(null, null, null, null, 'another'),
  });
  const sampled = await fc.sample(fc.noBias(arbitrary), { seed: 7, numRuns: NEARBY + 700 });
  const drafts = sampled.map(({ quarter, stay, ...visit }) => {
    const inAt = START + (quarter * HOUR) / 4;
    const end =
      stay === null ? { outAt: null, status: 'signedIn', signedOutBy: null } : { outAt: inAt + stay };
    return {
      ...visit,
      ...end,
      inAt,
      visitorTypeId: visit.building === west ? otherType.id : site.visitorType.id,
    };
  });
  const rows = await addHistory(site, [...drafts, { inAt: START - DAY, name: 'Ottoline Rare' }]);
  return { site, west, otherType, rows };
}

async function everyId(api, filter, limit = 150) {
  const ids = [];
  for (let cursor = ''; cursor !== null; ) {
    const page = await api.get(address('visits', { ...filter, limit, ...(cursor && { cursor }) }));
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.next;
  }
  return ids;
}

test('for any filter the log, its count and its CSV hold exactly the matching visits, newest first', async (t) => {
  const { site, west, otherType, rows } = await busySite(t);
  const zoneOf = (row) => zoneOffsets(row.buildingId === west.id ? west.timezone : site.building.timezone);
  const meets = {
    from: (row, day) => row.day >= day,
    to: (row, day) => row.day <= day,
    at: (row, at) => row.inAt <= Date.parse(at) && (row.outAt ?? Infinity) > Date.parse(at),
    hour: (row, hour) => localTime(zoneOf(row), row.inAt).hour() === hour,
    flagged: (row, flagged) => (row.flags !== '[]') === flagged,
    visitorTypeId: (row, ids) => ids.split(',').includes(row.visitorTypeId),
    q: (row, q) => q !== '%' && nameWords(q).every((word) => row.search.includes(word)),
  };
  const sometimes = (arbitrary) => fc.oneof({ arbitrary: fc.constant({}), weight: 3 }, arbitrary);
  const one = (name, ...values) => sometimes(pick(...values).map((value) => ({ [name]: value })));
  const filters = fc.tuple(
    sometimes(pick({ from: '2026-10-25' }, { to: '2026-11-01' }, { from: '2026-10-19', to: '2026-11-08' })),
    sometimes(fc.nat(23).map((hour) => ({ from: '2026-10-19', to: '2026-11-09', hour }))),
    one('at', toIso(START + 19 * DAY), toIso(START + 17 * DAY + HOUR)),
    one('buildingId', site.building.id, west.id),
    one('visitorTypeId', otherType.id, `${otherType.id},${site.visitorType.id}`),
    one('hostUserId', site.host.id),
    one('status', 'signedOut', 'signedIn'),
    one('channel', 'phone', 'desk'),
    one('flagged', true, false),
    one('q', 'zoe', 'costa an', '美玲', 'ليلى', 'an', 'avionics ben', 'rare', 'nobody', '%'),
  );
  const samples = (await fc.sample(fc.noBias(filters), { seed: 11, numRuns: 60 })).map((parts) =>
    Object.assign({}, ...parts),
  );
  for (const [index, filter] of [{}, { q: 'rare' }, ...samples].entries()) {
    const expected = rows
      .filter((row) => row.aliasOf === null)
      .filter((row) =>
        Object.entries(filter).every(([name, value]) => meets[name]?.(row, value) ?? row[name] === value),
      )
      .sort((a, b) => b.inAt - a.inAt || (a.id < b.id ? 1 : -1))
      .map(({ id }) => id);
    const label = JSON.stringify(filter);
    assert.deepEqual(await everyId(site.api, filter, Math.ceil(expected.length / 4) + 1), expected, label);
    assert.deepEqual(await site.api.get(address('visit-count', filter)), { count: expected.length }, label);
    if (index % 20 > 0) continue;
    const records = parse(await site.api.get(address('visits.csv', filter)), { bom: true, columns: true });
    assert.deepEqual(
      records.map((record) => record['Visit id']),
      expected,
      label,
    );
  }
});

test('every figure in analytics agrees with the log that it leads to', async (t) => {
  const { site, west, rows } = await busySite(t);
  for (const place of [{}, { buildingId: west.id }]) {
    const period = { from: '2026-10-30', to: '2026-11-08', ...place };
    const count = async (filter) =>
      (await site.api.get(address('visit-count', { ...period, ...filter }))).count;
    const report = await site.api.get(address('analytics', period));
    assert.equal(report.visits, await count({}));
    assert.equal(report.previous, await count({ from: '2026-10-20', to: '2026-10-29' }));
    assert.equal(report.days[0].previous, await count({ from: '2026-10-20', to: '2026-10-20' }));
    for (const { day, visits } of report.days) assert.equal(visits, await count({ from: day, to: day }), day);
    for (const { hour, visits } of report.hours)
      assert.equal(visits, (await everyId(site.api, { ...period, hour })).length);
    for (const { channel, visits } of report.channels) assert.equal(visits, await count({ channel }));
    const [type, ...otherTypes] = report.types;
    assert.deepEqual([type.name, otherTypes], ['Guest', []], 'types of one name count together');
    assert.equal(type.visits, await count({ visitorTypeId: type.visitorTypeId }));
    assert.deepEqual(
      report.hosts.map(({ name, visits }) => [name, visits]),
      [['Hana Lee', await count({ hostUserId: site.host.id })]],
    );

    const stays = rows
      .filter(
        (row) =>
          row.day >= period.from && row.day <= period.to && (!place.buildingId || row.buildingId === west.id),
      )
      .filter((row) => row.aliasOf === null && row.signedOutBy === 'kiosk' && row.outAt > row.inAt)
      .map((row) => row.outAt - row.inAt);
    assert.equal(report.averageStay, Math.round(stays.reduce((a, b) => a + b) / stays.length));
  }
});

test('the index follows any write: a sign-in, an anonymised visit, a moved one and a deleted one', async (t) => {
  const { site, rows } = await busySite(t);
  const count = async (filter) => (await site.api.get(address('visit-count', filter))).count;
  const rare = rows.at(-1).id;
  const change = (values) =>
    site.server.ctx.db.write(({ sql }) =>
      sql.updateTable('visits').set(values).where('id', '=', rare).execute(),
    );
  const before = await count({});
  assert.equal(await count({ q: 'ottoline' }), 1);
  await site.signIn('Ottoline New');
  assert.equal(await count({ q: 'ottoline' }), 2);
  await change({ name: null, search: '' });
  assert.deepEqual([await count({ q: 'ottoline' }), await count({})], [1, before + 1]);
  await change({ inAt: START - 9 * DAY, day: '2026-10-11' });
  assert.equal(await count({}), before + 1);
  await site.server.ctx.db.write(({ sql }) => sql.deleteFrom('visits').where('id', '=', rare).execute());
  assert.equal(await count({}), before);
});

test('reports hold only what the caller may see', async (t) => {
  const { site, west, rows } = await busySite(t);
  const inWest = rows.filter((row) => row.buildingId === west.id && !row.aliasOf).length;
  const reception = await site.as('reception', { buildingIds: [west.id] });
  const year = 'from=2026-01-01&to=2026-12-31';
  assert.equal((await reception.get('visit-count')).count, inWest);
  assert.equal((await reception.get(`analytics?${year}`)).visits, inWest);
  assert.equal(parse(await reception.get('visits.csv'), { bom: true }).length, inWest + 1);
  assert.deepEqual(await reception.list('visits?q=rare'), []);
  const employee = await site.as('employee');
  for (const path of ['visit-count', 'analytics', 'visits.csv', 'visits.pdf']) {
    await reception.refused(403, 'GET', `${path}?${year}&buildingId=${site.building.id}`);
    await employee.refused(403, 'GET', `${path}?${year}`);
  }
  const neighbour = await addSite(site.server, { email: 'other@example.com' });
  assert.equal((await neighbour.api.get(`analytics?${year}`)).visits, 0);
});

test('a reversed or absurd range is refused with its reason', async (t) => {
  const { api } = await testSite(t);
  const reason = async (path) => (await api.refused(400, 'GET', path)).message;
  for (const path of ['visits', 'visit-count', 'visits.csv', 'visits.pdf', 'analytics']) {
    assert.equal(
      await reason(`${path}?from=2027-01-12&to=2027-01-11`),
      'to: Must not be before the first day',
    );
    assert.match(
      await reason(`${path}?from=0001-01-01&to=9999-01-11`),
      /from: Must be in the years 2000 to 2099/,
    );
    assert.match(await reason(`${path}?from=2027-02-30&to=2027-03-01`), /from: Must be a date/);
  }
  assert.match(await reason('analytics?from=2001-01-01&to=2027-01-11'), /within 5 years/);
  assert.match(await reason('visits?hour=9'), /Needs a first and a last day/);
});

test('a word that every object has as a key is not an id', async (t) => {
  const { api } = await testSite(t);
  for (const word of ['__proto__', 'constructor'])
    assert.match((await api.refused(400, 'GET', `visits.pdf?buildingId=${word}`)).message, /reserved word/);
});
