import { doorTime } from '@visitor-sign/core/kiosks';
import type { Arrival, Visit, VisitInput } from '@visitor-sign/core/visits';
import type { Context } from '../../context.ts';
import { invalid } from '../../http/errors.ts';
import { buildingLimit, requireBuilding, type StaffCaller } from '../access/index.ts';
import { configurationOf, entryPoints } from '../configuration/index.ts';
import { findRecord, returningToken } from '../people/index.ts';
import { prepareSignIn } from './sign-in.service.ts';
import { toVisit } from './visits.model.ts';

async function arrivalOf(ctx: Context, caller: StaffCaller, input: VisitInput): Promise<Arrival> {
  const arrival = { ...input, outcome: input.status ?? input.outcome };
  if (input.person || !input.personId) return arrival;
  const scope = { accountId: caller.accountId, buildingIds: buildingLimit(caller) };
  const person = await findRecord(ctx.db.read, scope, input.personId);
  if (!person) throw invalid({ personId: 'No person has this id' });
  const { name, email, phone, company } = person;
  return {
    ...arrival,
    person: { name, email, phone, company },
    // Whether to be remembered is the visitor's own choice.
    remember: arrival.remember && person.remembered,
    // Someone with no contact would otherwise become a second person.
    returning: { token: returningToken(ctx, person), keptFieldIds: [] },
  };
}

export async function signInAtDesk(ctx: Context, caller: StaffCaller, input: VisitInput): Promise<Visit> {
  const config = await configurationOf(ctx, caller);
  const entryPoint = config.referenced(entryPoints, input.entryPointId, 'entryPointId');
  requireBuilding(caller, entryPoint.buildingId);
  const now = ctx.now();
  const { at, corrected } = doorTime(input.inAt ? Date.parse(input.inAt) : now, {
    skew: 0,
    notBefore: 0,
    now,
  });
  const channel = input.channel ?? 'desk';
  const signIn = {
    id: input.id,
    arrival: await arrivalOf(ctx, caller, input),
    entryPoint,
    channel,
    at,
    clockCorrected: corrected,
    kioskId: null,
  };
  const record = await prepareSignIn(ctx, config, signIn);
  return toVisit(config, (await record()).visit);
}
