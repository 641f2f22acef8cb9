import { answerValues, type Form, triggeredRule } from '@visitor-sign/core/forms';
import { toIso } from '@visitor-sign/core/time';
import { hasRole } from '@visitor-sign/core/users';
import type { VisitDetail } from '@visitor-sign/core/visits';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/tables.ts';
import { NotPermitted, notFound } from '../../http/errors.ts';
import { requireBuilding, type StaffCaller } from '../access/index.ts';
import { configurationOf, formAsSeen } from '../configuration/index.ts';
import { findWatchEntries } from '../watchlist/index.ts';
import { listEvents } from './events.repository.ts';
import { asSeenByHost, type StoredVisit, toVisit } from './visits.model.ts';
import { findVisit, listAliases } from './visits.repository.ts';

/** The visit that this id or alias stands for, if the caller may see it. */
export async function readVisit(sql: Sql, caller: StaffCaller, id: string): Promise<StoredVisit> {
  const named = await findVisit(sql, caller.accountId, id);
  const visit = named?.aliasOf ? await findVisit(sql, caller.accountId, named.aliasOf) : named;
  if (!visit) throw notFound('visit');
  if (hasRole(caller, 'reception')) requireBuilding(caller, visit.buildingId);
  else if (visit.hostUserId !== caller.id && visit.employeeUserId !== caller.id)
    throw new NotPermitted(caller);
  return visit;
}

function questionsOf(
  form: Form | undefined,
  { answers }: StoredVisit,
  showTriggers: boolean,
): VisitDetail['questions'] {
  return (form?.fields ?? [])
    .filter((field) => !field.checkOnly)
    .map((field) => ({
      fieldId: field.id,
      label: field.label,
      answer: answerValues(answers[field.id]),
      triggered: showTriggers && triggeredRule([field], answers) !== null,
    }));
}

export async function describeVisit(ctx: Context, caller: StaffCaller, id: string): Promise<VisitDetail> {
  const { read } = ctx.db;
  const config = await configurationOf(ctx, caller);
  const visit = await readVisit(read, caller, id);
  const stay = [visit, ...(await listAliases(read, visit))];
  const form = visit.personId ? await formAsSeen(read, config, visit) : undefined;
  const atDesk = hasRole(caller, 'reception');
  const matches = await findWatchEntries(
    read,
    caller.accountId,
    atDesk ? stay.flatMap((one) => one.watchEntryIds) : [],
  );
  const events = await listEvents(
    read,
    caller.accountId,
    stay.map((one) => one.id),
  );
  return {
    ...(atDesk ? toVisit(config, visit) : asSeenByHost(toVisit(config, visit))),
    questions: questionsOf(form, visit, atDesk),
    agreements: (form?.agreements ?? [])
      .filter((agreement) => agreement.id in visit.agreementVersions)
      .map(({ id, title, version }) => ({ id, title, version })),
    watchMatches: matches.map(({ id, name, email, kind, note }) => ({ id, name, email, kind, note })),
    events: events
      // A corrected visit's sign-out is entered again at the same time.
      .filter(
        (event, index) =>
          events.findIndex(({ kind, at }) => kind === event.kind && at === event.at) === index,
      )
      .map(({ kind, at, byName }) => ({ kind, at: toIso(at), byName })),
  };
}
