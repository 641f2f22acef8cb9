import { identityKeys, identityOf } from '@visitor-sign/core/people';
import { arrival as arrivalSchema } from '@visitor-sign/core/visits';
import type { Context } from '../../context.ts';
import { buildings, type Configuration } from '../configuration/index.ts';
import { normalised } from '../people/index.ts';
import type { SignIn } from '../visits/index.ts';
import { findAnyErasedAfter, findErasedAfter } from './privacy.repository.ts';

export const erasedKey = (ctx: Context, accountId: string, key: string): string =>
  ctx.tokens.digest('erased', `${accountId} ${key}`);

/** A sign-in that a tablet took before its visitor was erased is counted, and nothing else of it is kept. */
export async function keepNameless(ctx: Context, config: Configuration, signIn: SignIn): Promise<SignIn> {
  const { arrival, at, entryPoint } = signIn;
  const { accountId } = entryPoint;
  if (!signIn.kioskId || !arrival.person) return signIn;
  if ((await findAnyErasedAfter(ctx.db.read, { accountId, at })).length === 0) return signIn;

  const country = config.find(buildings, entryPoint.buildingId)?.country ?? null;
  const recognisedAs = arrival.returning && ctx.tokens.verify('returning', arrival.returning.token)?.sub;
  const keys = [
    ...identityKeys(identityOf([normalised(arrival.person, country)])),
    recognisedAs,
    arrival.invitationId,
  ];
  const digests = keys.flatMap((key) => (key ? erasedKey(ctx, accountId, key) : []));
  if ((await findErasedAfter(ctx.db.read, accountId, at, digests)).length === 0) return signIn;

  const { visitorTypeId, outcome, channel, group } = arrival;
  return {
    ...signIn,
    nameless: true,
    arrival: arrivalSchema.parse({ visitorTypeId, outcome, channel, group }),
  };
}
