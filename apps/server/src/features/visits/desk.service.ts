import { doorTime } from '@visitor-sign/core/kiosks';
import type { Visit, VisitInput } from '@visitor-sign/core/visits';
import type { Context } from '../../context.ts';
import { requireBuilding, type StaffCaller } from '../access/index.ts';
import { configurationOf, entryPoints } from '../configuration/index.ts';
import { prepareSignIn } from './sign-in.service.ts';
import { toVisit } from './visits.model.ts';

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
    arrival: input,
    entryPoint,
    channel,
    at,
    clockCorrected: corrected,
    kioskId: null,
  };
  const record = await prepareSignIn(ctx, config, signIn);
  return toVisit(config, (await record()).visit);
}
