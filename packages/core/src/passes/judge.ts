import { addDays } from '../time/index.ts';
import { checksSignatures, type TrustKey } from '../trust-lists/index.ts';
import type { VisitorType } from '../visitor-types/index.ts';
import { attempt } from './decoding.ts';
import { isSomeoneElse } from './holder.ts';
import { openPass } from './read.ts';

/** `staff`: the pass may be good, but only a person can tell. */
export type PassVerdict = 'allowed' | 'denied' | 'staff' | 'unreadable';

export interface PassPolicy {
  type: Pick<VisitorType, 'vaccToleranceDays' | 'vaccTrust'>;
  /** The day in the building. */
  today: string;
  /** As the visitor gave it. */
  name: string;
  keys: readonly TrustKey[];
  /** Only a preview accepts the console's sample codes. */
  preview: boolean;
}

/** Gives one word, so that nothing of the pass outlives the call. */
export function judgePass(codes: readonly string[], policy: PassPolicy): PassVerdict {
  const { type, today, keys } = policy;
  const pass = openPass(codes);
  if (!pass) return 'unreadable';
  if (pass.kind === 'test' || pass.kind === 'recovery') return 'denied';
  if (!pass.lastDose) return 'staff';
  if (pass.lastDose > today || pass.lastDose < addDays(today, -type.vaccToleranceDays)) return 'denied';
  if (pass.sample) return policy.preview ? 'allowed' : 'staff';
  if (checksSignatures(type, keys) && !attempt(() => pass.isSignedBy(keys))) return 'staff';
  return isSomeoneElse(policy.name, pass.names) ? 'staff' : 'allowed';
}
