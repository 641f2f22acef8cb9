import { needsSignature } from '@visitor-sign/core/flow';
import { type Form, storableAnswers, unsignedAgreements } from '@visitor-sign/core/forms';
import { type Arrival, type AutoSignOut, EMPLOYEE_AUTO_SIGN_OUT } from '@visitor-sign/core/visits';
import { invalid } from '../../http/errors.ts';
import { buildings, expressButtons, formAsSeen, visitorTypes } from '../configuration/index.ts';
import { normalised, recognise, recordSighting, returningPerson, reusableAnswers } from '../people/index.ts';
import type { UserRow } from '../users/index.ts';
import type { Faults } from './checks.service.ts';
import type { VisitWrite } from './stays.service.ts';
import type { StoredVisit } from './visits.model.ts';
import { listRecentOfSubject } from './visits.repository.ts';

/**
 * Marks a sign-in from the visitor's own device, where anyone can type any name unwatched. It must be
 * complete, and it neither shows nor changes what others have given for that person.
 */
export interface Remote {
  /** A visit under the same name that this device has proved to be its own. */
  earlier?: Pick<StoredVisit, 'inAt' | 'agreementVersions'>;
}

/** What an arrival comes to, once it is known who it is. */
export interface Identified {
  visit: StoredVisit;
  autoSignOut: AutoSignOut;
  form?: Form;
  host?: UserRow;
  /** False if they cannot have been here before. */
  known: boolean;
}

type Identify = (
  write: VisitWrite,
  blank: StoredVisit,
  arrival: Arrival,
  faults: Faults,
  remote?: Remote,
) => Promise<Identified>;

const AT_MIDNIGHT: AutoSignOut = { ...EMPLOYEE_AUTO_SIGN_OUT, autoSignOut: 'midnight' };

const identifyEmployee: Identify = async ({ tx }, blank, arrival, faults) => {
  const user = await faults.user(tx.sql, blank.accountId, arrival.employeeUserId, 'employeeUserId');
  const who = user && {
    employeeUserId: user.id,
    subjectId: user.id,
    name: user.name,
    email: user.email,
    phone: user.phone,
  };
  return { visit: { ...blank, kind: 'employee', ...who }, autoSignOut: EMPLOYEE_AUTO_SIGN_OUT, known: true };
};

const identifyExpress: Identify = async ({ config }, blank, arrival, faults) => {
  const button = config.find(expressButtons, arrival.expressButtonId);
  const type = config.find(visitorTypes, button?.visitorTypeId);
  if (type?.buildingId !== blank.buildingId)
    faults.add('expressButtonId', 'No express button of this building has this id');
  const visit: StoredVisit = {
    ...blank,
    kind: 'express',
    channel: 'express',
    name: arrival.name,
    expressButtonId: button?.id ?? null,
    visitorTypeId: type?.id ?? null,
    ...(button?.countsAsOnSite === false && { subjectId: null, status: 'signedOut', outAt: blank.inAt }),
  };
  return { visit, autoSignOut: type ?? AT_MIDNIGHT, known: false };
};

/** Whether something that the type asks for, beyond the form's answers, is missing. */
function isIncomplete(form: Form, visit: StoredVisit, signedBefore: Record<string, number>): boolean {
  return (
    unsignedAgreements(form, visit.agreementVersions).length > 0 ||
    (needsSignature(form, signedBefore) && !visit.signatureFile) ||
    (form.type.photo === 'required' && !visit.photoFile)
  );
}

