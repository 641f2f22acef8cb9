import type { VisitorType } from '../visitor-types/index.ts';
import type { TrustKey } from './trust-lists.schema.ts';

/** A type that has made no choice checks signatures as soon as there are keys to check them with. */
export const checksSignatures = (
  { vaccTrust }: Pick<VisitorType, 'vaccTrust'>,
  keys: readonly TrustKey[],
): boolean => (vaccTrust ? vaccTrust === 'list' : keys.length > 0);
