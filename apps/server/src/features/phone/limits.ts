import type { RateLimit } from '../../http/rate-limits.ts';

const TEN_MINUTES = 10 * 60;

// Several coaches at once share one address on the guest Wi-Fi, and each passenger may reload or retry.
export const SCANS_PER_ADDRESS: RateLimit = {
  name: 'phone.scans-per-address',
  tries: 1000,
  seconds: TEN_MINUTES,
};
export const SIGN_INS_PER_ADDRESS: RateLimit = {
  name: 'phone.sign-ins-per-address',
  tries: 400,
  seconds: TEN_MINUTES,
};
/** A guide may sign in a whole party on one phone. */
export const SIGN_INS_PER_SCAN: RateLimit = {
  name: 'phone.sign-ins-per-scan',
  tries: 80,
  seconds: TEN_MINUTES,
};
export const SEARCHES_PER_SCAN: RateLimit = {
  name: 'phone.searches-per-scan',
  tries: 120,
  seconds: TEN_MINUTES,
};
/** A party asks for the same few hosts, while someone who copies the staff list must ask for all. */
export const NEW_SEARCHES_PER_ADDRESS: RateLimit = {
  name: 'phone.new-searches-per-address',
  tries: 200,
  seconds: TEN_MINUTES,
};
export const CALLS_PER_PASS: RateLimit = { name: 'phone.calls-per-pass', tries: 300, seconds: TEN_MINUTES };
export const PROOFS_PER_KIOSK: RateLimit = {
  name: 'phone.proofs-per-kiosk',
  tries: 200,
  seconds: TEN_MINUTES,
};