const identifyVisitor: Identify = async ({ ctx, tx, config }, blank, arrival, faults, remote) => {
  const { accountId } = blank;
  const form = await formAsSeen(tx.sql, config, arrival);
  if (
    form?.type.buildingId !== blank.buildingId ||
    (!blank.kioskId && !config.active(visitorTypes, form.type.id))
  )
    faults.add(
      'visitorTypeId',
      arrival.visitorTypeId ? 'No visitor type of this building has this id' : 'Is required',
    );
  const typed = { ...blank, visitorTypeId: form?.type.id ?? null };
  const autoSignOut = form?.type ?? AT_MIDNIGHT;

  if (!arrival.person) {
    if (arrival.outcome !== 'denied') throw invalid({ person: 'Is required' });
    // With a name, a host or even a language, this would be health data.
    return { visit: { ...typed, subjectId: null, groupId: null, language: 'en' }, autoSignOut, known: false };
  }

  const returning = await returningPerson(ctx, tx.sql, accountId, arrival);
  const saved = Object.entries(returning && form ? reusableAnswers(returning, form) : {});
  const kept = saved.filter(([id]) => arrival.returning?.keptFieldIds.includes(id));
  const given = { ...Object.fromEntries(kept), ...arrival.answers };
  const { name, company, email = null, phone = null } = arrival.person;
  const person = {
    name,
    company,
    email: email ?? returning?.email ?? null,
    phone: phone ?? returning?.phone ?? null,
  };

  const country = config.find(buildings, blank.buildingId)?.country ?? null;
  if (form) faults.checkDetails(form, { person, hostUserId: arrival.hostUserId, answers: given }, country);

  const details = normalised(person, country);
  const [host, known] = await Promise.all([
    faults.user(tx.sql, accountId, arrival.hostUserId, 'hostUserId'),
    returning ?? recognise(tx.sql, accountId, details),
  ]);
  const signedBefore = (remote ? remote.earlier : known)?.agreementVersions ?? {};
  const signed = { ...signedBefore, ...arrival.agreementVersions };
  const agreements = form?.agreements.filter(({ id, version }) => signed[id] === version) ?? [];
  const agreementVersions = Object.fromEntries(agreements.map(({ id, version }) => [id, version]));
  const fields = form?.fields ?? [];
  const answers = storableAnswers(fields, given);
  const sighting = {
    accountId,
    at: blank.inAt,
    details,
    remember: arrival.remember,
    fields,
    answers,
    agreementVersions,
  };
  const notTheirs = remote && known && known.detailsAt !== remote.earlier?.inAt;
  const { id: personId } = notTheirs ? known : await recordSighting(tx.sql, known, sighting);
  // Joining an open visit would show it to this device, and let it sign that visit out.
  const open = remote && known && (await listRecentOfSubject(tx.sql, personId, blank.buildingId, blank.inAt));
  const apart = open?.some(({ outAt }) => outAt === null);

  const visit: StoredVisit = {
    ...typed,
    ...person,
    // A contact that cannot be read stays on the visit as typed, for reception to mend.
    email: details.email ?? person.email,
    phone: details.phone ?? person.phone,
    personId,
    subjectId: apart ? blank.id : personId,
    hostUserId: host?.id ?? null,
    hostName: host?.name ?? null,
    formVersion: form?.version ?? null,
    answers,
    agreementVersions,
  };
  if (form && arrival.outcome !== 'denied' && isIncomplete(form, visit, signedBefore)) {
    if (remote) faults.add('arrival', 'Lacks an agreement, signature or photo that this visitor type needs');
    visit.flags = [...visit.flags, 'incomplete'];
  }
  return { visit, autoSignOut, form, host, known: known !== undefined };
};

export const identifyNobody: Identify = async ({ config }, blank, arrival) => {
  const type = config.find(visitorTypes, arrival.visitorTypeId);
  return {
    visit: { ...blank, visitorTypeId: type?.id ?? null },
    autoSignOut: type ?? AT_MIDNIGHT,
    known: false,
  };
};

export const identify: Identify = (write, blank, arrival, faults, remote) => {
  if (arrival.employeeUserId) return identifyEmployee(write, blank, arrival, faults);
  if (arrival.expressButtonId) return identifyExpress(write, blank, arrival, faults);
  return identifyVisitor(write, blank, arrival, faults, remote);
};
