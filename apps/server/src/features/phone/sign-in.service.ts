import { triggeredRule } from '@visitor-sign/core/forms';
import { sameName } from '@visitor-sign/core/names';
import type { IssuedPass, PhoneSignIn } from '@visitor-sign/core/phone';
import type { Arrival } from '@visitor-sign/core/visits';
import type { Context } from '../../context.ts';
import { endGroup } from '../alerts/index.ts';
import { formAsSeen } from '../configuration/index.ts';
import { prepareSignIn } from '../visits/index.ts';
import type { PhoneCaller } from './door.service.ts';
import { memoryOf, rememberedVisit } from './memory.service.ts';
import { passOf, passToken } from './pass.service.ts';

/** A visit's id is printed on badges, so a phone must not be able to name one that it did not make. */
const idFrom = (ctx: Context, secret: string) => ctx.tokens.digest('phone-visit', secret).slice(0, 24);

/** The phone's word counts only where it alone can judge: a denial that names nobody. */
async function asJudgedHere(
  ctx: Context,
  phone: PhoneCaller,
  sent: PhoneSignIn['arrival'],
): Promise<Arrival> {
  const formVersion = sent.formVersion && phone.wasGiven(sent.formVersion) ? sent.formVersion : null;
  const group = sent.group && { ...sent.group, id: idFrom(ctx, sent.group.id) };
  const arrival = { ...sent, name: null, formVersion, group };
  if (!sent.person) return arrival;
  const form = await formAsSeen(ctx.db.read, phone.config, arrival);
  const denied = triggeredRule(form?.fields ?? [], sent.answers)?.rule.action === 'deny';
  return { ...arrival, outcome: denied ? 'denied' : 'signedIn' };
}

export async function signInByPhone(
  ctx: Context,
  phone: PhoneCaller,
  sent: PhoneSignIn,
): Promise<IssuedPass> {
  const { config, entryPoint } = phone;
  const arrival = await asJudgedHere(ctx, phone, sent.arrival);
  const remembered = await rememberedVisit(ctx, config.account.id, sent.memory);
  const earlier = sameName(remembered?.name ?? '', arrival.person?.name ?? '') ? remembered : undefined;
  const record = await prepareSignIn(ctx, config, {
    id: idFrom(ctx, sent.id),
    arrival,
    entryPoint,
    channel: 'phone',
    at: ctx.now(),
    clockCorrected: false,
    kioskId: null,
    remote: { earlier },
  });
  const { visit } = await record();
  return {
    token: passToken(ctx, visit),
    pass: await passOf({ ctx, config, visit }),
    memory: arrival.remember && visit.personId && visit.status !== 'denied' ? memoryOf(ctx, visit) : null,
  };
}

export function endPhoneGroup(ctx: Context, { config }: PhoneCaller, groupId: string): Promise<void> {
  return ctx.db.write((tx) => endGroup(ctx, tx, config.account.id, idFrom(ctx, groupId)));
}
