import { localDay, MINUTE } from '@visitor-sign/core/time';
import {
  dueOutAt,
  EMPLOYEE_AUTO_SIGN_OUT,
  isOnSite,
  type Visit,
  type VisitEventKind,
  type VisitPatch,
} from '@visitor-sign/core/visits';
import type { Context } from '../../context.ts';
import { newId } from '../../db/tables.ts';
import { conflict, invalid } from '../../http/errors.ts';
import type { StaffCaller } from '../access/index.ts';
import { audit } from '../audit/index.ts';
import { configurationOf, visitorTypes } from '../configuration/index.ts';
import { deletePerson } from '../people/index.ts';
import { correctDetails } from './corrections.service.ts';
import { insertEvent, overruleSignOuts } from './events.repository.ts';
import { remainsOf } from './of-person.repository.ts';
import { readVisit } from './reading.service.ts';
import { alreadySignedIn } from './sign-in.service.ts';
import { saveVisits, type VisitWrite } from './stays.service.ts';
import { type StoredVisit, toVisit } from './visits.model.ts';
import { listAliases } from './visits.repository.ts';

declare module '../../context.ts' {
  interface Feature {
    /** Marks a visit on its building's roll call. Called outside any write. */
    markSafety?(
      ctx: Context,
      caller: StaffCaller,
      visit: StoredVisit,
      state: 'safe' | 'missing',
    ): Promise<void>;
  }
}

/** What one change from the desk does to a visit and its aliases. */
interface Plan {
  /** Applies to the visit and to each alias. */
  all: Partial<StoredVisit>;
  events: VisitEventKind[];
  /** Replaces whatever ended the visit: a time, or null to leave it open. */
  end?: { at: number; source: 'staff' | 'kiosk' | 'phone' } | null;
}

const wrongStatus = (message: string) => conflict('wrong_status', message);

function nextDue({ ctx, config }: VisitWrite, visit: StoredVisit): number | null {
  const rule = config.find(visitorTypes, visit.visitorTypeId) ?? EMPLOYEE_AUTO_SIGN_OUT;
  return dueOutAt(rule, config.offsetsOf(visit.buildingId), ctx.now());
}

function planDenial(stay: StoredVisit[], visit: StoredVisit, patch: VisitPatch, now: number): Plan {
  if (visit.status !== 'held') throw wrongStatus('Only a held visitor can be denied');
  if (stay.some(({ held, flags }) => !held || flags.includes('heldLate')) && !patch.hasLeft)
    throw conflict(
      'still_inside',
      'The kiosk had already let this person in. They stay listed until you confirm that they have left.',
    );
  return { all: { status: 'denied', outAt: now, closesAt: null, needsReview: false }, events: ['denied'] };
}

function planStatus(write: VisitWrite, stay: StoredVisit[], visit: StoredVisit, patch: VisitPatch): Plan {
  const now = write.ctx.now();
  const outAt = patch.outAt ? Date.parse(patch.outAt) : undefined;
  const open = isOnSite(visit);
  if (patch.status === 'denied' && visit.status === 'denied') return { all: {}, events: [] };
  if ((visit.status === 'denied' || !visit.subjectId) && (patch.status ?? patch.outAt ?? patch.inAt))
    throw wrongStatus('This visitor was never let in, so the visit cannot be opened or closed');
  if (patch.status === 'denied') return planDenial(stay, visit, patch, now);

  if (patch.status === 'signedIn' && visit.status !== 'signedIn') {
    const all = { dueOutAt: nextDue(write, visit), needsReview: false };
    return open
      ? { all: { ...all, held: false }, events: ['admitted'] }
      : { all, events: ['corrected'], end: null };
  }
  if (outAt !== undefined || (patch.status === 'signedOut' && open)) {
    const end = { at: outAt ?? Math.max(now, visit.inAt), source: 'staff' } as const;
    return { all: { dueOutAt: null }, events: open ? [] : ['corrected'], end };
  }
  return { all: {}, events: [] };
}

function checkTimes(inAt: number, outAt: number | null, patch: VisitPatch, now: number): void {
  if (patch.inAt && (inAt < 0 || inAt > now + MINUTE))
    throw invalid({ inAt: 'Must not be in the future, or before 1970' });
  if (patch.outAt && outAt !== null && outAt > now + MINUTE)
    throw invalid({ outAt: 'Must not be in the future' });
  if (outAt !== null && outAt < inAt)
    throw invalid(
      patch.outAt ? { outAt: 'Must not be before the sign-in' } : { inAt: 'Must not be after the sign-out' },
    );
}

