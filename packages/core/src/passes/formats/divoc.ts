import { strFromU8, strToU8 } from 'fflate';
import { dig, inflate, listOf, need, parseJson } from '../decoding.ts';
import { latestDay, nameOf, type Pass } from '../pass.ts';

const STORED = 0;

/** Goes by the central directory, since a streamed ZIP has sizes of zero in its local headers. */
function unzip(text: string, wanted: string): Uint8Array {
  const bytes = strToU8(text, true);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const short = (at: number) => view.getUint16(at, true);
  const long = (at: number) => view.getUint32(at, true);
  const end = text.lastIndexOf('PK\x05\x06');
  need(end >= 0);
  let entry = long(end + 16);
  // Reading past the last byte throws, which ends the search.
  while (strFromU8(bytes.subarray(entry + 46, entry + 46 + short(entry + 28)), true) !== wanted)
    entry += 46 + short(entry + 28) + short(entry + 30) + short(entry + 32);
  const local = long(entry + 42);
  const start = local + 30 + short(local + 26) + short(local + 28);
  const content = bytes.subarray(start, start + long(entry + 20));
  return short(entry + 10) === STORED ? content : inflate(content);
}

/** India's DIVOC: a ZIP file, with one character for each byte. */
export function readDivoc(text: string): Pass {
  const credential = parseJson(unzip(text, 'certificate.json'));
  const holder = dig(credential, 'credentialSubject');
  need(holder);
  const evidence = (type: string) =>
    listOf(dig(credential, 'evidence')).filter((each) => [dig(each, 'type')].flat().includes(type));
  const doses = evidence('Vaccination');
  return {
    kind: doses.length > 0 ? 'vaccination' : evidence('TestDetails').length > 0 ? 'test' : 'other',
    lastDose: latestDay(doses.map((dose) => dig(dose, 'date'))),
    names: nameOf(dig(holder, 'name')),
    // Its proof needs JSON-LD canonicalisation, which is not implemented.
    isSignedBy: () => false,
  };
}
