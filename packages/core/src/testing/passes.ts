import { deflateRawSync, deflateSync } from 'node:zlib';
import { encode } from 'cborg';
import { zipSync } from 'fflate';
import { BASE45 } from '../passes/formats/eu-certificate.ts';
import { toDigits } from '../passes/sample.ts';
import type { Issuer } from './issuers.ts';

/** Every pass carries these, so that a test can search for them. */
export const PASS_MARKS = { birth: '1964-08-12', middleName: 'Zephyrine', lot: 'LOT7Q4419' };

export interface Holder {
  doses: string[];
  given?: string;
  family?: string;
}

const withName = (holder: Holder) => ({ given: `Ana ${PASS_MARKS.middleName}`, family: 'Costa', ...holder });

export function euEnvelope(cose: Uint8Array): string {
  const bytes = deflateSync(cose);
  let text = 'HC1:';
  for (let at = 0; at < bytes.length; at += 2) {
    const size = Math.min(2, bytes.length - at);
    const value = bytes.readUIntBE(at, size);
    for (let digit = 0; digit <= size; digit++) text += BASE45[Math.floor(value / 45 ** digit) % 45];
  }
  return text;
}

/** `group` is `t` for a test and `r` for a recovery. */
export function euCose(issuer: Issuer, holder: Holder, group = 'v'): Uint8Array {
  const { doses, given, family } = withName(holder);
  const entries = doses.map((dt) => ({ dt, ci: PASS_MARKS.lot }));
  const certificate = { nam: { gn: given, fn: family }, dob: PASS_MARKS.birth, [group]: entries };
  const expiredLongAgo = [4, 1_600_000_000] as const;
  const payload = encode(new Map<number, unknown>([expiredLongAgo, [-260, new Map([[1, certificate]])]]));
  const header = encode(
    new Map<number, unknown>([
      [1, issuer.rsa ? -37 : -7],
      [4, issuer.keyId],
    ]),
  );
  const signature = issuer.sign(encode(['Signature1', header, new Uint8Array(), payload]));
  return Buffer.concat([Buffer.of(0xd2), encode([header, new Map(), payload, signature])]);
}

export const euPass = (issuer: Issuer, holder: Holder, group = 'v') =>
  euEnvelope(euCose(issuer, holder, group));

export function cardEnvelope(issuer: Issuer, json: string | Uint8Array, chunks = 1): string[] {
  const header = JSON.stringify({ zip: 'DEF', alg: 'ES256', kid: issuer.keyId.toString('base64url') });
  const signed = [Buffer.from(header), deflateRawSync(json)]
    .map((part) => part.toString('base64url'))
    .join('.');
  const token = `${signed}.${issuer.sign(signed).toString('base64url')}`;
  const size = Math.ceil(token.length / chunks);
  return Array.from({ length: chunks }, (_, at) => {
    const digits = toDigits(token.slice(at * size, (at + 1) * size));
    return chunks === 1 ? `shc:/${digits}` : `shc:/${at + 1}/${chunks}/${digits}`;
  });
}

export function healthCard(issuer: Issuer, holder: Holder, chunks = 1): string[] {
  const { doses, given, family } = withName(holder);
  const dose = { resourceType: 'Immunization', status: 'completed', lotNumber: PASS_MARKS.lot };
  const entry = [
    { resourceType: 'Patient', name: [{ family, given: given.split(' ') }], birthDate: PASS_MARKS.birth },
    ...doses.map((occurrenceDateTime) => ({ ...dose, occurrenceDateTime })),
    { ...dose, status: 'not-done', occurrenceDateTime: '2099-01-01' },
  ].map((resource) => ({ resource }));
  const card = {
    iss: `https://${issuer.name}.example`,
    vc: { credentialSubject: { fhirBundle: { entry } } },
  };
  return cardEnvelope(issuer, JSON.stringify(card), chunks);
}

export function icaoSeal(issuer: Issuer, holder: Holder): string {
  const { doses, given, family } = withName(holder);
  const hdr = { is: 'UTO', t: 'icao.vacc', v: 1 };
  const pid = { dob: PASS_MARKS.birth, n: `${family}  ${given}`.toUpperCase() };
  const msg = { pid, ve: doses.map((dvc) => ({ vd: [{ dvc, lot: PASS_MARKS.lot }] })) };
  const sigvl = issuer.sign(JSON.stringify({ hdr, msg })).toString('base64url');
  const sig = { alg: 'ES256', cer: issuer.certificate.toString('base64url'), sigvl };
  // Written in another order than it was signed in.
  return JSON.stringify({ data: { msg, hdr }, sig });
}

export const divocEnvelope = (json: string | Uint8Array): string =>
  Buffer.from(zipSync({ 'certificate.json': Buffer.from(json) }, { mtime: '2021-06-01' })).toString('latin1');

export function divocPass(holder: Holder): string {
  const { doses, given, family } = withName(holder);
  const evidence = doses.map((day) => ({
    type: ['Vaccination'],
    date: `${day}T19:21:18Z`,
    batch: PASS_MARKS.lot,
  }));
  const credentialSubject = { name: `${given} ${family}`, dob: PASS_MARKS.birth };
  return divocEnvelope(JSON.stringify({ credentialSubject, evidence }));
}