async function applyPatch(
  write: VisitWrite,
  caller: StaffCaller,
  visit: StoredVisit,
  patch: VisitPatch,
): Promise<StoredVisit> {
  const { ctx, tx, config } = write;
  const now = ctx.now();
  const aliases = await listAliases(tx.sql, visit);
  const stay = [visit, ...aliases];
  const plan = planStatus(write, stay, visit, patch);

  const correctsDetails = [patch.person, patch.answers, patch.hostUserId].some((part) => part !== undefined);
  const corrected = correctsDetails ? await correctDetails(write, visit, patch) : visit;
  const { personId, subjectId } = corrected;
  const inAt = patch.inAt ? Date.parse(patch.inAt) : visit.inAt;
  checkTimes(inAt, plan.end === undefined ? visit.outAt : (plan.end?.at ?? null), patch, now);

  // A visit that moves to another person or time takes its sign-out with it.
  const moves = subjectId !== visit.subjectId || inAt !== visit.inAt;
  const { outAt, signedOutBy } = visit;
  const carried =
    moves && outAt !== null && signedOutBy && signedOutBy !== 'auto'
      ? { at: outAt, source: signedOutBy }
      : undefined;
  const end = plan.end === undefined ? carried : plan.end;

  const event = {
    accountId: visit.accountId,
    buildingId: visit.buildingId,
    visitId: visit.id,
    byName: caller.name,
  };
  if (end !== undefined)
    await overruleSignOuts(
      tx.sql,
      visit,
      stay.map(({ id }) => id),
      end?.at ?? outAt ?? now,
    );
  if (end) await insertEvent(tx.sql, { ...event, ...end, id: newId(), kind: 'signedOut', subjectId });
  const kinds = new Set(plan.events);
  if (correctsDetails || inAt !== visit.inAt) kinds.add('corrected');
  if (patch.needsReview === false && visit.needsReview) kinds.add('reviewed');
  for (const kind of kinds)
    await insertEvent(tx.sql, { ...event, id: newId(), kind, at: now, source: null, subjectId: null });
  for (const kind of plan.events.filter((one) => one === 'admitted' || one === 'denied'))
    await audit(write.ctx, tx, {
      accountId: visit.accountId,
      actor: caller,
      action: `visits.${kind}`,
      targetId: visit.id,
    });

  const after = {
    ...corrected,
    ...plan.all,
    ...(corrected.hostUserId !== visit.hostUserId && { hostReply: null }),
    ...(patch.needsReview === false && { needsReview: false }),
    inAt,
    day: localDay(config.offsetsOf(visit.buildingId), inAt),
  };
  const aliasDrafts = aliases.map((alias) => ({
    before: alias,
    after: { ...alias, ...plan.all, personId, subjectId },
  }));
  const saved = await saveVisits(write, [{ before: visit, after }, ...aliasDrafts], {
    since: Math.min(inAt, visit.inAt),
  });
  const overlapped = saved.others.find((other) => !stay.some(({ id }) => id === other.id));
  if (overlapped) throw alreadySignedIn(overlapped.id);
  if (visit.personId && personId !== visit.personId && !(await remainsOf(tx.sql, visit.personId)).visited)
    await deletePerson(tx.sql, visit.personId);
  return saved.visit;
}

/** Signs out, admits, denies, reopens or corrects a visit. An alias's id stands for its visit. */
export async function changeVisit(
  ctx: Context,
  caller: StaffCaller,
  id: string,
  patch: VisitPatch,
): Promise<Visit> {
  const config = await configurationOf(ctx, caller);
  const { safetyStatus } = patch;
  if (safetyStatus && safetyStatus !== 'none') {
    const visit = await readVisit(ctx.db.read, caller, id);
    // The same status again is no new mark, which would overrule a "needs help".
    if (visit.safetyStatus !== safetyStatus)
      for (const { markSafety } of ctx.features) await markSafety?.(ctx, caller, visit, safetyStatus);
  }
  return ctx.db.write(async (tx) => {
    const visit = await readVisit(tx.sql, caller, id);
    return toVisit(config, await applyPatch({ ctx, tx, config }, caller, visit, patch));
  });
}
