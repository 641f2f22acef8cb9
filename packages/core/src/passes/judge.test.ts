import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { base32nopad } from '@scure/base';
import { encode } from 'cborg';
import { makeIssuer } from '../testing/issuers.ts';
import { divocPass, euPass, healthCard, icaoSeal } from '../testing/passes.ts';
import { localDay, zoneOffsets } from '../time/index.ts';
import { isSomeoneElse } from './holder.ts';
import { gatherChunk, judgePass, readPass, readTrustList, samplePass } from './index.ts';

const ministry = makeIssuer('ministry');
const root = makeIssuer('root', { rsa: true });
const stranger = makeIssuer('stranger');
const keysOf = (file) => readTrustList(typeof file === 'string' ? file : JSON.stringify(file), 100).keys;
const recent = { doses: ['2026-03-01', '2027-01-02', '2026-09-01'] };
const outdated = { doses: ['2026-01-02'] };

const judge = (codes, { vaccTrust = null, ...policy } = {}) =>
  judgePass([codes].flat(), {
    type: { vaccToleranceDays: 180, vaccTrust },
    today: '2027-02-01',
    name: 'Ana Costa',
    keys: [],
    preview: false,
    ...policy,
  });
const everyFormat = (issuer, holder) => [
  [euPass(issuer, holder)],
  healthCard(issuer, holder),
  healthCard(issuer, holder, 3).reverse(),
  [icaoSeal(issuer, holder)],
  [divocPass(holder)],
];

describe('the date', () => {
  test('is the latest completed dose in every format, and a pass’s own expiry does not count', () => {
    for (const codes of everyFormat(ministry, recent)) {
      assert.deepEqual(readPass(codes), { kind: 'vaccination', lastDose: '2027-01-02' });
      assert.equal(judge(codes), 'allowed');
    }
  });

  test('is counted in the building’s days', () => {
    const inBerlin = (time) => ({ today: localDay(zoneOffsets('Europe/Berlin'), Date.parse(time)) });
    assert.equal(judge(euPass(ministry, recent), inBerlin('2027-07-01T23:30+02:00')), 'allowed');
    assert.equal(judge(euPass(ministry, recent), inBerlin('2027-07-02T00:30+02:00')), 'denied');
  });

  test('may be today, but not tomorrow', () => {
    assert.equal(judge(euPass(ministry, recent), { today: '2027-01-02' }), 'allowed');
    assert.equal(judge(euPass(ministry, recent), { today: '2027-01-01' }), 'denied');
  });

  test('is judged before the signature and the name', () => {
    for (const codes of everyFormat(stranger, outdated))
      assert.equal(judge(codes, { keys: keysOf(ministry.pem), name: 'Bo Chen' }), 'denied');
  });

  test('is missing from a test or a recovery, which are denied', () => {
    for (const group of ['t', 'r']) assert.equal(judge(euPass(ministry, recent, group)), 'denied');
  });

  test('is left to staff where it is not a whole day, or the pass is New Zealand’s', () => {
    for (const day of ['2027-01', '2027-02-30'])
      assert.equal(judge(euPass(ministry, { doses: [day] })), 'staff');
    const claims = encode({ vc: { credentialSubject: { givenName: 'Ana' } } });
    const code = `NZCP:/1/${base32nopad.encode(encode([new Uint8Array(), {}, claims, new Uint8Array(64)]))}`;
    assert.deepEqual([readPass([code]).kind, judge(code)], ['other', 'staff']);
  });
});

