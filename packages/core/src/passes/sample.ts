import { deflateSync, strToU8 } from 'fflate';
import { toBase64Url } from './decoding.ts';
import { DIGIT_OFFSET, SAMPLE_ISSUER } from './formats/smart-health-card.ts';

export const toDigits = (token: string): string =>
  Array.from(token, (character) => `${character.charCodeAt(0) - DIGIT_OFFSET}`.padStart(2, '0')).join('');

/** An unsigned SMART Health Card in nobody's name. Its issuer marks it, so that only a preview accepts it. */
export function samplePass(lastDose: string): string {
  const resource = { resourceType: 'Immunization', status: 'completed', occurrenceDateTime: lastDose };
  const card = { iss: SAMPLE_ISSUER, vc: { credentialSubject: { fhirBundle: { entry: [{ resource }] } } } };
  const parts = [strToU8('{"zip":"DEF"}'), deflateSync(strToU8(JSON.stringify(card)))];
  return `shc:/${toDigits(`${parts.map(toBase64Url).join('.')}.`)}`;
}
