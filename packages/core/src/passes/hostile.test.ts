import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deflateRawSync } from 'node:zlib';
import * as fc from 'fast-check';
import { makeIssuer } from '../testing/issuers.ts';
import {
  cardEnvelope,
  divocEnvelope,
  divocPass,
  euCose,
  euEnvelope,
  euPass,
  healthCard,
  icaoSeal,
} from '../testing/passes.ts';
import { inflate, MAX_DEPTH, MAX_INFLATED_BYTES, parseCbor, parseJson } from './decoding.ts';
import { judgePass, readPass, readTrustList } from './index.ts';
import { MAX_CHARACTERS } from './read.ts';

const issuer = makeIssuer('ministry');
const holder = { doses: ['2027-01-02'] };
const seeded = { seed: 2027, numRuns: Number(process.env.FUZZ_RUNS ?? 400) };
const edits = fc.array(fc.tuple(fc.nat(), fc.integer({ min: -2, max: 255 })), { minLength: 1, maxLength: 4 });

/** Overwrites bytes, drops one (-1), or cuts off the rest (-2). */
function damaged(original, changes): Buffer {
  const bytes = [...(typeof original === 'string' ? Buffer.from(original, 'latin1') : original)];
  for (const [at, byte] of changes)
    bytes.splice(at % (bytes.length || 1), byte === -2 ? bytes.length : 1, ...(byte < 0 ? [] : [byte]));
  return Buffer.from(bytes);
}

function assertReadsSomehow(codes) {
  const { kind, lastDose } = readPass(codes);
  assert.match(kind, /^(vaccination|test|recovery|other|unreadable)$/);
  assert.ok(lastDose === null || (kind === 'vaccination' && /^\d{4}-\d\d-\d\d$/.test(lastDose)));
}

test('inflation stops at its cap in every format', () => {
  assert.equal(inflate(deflateRawSync(Buffer.alloc(MAX_INFLATED_BYTES))).length, MAX_INFLATED_BYTES);
  assert.throws(() => inflate(deflateRawSync(Buffer.alloc(MAX_INFLATED_BYTES + 1))));
  const card = '{"credentialSubject":{},"vc":{"credentialSubject":{"fhirBundle":{"entry":[]}}}}';
  const kinds = (size) =>
    [cardEnvelope(issuer, card.padEnd(size)), [divocEnvelope(card.padEnd(size))]].map(
      (codes) => readPass(codes).kind,
    );
  assert.deepEqual(kinds(100_000), ['other', 'other']);
  assert.deepEqual(kinds(2_000_000), ['unreadable', 'unreadable']);
  assert.equal(readPass([euEnvelope(Buffer.alloc(2_000_000))]).kind, 'unreadable');
  assert.equal(readPass([euPass(issuer, holder).padStart(MAX_CHARACTERS + 1)]).kind, 'unreadable');
});

test('nesting stops at its cap, in JSON and in every kind of CBOR container', () => {
  const json = (depth) => `${'['.repeat(depth)}"[\\"["${']'.repeat(depth)}`;
  assert.ok(parseJson(json(MAX_DEPTH)));
  assert.throws(() => parseJson(json(MAX_DEPTH + 1)));
  for (const [open, close] of [
    ['81', ''],
    ['a100', ''],
    ['c1', ''],
    ['9f', 'ff'],
  ]) {
    const cbor = (depth) => Buffer.from(`${open.repeat(depth)}01${close.repeat(depth)}`, 'hex');
    assert.ok(parseCbor(cbor(MAX_DEPTH)));
    assert.throws(() => parseCbor(cbor(MAX_DEPTH + 1)), /Malformed/);
  }
  assert.throws(() => parseCbor(Buffer.from('9affffffff', 'hex')), /Malformed/);
});

test('any text after any prefix is read or refused', () => {
  const prefix = fc.constantFrom('', 'HC1:', 'shc:/', 'shc:/1/2/', 'NZCP:/1/', 'PK\x03\x04', '{"data":');
  const code = fc.tuple(prefix, fc.string({ unit: 'binary' })).map((parts) => parts.join(''));
  fc.assert(fc.property(fc.array(code, { maxLength: 3 }), assertReadsSomehow), seeded);
});

test('a pass damaged at any layer is read or refused', () => {
  const codes = [
    euPass(issuer, holder),
    ...healthCard(issuer, holder),
    icaoSeal(issuer, holder),
    divocPass(holder),
  ];
  const cose = euCose(issuer, holder);
  const survives = (changes) => {
    for (const code of codes) assertReadsSomehow([damaged(code, changes).toString('latin1')]);
    assertReadsSomehow([euEnvelope(damaged(cose, changes))]);
  };
  fc.assert(fc.property(edits, survives), seeded);
});

test('any JSON where a dose or a name belongs is read or refused', () => {
  const survives = (any) => {
    const resource = { resourceType: 'Immunization', status: 'completed', occurrenceDateTime: any };
    const entry = [any, { resource }, { resource: { resourceType: 'Patient', name: any } }];
    assertReadsSomehow(
      cardEnvelope(issuer, JSON.stringify({ vc: { credentialSubject: { fhirBundle: { entry } } } })),
    );
    assertReadsSomehow([
      JSON.stringify({ data: { hdr: { t: 'icao.vacc' }, msg: { pid: any, ve: [any, { vd: any }] } } }),
    ]);
    assertReadsSomehow([divocEnvelope(JSON.stringify({ credentialSubject: any, evidence: [any] }))]);
  };
  fc.assert(fc.property(fc.jsonValue(), survives), seeded);
});

test('with a trust list, no change to a pass makes an outdated dose good', () => {
  const { keys } = readTrustList(issuer.pem, 1);
  const type = { vaccToleranceDays: 10, vaccTrust: 'list' };
  const policy = { type, today: '2027-02-01', name: 'Ana Costa', keys, preview: false };
  const forged = Buffer.from(euCose(issuer, holder)).toString('latin1').replace('2027-01-02', '2027-01-30');
  assert.equal(
    judgePass([euEnvelope(damaged(forged, []))], { ...policy, type: { ...type, vaccTrust: 'date' } }),
    'allowed',
  );
  const stays = (changes) => judgePass([euEnvelope(damaged(forged, changes))], policy) !== 'allowed';
  fc.assert(fc.property(edits, stays), { ...seeded, numRuns: 100 });
});

test('a damaged certificate gives one key or none', () => {
  const survives = (changes) => {
    const base64 = damaged(issuer.certificate, changes).toString('base64');
    const list = readTrustList(`-----BEGIN CERTIFICATE-----${base64}-----END CERTIFICATE-----`, 1);
    return list === 'no_keys' || list.keys.length === 1;
  };
  fc.assert(fc.property(edits, survives), seeded);
});
