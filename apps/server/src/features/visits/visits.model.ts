import type { Language } from '@visitor-sign/core/common';
import type { Answers } from '@visitor-sign/core/forms';
import { toIso } from '@visitor-sign/core/time';
import type {
  SignOutSource,
  Visit,
  VisitChannel,
  VisitFlag,
  VisitKind,
  VisitStatus,
} from '@visitor-sign/core/visits';
import { type Configuration, entryPoints, expressButtons, visitorTypes } from '../configuration/index.ts';

/** One sign-in. Names and contacts are as they were given on the day. */
export interface StoredVisit {
  id: string;
  accountId: string;
  kind: VisitKind;
  buildingId: string;
  entryPointId: string;
  visitorTypeId: string | null;
  expressButtonId: string | null;
  personId: string | null;
  employeeUserId: string | null;
  /** Who can be inside only once: the person, the employee, or for a nameless arrival the visit itself. */
  subjectId: string | null;
  name: string | null;
  email: string | null;
  phone: string | null;
  company: string | null;
  hostUserId: string | null;
  hostName: string | null;
  hostReply: Visit['hostReply'];
  formVersion: string | null;
  answers: Answers;
  agreementVersions: Record<string, number>;
  photoFile: string | null;
  signatureFile: string | null;
  channel: VisitChannel;
  language: Language;
  groupId: string | null;
  kioskId: string | null;
  inAt: number;
  /** When this sign-in would be signed out automatically. */
  dueOutAt: number | null;
  /** True until reception admits them. */
  held: boolean;
  screening: Visit['screening'];
  watchEntryIds: string[];
  flags: VisitFlag[];
  needsReview: boolean;
  safetyStatus: Visit['safetyStatus'];
  createdAt: number;
  /** The building's day on which it began. */
  day: string;

  // What follows is worked out from the subject's sign-ins and sign-outs, by `saveVisits`.
  status: VisitStatus;
  aliasOf: string | null;
  outAt: number | null;
  signedOutBy: SignOutSource | null;
  /** When an open visit is due to close, its aliases considered. */
  closesAt: number | null;
}

export function withFlag(visit: StoredVisit, flag: VisitFlag, on = true): StoredVisit {
  if (visit.flags.includes(flag) === on) return visit;
  const flags = on ? [...visit.flags, flag] : visit.flags.filter((other) => other !== flag);
  return { ...visit, flags, needsReview: on || (visit.needsReview && flags.length > 0) };
}

export function typeNameOf(config: Configuration, visit: StoredVisit): string | null {
  return (
    config.find(expressButtons, visit.expressButtonId)?.label ??
    config.find(visitorTypes, visit.visitorTypeId)?.name ??
    null
  );
}

export function toVisit(config: Configuration, visit: StoredVisit): Visit {
  const { id, accountId, name, email, phone, company } = visit;
  const address = `/accounts/${accountId}/visits/${id}`;
  return {
    id,
    accountId,
    kind: visit.kind,
    status: visit.status,
    name,
    person: visit.personId ? { name: name ?? '', email, phone, company } : null,
    personId: visit.personId,
    employeeUserId: visit.employeeUserId,
    expressButtonId: visit.expressButtonId,
    buildingId: visit.buildingId,
    entryPointId: visit.entryPointId,
    entryPointName: config.find(entryPoints, visit.entryPointId)?.name ?? '',
    visitorTypeId: visit.visitorTypeId,
    typeName: typeNameOf(config, visit),
    hostUserId: visit.hostUserId,
    hostName: visit.hostName,
    hostReply: visit.hostReply,
    answers: visit.answers,
    agreementVersions: visit.agreementVersions,
    photoUrl: visit.photoFile && `${address}/photo`,
    signatureUrl: visit.signatureFile && `${address}/signature`,
    channel: visit.channel,
    language: visit.language,
    groupId: visit.groupId,
    inAt: toIso(visit.inAt),
    outAt: visit.outAt === null ? null : toIso(visit.outAt),
    signedOutBy: visit.signedOutBy,
    screening: visit.screening,
    flags: visit.flags,
    needsReview: visit.needsReview,
    safetyStatus: visit.safetyStatus,
    aliasOf: visit.aliasOf,
  };
}

/** A host is not told why their visitor was held. */
export const asSeenByHost = (visit: Visit): Visit => ({
  ...visit,
  screening: null,
  flags: [],
  needsReview: false,
});
