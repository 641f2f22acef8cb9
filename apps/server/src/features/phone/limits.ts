import type { RateLimit } from '../../http/rate-limits.ts';

const TEN_MINUTES = 10 * 60;

// Several coaches at once share one address on the guest Wi-Fi, and each passenger may reload or retry.
export const SCANS_PER_ADDRESS: RateLimit = { tries: 1000, seconds: TEN_MINUTES };
export const SIGN_INS_PER_ADDRESS: RateLimit = { tries: 400, seconds: TEN_MINUTES };
/** A guide may sign in a whole party on one phone. */
export const SIGN_INS_PER_SCAN: RateLimit = { tries: 80, seconds: TEN_MINUTES };
export const SEARCHES_PER_SCAN: RateLimit = { tries: 120, seconds: TEN_MINUTES };
/** A party asks for the same few hosts, while someone who copies the staff list must ask for all. */
export const NEW_SEARCHES_PER_ADDRESS: RateLimit = { tries: 200, seconds: TEN_MINUTES };
export const CALLS_PER_PASS: RateLimit = { tries: 300, seconds: TEN_MINUTES };
export const PROOFS_PER_KIOSK: RateLimit = { tries: 200, seconds: TEN_MINUTES };