describe('a trust list', () => {
  const did = (publicKeyJwk) => ({
    verificationMethod: [
      { id: `did:web:example#${encodeURIComponent(ministry.keyId.toString('base64'))}`, publicKeyJwk },
    ],
  });
  const vci = (iss) => ({ issuerInfo: [{ issuer: { iss }, keys: [ministry.jwk] }] });

  test('vouches for its issuers in each of the four formats, and for nobody else', () => {
    const files = [
      `Subject: stray words\n${root.pem}${ministry.pem}`,
      { keys: [ministry.jwk] },
      did({ ...ministry.jwk, kid: undefined }),
      did({ x5c: [ministry.certificate.toString('base64')] }),
      vci('https://ministry.example'),
    ];
    const impostor = { ...ministry, sign: stranger.sign };
    for (const keys of files.map(keysOf)) {
      const verdicts = (issuer) => everyFormat(issuer, recent).map((codes) => judge(codes, { keys }));
      assert.deepEqual(verdicts(ministry), ['allowed', 'allowed', 'allowed', 'allowed', 'staff']);
      for (const issuer of [stranger, impostor])
        assert.deepEqual(new Set(verdicts(issuer)), new Set(['staff']));
    }
  });

  test('ties a key of the VCI snapshot to its issuer', () => {
    assert.equal(
      judge(healthCard(ministry, recent), { keys: keysOf(vci('https://other.example')) }),
      'staff',
    );
  });

  test('checks RSA signatures', () => {
    const keys = keysOf({ keys: [root.jwk] });
    assert.equal(judge(euPass(root, recent), { keys }), 'allowed');
    assert.equal(judge(euPass({ ...root, sign: () => root.sign('other') }, recent), { keys }), 'staff');
  });

  test('accepts a seal whose certificate a listed root has signed, and not one that only names that root', () => {
    for (const parent of [root, ministry]) {
      const keys = keysOf(parent.pem);
      const seal = icaoSeal(makeIssuer('signer', { parent }), recent);
      const namesake = makeIssuer(parent.name, { rsa: parent.rsa });
      assert.equal(judge(seal, { keys }), 'allowed');
      assert.equal(judge(seal.replace('2027-01-02', '2027-01-03'), { keys }), 'staff');
      assert.equal(judge(icaoSeal(makeIssuer('signer', { parent: namesake }), recent), { keys }), 'staff');
    }
  });

  test('applies as the admin chose, and without a choice once it is loaded', () => {
    const pass = euPass(stranger, recent);
    const verdicts = (keys) => ['list', 'date', null].map((vaccTrust) => judge(pass, { vaccTrust, keys }));
    assert.deepEqual(verdicts([]), ['staff', 'allowed', 'allowed']);
    assert.deepEqual(verdicts(keysOf(ministry.pem)), ['staff', 'allowed', 'staff']);
  });

  test('keeps only public parts of usable keys, and counts the rest', () => {
    const secret = { ...ministry.privateKey.export({ format: 'jwk' }), kid: 'a' };
    const useless = [null, { kty: 'oct', k: 'AA', kid: 'b' }, { ...ministry.jwk, x: secret.y }];
    const list = readTrustList(JSON.stringify({ keys: [secret, ...useless] }), 10);
    assert.deepEqual([list.format, list.keys.length, list.skipped], ['jwks', 1, 3]);
    assert.ok(!JSON.stringify(list).includes(secret.d));
    assert.equal(readTrustList(JSON.stringify({ keys: useless }), 10), 'no_keys');
    assert.equal(readTrustList(JSON.stringify({ keys: useless }), 2), 'too_many_keys');
    assert.equal(readTrustList('name,email', 10), 'unknown_format');
  });
});

describe('the name', () => {
  test('of another person sends a good pass to staff', () => {
    for (const codes of everyFormat(ministry, recent))
      assert.equal(judge(codes, { name: 'Rui Costa' }), 'staff');
    for (const [typed, ...written] of [
      ['Mary Smith', 'Mark Smith'],
      ['Ana Costa', 'Ana Silva'],
      ['Piet van der Meer', 'Jan van der Berg'],
      ['Bob Anyperson', 'John B. Anyperson'],
      ['Ivan Petkov', 'Стамо Петков', 'STAMO PETKOV'],
      ['陈美玲', '芳 王'],
      ['A B', 'Anna Brown'],
    ])
      assert.ok(isSomeoneElse(typed, written), typed);
  });

  test('may differ in middle names, order, spacing and transliteration', () => {
    for (const [typed, ...written] of [
      ['Jane Citizen', 'CITIZEN JANE CATHERINE'],
      ['Ana Maria Costa Silva', 'Ana Costa'],
      ['Jörg Müller', 'JOERG MUELLER'],
      ['Gabriele Gössinger', 'GABRIELE MUSTERFRAU<GOESSINGER'],
      ['Yuri Tchaikovsky', 'Юрий Чайковский', 'IURII CHAIKOVSKII'],
      ['Alexander Petkov', 'ALEKSANDR PETKOV'],
      ['Mohammed Youssef', 'Muhammad Yusuf'],
      ['Layla Haddad', 'ليلى حداد'],
      ['陈美玲', '美玲 陈', 'MEILING CHEN'],
      ['Xiaoming Wang', 'WANG XIAO MING'],
      ['J. Smith', 'John Smith'],
      ['Chris O’Keane', 'Christopher OKeane'],
      ['Sukarti', 'SUKARTI'],
      ['Ana Costa'],
    ])
      assert.ok(!isSomeoneElse(typed, written), typed);
  });
});

test('a sample admits only in a preview, whatever the admin chose', () => {
  for (const vaccTrust of ['list', 'date', null]) {
    const verdicts = (day) => [true, false].map((preview) => judge(samplePass(day), { vaccTrust, preview }));
    assert.deepEqual(verdicts('2027-02-01'), ['allowed', 'staff']);
    assert.deepEqual(verdicts('2026-02-01'), ['denied', 'denied']);
  }
});

test('chunks are gathered in any order, once each, and those of another card start afresh', () => {
  const [one, two, three] = healthCard(ministry, recent, 3);
  const [other] = healthCard(stranger, recent, 2);
  const counts = [];
  let held = [];
  for (const code of [other, three, three, one, two]) {
    held = gatherChunk(held, code).codes;
    counts.push(held.length);
  }
  assert.deepEqual(counts, [1, 1, 1, 2, 3]);
  assert.equal(judge(held), 'allowed');
  assert.equal(judge([one, two]), 'unreadable');
});
