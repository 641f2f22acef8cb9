import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { attempt } from './decoding.ts';
import { isSomeoneElse } from './holder.ts';
import { readPass, readTrustList } from './index.ts';
import { openPass } from './read.ts';

const file = new URL('../../../../../shared/data/passes/passes.jsonl', import.meta.url);
const skip = !existsSync(file) && 'The public test passes are not in ../shared/data/passes';
const lines = skip ? [] : readFileSync(file, 'utf8').trim().split('\n');
const cases = lines.map((line) => JSON.parse(line)).map((each) => ({ ...each, codes: [each.qr].flat() }));
const failing = (some, isRight) => some.filter((each) => !isRight(each)).map(({ id }) => id);

test('every public test pass gives its kind and last dose', { skip }, () => {
  assert.equal(cases.length, 413);
  for (const { id, codes, kind, lastDose } of cases)
    assert.deepEqual({ id, ...readPass(codes) }, { id, kind, lastDose });
});

test('every public test pass gives its holder, who is not taken for someone else', { skip }, () => {
  const named = cases.filter(({ name }) => name);
  const isRight = ({ codes, name }) => {
    const { names } = openPass(codes);
    return names[0] === name && !isSomeoneElse(name, names);
  };
  assert.deepEqual(failing(named, isRight), []);
});

test('every public signature is judged as its makers say', { skip }, () => {
  const signed = cases.filter(({ signature }) => signature !== 'unknown');
  const isRight = ({ codes, jwk, certificate, signature }) => {
    const pem = `-----BEGIN CERTIFICATE-----\n${certificate}\n-----END CERTIFICATE-----`;
    const { keys } = readTrustList(jwk ? JSON.stringify({ keys: [jwk] }) : pem, 1);
    return Boolean(attempt(() => openPass(codes).isSignedBy(keys))) === (signature === 'valid');
  };
  assert.ok(signed.length > 300);
  assert.deepEqual(failing(signed, isRight), []);
});
