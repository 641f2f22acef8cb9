import type { EntryPoint } from '@visitor-sign/core/buildings';
import { localDay } from '@visitor-sign/core/time';
import { type Arrival, dueOutAt, type VisitChannel } from '@visitor-sign/core/visits';
import type { Context } from '../../context.ts';
import { isDiskFull } from '../../db/outages.ts';
import { newId } from '../../db/tables.ts';
import { conflict } from '../../http/errors.ts';
import type { Configuration } from '../configuration/index.ts';
import { identify, identifyNobody, type Remote } from './arrivals.service.ts';
import { type Attachments, removeAttachments, storeAttachments } from './attachments.service.ts';
import { Faults } from './checks.service.ts';
import { claimSignOuts } from './events.repository.ts';
import { screen } from './screening.service.ts';
import { saveVisits, type VisitWrite } from './stays.service.ts';
import { type StoredVisit, withFlag } from './visits.model.ts';
import { findTraces, findVisitAnywhere, listRecentOfSubject } from './visits.repository.ts';

export interface SignIn {
  /** Made by the client, so that sending it again changes nothing. */
  id?: string;
  arrival: Arrival;
  entryPoint: EntryPoint;
  channel: VisitChannel;
  at: number;
  clockCorrected: boolean;
  /** Set for a kiosk's fact, which is recorded whatever is wrong with it, since that person is inside. */
  kioskId: string | null;
  remote?: Remote;
  /** It is from before its visitor was erased, so it counts, and says nothing of who they were. */
  nameless?: true;
  /** What another feature found wrong with it, by field. */
  faults?: Record<string, string>;
}

declare module '../../context.ts' {
  interface Feature {
    /** Adds to a sign-in before it is checked. Called outside any write. */
    beforeSignIn?(ctx: Context, config: Configuration, signIn: SignIn): Promise<SignIn>;
  }
}

export interface Recorded {
  visit: StoredVisit;
  /** Every visit that the write changed. Empty if it had been applied before. */
  changed: StoredVisit[];
}

export const alreadySignedIn = (visitId: string) =>
  conflict('already_signed_in', 'This person is already signed in to this building. Sign out first?', {
    visitId,
  });

const idTaken = () => conflict('id_taken', 'Another record has this id');

function blankVisit({ ctx, config }: VisitWrite, signIn: SignIn, attachments: Attachments): StoredVisit {
  const { id = newId(), arrival, entryPoint, at } = signIn;
  return {
    id,
    accountId: entryPoint.accountId,
    kind: 'visitor',
    buildingId: entryPoint.buildingId,
    entryPointId: entryPoint.id,
    visitorTypeId: null,
    expressButtonId: null,
    personId: null,
    employeeUserId: null,
    subjectId: id,
    name: null,
    email: null,
    phone: null,
    company: null,
    hostUserId: null,
    hostName: null,
    hostReply: null,
    formVersion: null,
    answers: {},
    agreementVersions: {},
    photoFile: attachments.photoFile,
    signatureFile: attachments.signatureFile,
    channel: signIn.channel,
    language: arrival.language,
    groupId: arrival.group?.id ?? null,
    kioskId: signIn.kioskId,
    inAt: at,
    dueOutAt: null,
    held: false,
    screening: null,
    watchEntryIds: [],
    flags: signIn.clockCorrected ? ['clockCorrected'] : [],
    needsReview: false,
    createdAt: ctx.now(),
    day: localDay(config.offsetsOf(entryPoint.buildingId), at),
    status: 'signedIn',
    aliasOf: null,
    outAt: null,
    signedOutBy: null,
    closesAt: null,
    safetyStatus: 'none',
  };
}

async function record(write: VisitWrite, signIn: SignIn, attachments: Attachments): Promise<Recorded> {
  const { tx, config } = write;
  const { arrival, entryPoint, kioskId } = signIn;
  const { id } = signIn;
  const traces = id ? await findTraces(tx.sql, { id }) : [];
  const earlier = id && traces.some(({ of }) => of === 'visit') && (await findVisitAnywhere(tx.sql, id));
  if (earlier) {
    if (earlier.buildingId !== entryPoint.buildingId) throw idTaken();
    return { visit: earlier, changed: [] };
  }

  const faults = new Faults();
  for (const [path, message] of Object.entries(signIn.faults ?? {})) faults.add(path, message);
  if (arrival.person && arrival.photo && !attachments.photoFile)
    faults.add('photo', 'Must be a picture in base64');
  const blank = blankVisit(write, signIn, attachments);
  const who = await (signIn.nameless ? identifyNobody : identify)(
    write,
    blank,
    arrival,
    faults,
    signIn.remote,
  );
  if (!kioskId) faults.throwIfAny();

  const due = dueOutAt(who.autoSignOut, config.offsetsOf(entryPoint.buildingId), signIn.at);
  // Reception need not review what it has just done itself.
  const needsReview = signIn.channel !== 'desk' && who.visit.flags.length > 0;
  const checked = withFlag({ ...who.visit, dueOutAt: due, needsReview }, 'failedCheck', faults.any);
  const after = await screen(tx.sql, checked, who.form, arrival.outcome);
  // A visit that is its own subject would otherwise be taken for the person whose id it has.
  const isOwnSubject = after.subjectId === after.id;
  if (isOwnSubject && (await listRecentOfSubject(tx.sql, after.id, after.buildingId, 0)).length > 0)
    throw idTaken();

  const signedOutAlready =
    kioskId !== null &&
    after.status !== 'denied' &&
    traces.length > 0 &&
    (await claimSignOuts(tx.sql, after));
  const { visit, others, changed } = await saveVisits(
    write,
    [{ before: null, after, arrival, host: who.host }],
    {
      since: signIn.at,
      alone: !who.known && !signedOutAlready,
    },
  );
  if (!kioskId && others[0]) throw alreadySignedIn(others[0].id);
  return { visit, changed };
}

/**
 * Stores the photo and signature, and gives the step that records the sign-in. They are apart so that a
 * kiosk's facts can be prepared, and then queued in order for one commit.
 */
export async function prepareSignIn(
  ctx: Context,
  config: Configuration,
  sent: SignIn,
): Promise<() => Promise<Recorded>> {
  let signIn = sent;
  for (const { beforeSignIn } of ctx.features)
    if (beforeSignIn) signIn = await beforeSignIn(ctx, config, signIn);
  const attachments = await storeAttachments(ctx, config.account.id, signIn.arrival);
  return async () => {
    // A write that fails before its commit names no file. One whose commit fails may still have been made.
    let stored = false;
    try {
      return await ctx.db.write(async (tx) => {
        const recorded = await record({ ctx, tx, config }, signIn, attachments);
        stored = recorded.changed.length > 0;
        return recorded;
      });
    } catch (error) {
      if (isDiskFull(error)) stored = false;
      throw error;
    } finally {
      if (!stored) await removeAttachments(ctx, attachments);
    }
  };
}
