import { isDeepStrictEqual } from 'node:util';
import {
  type Arrival,
  isOnSite,
  MAY_STILL_BE_INSIDE,
  type Stay,
  settleStays,
} from '@visitor-sign/core/visits';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import type { Sql } from '../../db/tables.ts';
import type { Configuration } from '../configuration/index.ts';
import type { UserRow } from '../users/index.ts';
import { listSignOuts } from './events.repository.ts';
import { type StoredVisit, withFlag } from './visits.model.ts';
import { insertVisit, listRecentOfSubject, updateVisit } from './visits.repository.ts';

/** One write to one account's visits. */
export interface VisitWrite {
  ctx: Context;
  tx: Transaction;
  config: Configuration;
  /** The door at which it happens, where that may not be the visit's own. */
  entryPointId?: string;
}

export interface VisitChange {
  /** Null for a new sign-in. */
  before: StoredVisit | null;
  after: StoredVisit;
  /** The person's other sign-ins that make one stay with this one. */
  others: StoredVisit[];
  /** What was sent, for a new sign-in. */
  arrival?: Arrival;
  /** Its host, where the write has already read them. */
  host?: UserRow;
}

declare module '../../context.ts' {
  interface Feature {
    /** Called inside the write that changes a visit, so that whatever follows from it commits with it. */
    onVisit?(write: VisitWrite, change: VisitChange): Promise<void>;
    /** The buildings in which nobody is signed out automatically for now. */
    autoSignOutPauses?(sql: Sql): Promise<{ buildingId: string; since: number }[]>;
  }
}

export type Draft = Omit<VisitChange, 'others'>;

interface SaveOptions {
  /** The earliest door time that the write touches. */
  since: number;
  /** True if the subject is known to have no other sign-in or sign-out, which saves looking. */
  alone?: boolean;
}

function applyStay({ signInIds, dueOutAt, out }: Stay, members: StoredVisit[]): StoredVisit[] {
  const [visitId] = signInIds;
  const status = out ? 'signedOut' : members.some(({ held }) => held) ? 'held' : 'signedIn';
  return members.map((member) => {
    const first = member.id === visitId;
    const settled: StoredVisit = {
      ...member,
      status,
      aliasOf: first ? null : visitId,
      outAt: out?.at ?? null,
      signedOutBy: out?.by ?? null,
      closesAt: first && !out ? dueOutAt : null,
    };
    const keptApart = member.personId !== null && member.subjectId !== member.personId;
    const twice = withFlag(settled, 'signedInTwice', first && (members.length > 1 || keptApart));
    return withFlag(twice, 'autoSignedOut', first && out?.by === 'auto');
  });
}

export async function listPauses(ctx: Context, sql: Sql) {
  const pauses = [];
  for (const feature of ctx.features) pauses.push(...((await feature.autoSignOutPauses?.(sql)) ?? []));
  return pauses;
}

async function settle(
  { ctx, tx }: VisitWrite,
  drafts: [Draft, ...Draft[]],
  options: SaveOptions,
): Promise<VisitChange[]> {
  const { subjectId, buildingId } = drafts[0].after;
  if (!subjectId) return drafts.map((draft) => ({ ...draft, others: [] }));

  // Far enough back to hold every stay that the write can change, each with all of its sign-ins.
  const reach = Math.min(
    options.since - MAY_STILL_BE_INSIDE,
    drafts[0].before?.outAt ?? Number.POSITIVE_INFINITY,
  );
  const stored = options.alone ? [] : await listRecentOfSubject(tx.sql, subjectId, buildingId, reach);
  const byId = new Map<string, Draft>(stored.map((visit) => [visit.id, { before: visit, after: visit }]));
  for (const draft of drafts) byId.set(draft.after.id, draft);
  const { denied = [], counted = [] } = Object.groupBy(byId.values(), ({ after }) =>
    after.status === 'denied' ? 'denied' : 'counted',
  );

  const signIns = counted.map(({ after: { id, inAt, dueOutAt } }) => ({ id, at: inAt, dueOutAt }));
  const earliest = signIns.reduce((least, { at }) => Math.min(least, at), options.since);
  const signOuts = options.alone ? [] : await listSignOuts(tx.sql, subjectId, buildingId, earliest);

  const anyDue = signIns.some(({ dueOutAt }) => dueOutAt !== null && dueOutAt <= ctx.now());
  const pause = anyDue && (await listPauses(ctx, tx.sql)).find((one) => one.buildingId === buildingId);

  const settled = settleStays(signIns, signOuts, pause ? pause.since : ctx.now()).flatMap((stay) => {
    const members = applyStay(
      stay,
      stay.signInIds.flatMap((id) => byId.get(id)?.after ?? []),
    );
    return members.map((after) => ({
      before: null,
      ...byId.get(after.id),
      after,
      others: members.filter((other) => other !== after),
    }));
  });
  return [...denied.map((draft) => ({ ...draft, others: [] })), ...settled];
}

/**
 * The one way in which visits are written. It takes new or edited sign-ins of one subject, works out again
 * who is inside from all that is known of that subject, stores what differs, and tells the other features.
 * It answers with the first draft as it turned out, and with every change.
 */
export async function saveVisits(write: VisitWrite, drafts: [Draft, ...Draft[]], options: SaveOptions) {
  const settled = await settle(write, drafts, options);
  const changes = settled
    .filter(({ before, after }) => !isDeepStrictEqual(before, after))
    // The database allows one open visit, so the others must close first.
    .sort((a, b) => Number(isOnSite(a.after)) - Number(isOnSite(b.after)));
  for (const { before, after } of changes) await (before ? updateVisit : insertVisit)(write.tx.sql, after);
  for (const change of changes)
    for (const { onVisit } of write.ctx.features) if (onVisit) await onVisit(write, change);

  const first = settled.find(({ after }) => after.id === drafts[0].after.id);
  return {
    visit: first?.after ?? drafts[0].after,
    others: first?.others ?? [],
    changed: changes.map(({ after }) => after),
  };
}
