import { storableAnswers } from '@visitor-sign/core/forms';
import { sameName } from '@visitor-sign/core/names';
import { isOnSite, type VisitPatch } from '@visitor-sign/core/visits';
import { invalid } from '../../http/errors.ts';
import { buildings, formAsSeen } from '../configuration/index.ts';
import { findPeople, normalised, recognise, recordSighting } from '../people/index.ts';
import { Faults } from './checks.service.ts';
import { hold, withWatchMatches } from './screening.service.ts';
import type { VisitWrite } from './stays.service.ts';
import { type StoredVisit, withFlag } from './visits.model.ts';

/**
 * The visit with its person, host or answers corrected. Under another name it becomes another person's
 * visit, so that nobody inherits a stranger's saved answers, and the watchlist is checked again.
 */
export async function correctDetails(
  { tx, config }: VisitWrite,
  visit: StoredVisit,
  patch: VisitPatch,
): Promise<StoredVisit> {
  const { accountId, personId } = visit;
  const form = await formAsSeen(tx.sql, config, visit);
  if (!personId || !form) throw invalid({ person: "Only a named visitor's details can be corrected" });

  const { name, email, phone, company } = visit;
  const {
    person = { name: name ?? '', email, phone, company },
    hostUserId = visit.hostUserId,
    answers = visit.answers,
  } = patch;
  const country = config.find(buildings, visit.buildingId)?.country ?? null;
  const faults = new Faults();
  faults.checkDetails(form, { person, hostUserId, answers }, country);
  const host =
    hostUserId === visit.hostUserId
      ? { name: visit.hostName }
      : await faults.user(tx.sql, accountId, hostUserId, 'hostUserId');
  faults.throwIfAny();

  const details = normalised(person, country);
  const [before] = await findPeople(tx.sql, accountId, 'id', personId);
  const stillThem = before && sameName(before.name, details.name) ? before : undefined;
  const known = (await recognise(tx.sql, accountId, details)) ?? stillThem;
  const stored = storableAnswers(form.fields, answers);
  const { id } = await recordSighting(tx.sql, known, {
    accountId,
    at: visit.inAt,
    details,
    remember: before?.remembered ?? false,
    fields: form.fields,
    answers: stored,
    agreementVersions: visit.agreementVersions,
  });

  const changes = {
    ...details,
    personId: id,
    subjectId: id,
    hostUserId,
    hostName: host?.name ?? null,
    answers: stored,
  };
  const corrected = await withWatchMatches(tx.sql, withFlag({ ...visit, ...changes }, 'failedCheck', false));
  const newlyBlocked = corrected.screening === 'blocked' && visit.screening !== 'blocked';
  return newlyBlocked && isOnSite(visit) ? hold(corrected, { alreadyInside: !visit.held }) : corrected;
}
