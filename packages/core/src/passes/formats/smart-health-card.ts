import { strToU8 } from 'fflate';
import { dig, fromBase64, inflate, listOf, need, parseJson } from '../decoding.ts';
import { latestDay, nameOf, type Pass } from '../pass.ts';
import { isSignedById } from '../signatures.ts';

export const SAMPLE_ISSUER = 'urn:visitor-sign:sample';
/** Each pair of digits is a character's code less this. */
export const DIGIT_OFFSET = 45;

function chunkOf(code: string) {
  const [, index = '1', total = '1', digits] = /^shc:\/(?:(\d\d?)\/(\d\d?)\/)?(\d+)$/.exec(code.trim()) ?? [];
  const chunk = { index: Number(index), total: Number(total), digits };
  return digits && chunk.index >= 1 && chunk.index <= chunk.total ? chunk : null;
}

/**
 * Adds a scanned code to the parts of a card seen so far, in any order. A code that is no part of that
 * card starts afresh. The pass is whole once there are `total` codes.
 */
export function gatherChunk(held: readonly string[], code: string): { codes: string[]; total: number } {
  const chunk = chunkOf(code);
  if (!chunk) return { codes: [code], total: 1 };
  const others = held.filter((other) => {
    const part = chunkOf(other);
    return part?.total === chunk.total && part.index !== chunk.index;
  });
  return { codes: [...others, code], total: chunk.total };
}

function joinChunks(codes: readonly string[]): string {
  const chunks = codes.map(chunkOf).sort((a, b) => (a?.index ?? 0) - (b?.index ?? 0));
  const parts = chunks.map((chunk, at) => {
    need(chunk?.digits && chunk.index === at + 1 && chunk.total === codes.length);
    need(chunk.digits.length % 2 === 0);
    return chunk.digits;
  });
  const digits = parts.join('');
  let text = '';
  for (let at = 0; at < digits.length; at += 2)
    text += String.fromCharCode(Number(digits.slice(at, at + 2)) + DIGIT_OFFSET);
  return text;
}

export function readSmartHealthCard(codes: readonly string[]): Pass {
  const parts = joinChunks(codes).split('.');
  need(parts.length === 3);
  const [head, body, signature] = parts;
  const header = parseJson(fromBase64(head));
  const card = parseJson(inflate(fromBase64(body)));
  const entries = dig(card, 'vc', 'credentialSubject', 'fhirBundle', 'entry');
  need(Array.isArray(entries));
  const resources = (type: string) =>
    entries.map((entry) => dig(entry, 'resource')).filter((each) => dig(each, 'resourceType') === type);
  const doses = resources('Immunization').filter((dose) => dig(dose, 'status') === 'completed');
  const issuer = dig(card, 'iss');
  return {
    kind: doses.length > 0 ? 'vaccination' : resources('Observation').length > 0 ? 'test' : 'other',
    lastDose: latestDay(doses.map((dose) => dig(dose, 'occurrenceDateTime'))),
    names: listOf(dig(resources('Patient'), 0, 'name')).flatMap((name) => [
      ...nameOf(...listOf(dig(name, 'given')), dig(name, 'family')),
      ...nameOf(dig(name, 'text')),
    ]),
    sample: issuer === SAMPLE_ISSUER,
    isSignedBy: (keys) =>
      isSignedById(
        keys.filter((key) => key.issuer === undefined || key.issuer === issuer),
        dig(header, 'kid'),
        {
          algorithm: dig(header, 'alg'),
          message: strToU8(`${head}.${body}`),
          signature: fromBase64(signature),
        },
      ),
  };
}
