import type { Hindrance } from '@visitor-sign/core/people';
import type { Context } from '../../context.ts';
import { conflict } from '../../http/errors.ts';
import type { StaffCaller } from '../access/index.ts';
import { audit } from '../audit/index.ts';
import { configurationOf } from '../configuration/index.ts';
import { listOfPerson, readVisit, type StoredVisit, type VisitWrite } from '../visits/index.ts';
import { doChores } from './chores.service.ts';
import { eraseUnlessNeeded } from './erasure.service.ts';
import { subjectOfVisits } from './subjects.service.ts';

const STILL_NEEDED: Record<Hindrance, string> = {
  onSite: 'This visitor is on site. Sign them out first.',
  mayBeInside: 'This visitor was signed out automatically and may be inside. Review the visit first.',
  emergency: 'This visitor is on a roll call. Erase the visit when the emergency has ended.',
};

/** With its aliases, which are the same stay. Gives the reason if the name is still needed. */
export async function eraseStay(write: VisitWrite, visit: StoredVisit): Promise<Hindrance | null> {
  const others = visit.subjectId ? await listOfPerson(write.tx.sql, visit.subjectId) : [];
  const aliases = others.filter(({ aliasOf }) => aliasOf === visit.id);
  return eraseUnlessNeeded(write, subjectOfVisits(visit.accountId, [visit, ...aliases]), [visit.id]);
}

/** Treats one visit as retention would. It is refused while a fire list needs the name. */
export async function eraseVisit(ctx: Context, caller: StaffCaller, id: string): Promise<void> {
  const config = await configurationOf(ctx, caller);
  await ctx.db.write(async (tx) => {
    const visit = await readVisit(tx.sql, caller, id);
    const hindrance = await eraseStay({ ctx, tx, config }, visit);
    if (hindrance) throw conflict('still_needed', STILL_NEEDED[hindrance]);
    const { accountId } = caller;
    await audit(ctx, tx, { accountId, actor: caller, action: 'visits.remove', targetId: visit.id });
  });
  await doChores(ctx);
}
