import type { Language } from '../common/index.ts';
import type { Form, PersonDetails } from '../forms/index.ts';
import type { Arrival, ReturningMatch, Signature, VisitChannel } from '../visits/index.ts';
import type { Draft, Host } from './draft.ts';

export type Outcome = Arrival['outcome'];

export interface FlowSetup {
  forms: readonly Form[];
  visitorTypeId?: string | undefined;
  country: string | null;
  channel: Exclude<VisitChannel, 'express'>;
  /** Whether returning visitors can be looked up from here. */
  recognises: boolean;
  /** Set for one invited visitor, whose form holds only what is left. `ahead` is before the visit, and makes none. */
  invited?: { asksDetails: boolean; asksName: boolean; ahead: boolean } | undefined;
}

/** What the machine asks of the device that runs it. */
export interface FlowContext {
  language: Language;
  newId(): string;
  /** The person's e-mail address and phone number are normalised. */
  findOpenVisit?: ((person: PersonDetails) => string | null) | undefined;
  isBlocked?: ((person: PersonDetails) => boolean) | undefined;
}

/** All that the person now at the screen has given. */
export interface Visitor {
  /** What they typed at the returning check. */
  contact: string;
  /** Who they said that they are. It counts only while the name in the draft is that person's. */
  match: ReturningMatch | null;
  draft: Draft;
  remember: boolean;
  accepted: Record<string, number>;
  signature: Signature | null;
  photo: string | null;
  /** All that is known of their vaccination pass. */
  passAllowed: boolean;
  /** How many codes they have shown that were no pass. */
  passMisses: number;
  /** The earlier visit that they have just closed, which the device may still list. */
  closedVisitId: string | null;
  /** Made at the first try to save, so that a retry cannot make a second visit. */
  visitId: string | null;
}

export interface SignInResult {
  visitId: string;
  outcome: Outcome;
  /** Null after a denial that is kept anonymous. */
  name: string | null;
  hostName: string | null;
  /** The admin's words for the answer that held or denied, in the visitor's language. */
  message: string | null;
  /** Takes the place of the usual heading, after a vaccination check. */
  title?: string | undefined;
  /** Who has been signed in, with the earlier members of a group. */
  admitted: Admitted[];
}

export interface Admitted {
  visitId: string;
  name: string;
}

export interface Group {
  id: string;
  company: string | null;
  host: Host | null;
  /** The server has members whose last is still to come, and keeps the host's alert for them. */
  open: boolean;
  previous: SignInResult;
}

export type Phase =
  | { kind: 'asking' }
  /** `resume` is the move that the question interrupted. */
  | { kind: 'signOutFirst'; visitId: string; resume: NextEvent | null }
  | { kind: 'saving'; arrival: Arrival; result: SignInResult; another: boolean }
  /** A member of a group reads why they were held or denied, before the next one starts. */
  | { kind: 'told'; result: SignInResult }
  | { kind: 'finished'; result: SignInResult }
  | { kind: 'cancelled' };

export interface FlowState {
  setup: FlowSetup;
  form: Form | null;
  /** The position in `stepsOf`. */
  at: number;
  visitor: Visitor;
  group: Group | null;
  phase: Phase;
}

/** On the last step, `another` signs this person in and starts on the next of their group. */
export interface NextEvent {
  kind: 'next';
  another?: boolean;
}

export type FlowEvent =
  | { kind: 'pickType'; visitorTypeId: string }
  /** Ends the returning check. An empty contact skips it. */
  | { kind: 'identify'; contact: string; match: ReturningMatch | null }
  | { kind: 'edit'; draft: Draft }
  | { kind: 'remember'; remember: boolean }
  | { kind: 'agree'; agreed: boolean }
  | { kind: 'sign'; signature: Signature | null }
  | { kind: 'photo'; photo: string | null }
  | { kind: 'passAllowed' | 'passMissed' }
  /** Ends the flow with these words. Why is not told to the machine, so that it cannot be kept. */
  | { kind: 'passRefused'; title: string; message: string }
  | NextEvent
  | { kind: 'back' }
  | { kind: 'cancel' }
  | { kind: 'signedOut' }
  | { kind: 'stay' }
  /** `outcome` is a server's, which outranks the device's. */
  | { kind: 'saved'; outcome?: Outcome | undefined }
  | { kind: 'saveFailed' };
