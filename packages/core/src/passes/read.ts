import { attempt, need } from './decoding.ts';
import { readDivoc } from './formats/divoc.ts';
import { readEuCertificate } from './formats/eu-certificate.ts';
import { readIcaoSeal } from './formats/icao-seal.ts';
import { readNzPass } from './formats/nz-pass.ts';
import { readSmartHealthCard } from './formats/smart-health-card.ts';
import type { Pass, PassKind } from './pass.ts';

/** For all of a pass's codes together. One QR code holds 7,089 digits at most. */
export const MAX_CHARACTERS = 64 * 1024;

function decode(codes: readonly string[]): Pass {
  need(codes.reduce((sum, code) => sum + code.length, 0) <= MAX_CHARACTERS);
  const [code = ''] = codes;
  const text = code.trim();
  if (text.startsWith('shc:/')) return readSmartHealthCard(codes);
  need(codes.length === 1);
  if (code.startsWith('PK\x03\x04')) return readDivoc(code);
  // A space is a digit of base45, but never the last one.
  if (text.startsWith('HC1:')) return readEuCertificate(text.slice('HC1:'.length));
  if (text.startsWith('NZCP:/1/')) return readNzPass(text.slice('NZCP:/1/'.length));
  return readIcaoSeal(text);
}

export const openPass = (codes: readonly string[]): Pass | null => attempt(() => decode(codes));

/** Reads a scanned code, or all the chunks of one card. It never throws, and checks no signature. */
export function readPass(codes: readonly string[]): { kind: PassKind; lastDose: string | null } {
  const pass = openPass(codes);
  return { kind: pass?.kind ?? 'unreadable', lastDose: pass?.lastDose ?? null };
}
