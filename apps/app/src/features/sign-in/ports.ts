import type { FlowContext, FlowState, Host, Outcome, SignInResult } from '@visitor-sign/core/flow';
import type { Form } from '@visitor-sign/core/forms';
import type { OffsetTable } from '@visitor-sign/core/time';
import type { TrustKey } from '@visitor-sign/core/trust-lists';
import type { Arrival, ReturningMatch, ReturningQuery } from '@visitor-sign/core/visits';
import type { ComponentType } from 'react';

export interface HostSearch {
  (query: string, limit: number): Host[] | Promise<Host[]>;
  /** For a search that needs more letters than usual before finding nobody means anything. */
  isEnough?(query: string): boolean;
}

/** What a vaccination pass is judged by, besides the visitor type. */
export interface PassFacts {
  keys: readonly TrustKey[];
  /** The building's. */
  offsets: OffsetTable;
  now(): number;
}

/** All that the sign-in screens know of the kiosk, phone page or desk that shows them. */
export interface SignInPorts extends Pick<FlowContext, 'findOpenVisit' | 'isBlocked'> {
  searchHosts: HostSearch;
  /** Stores one person's visit for good. A retry has the same id. Gives an outcome only if a server decided it. */
  submit(visit: { id: string; arrival: Arrival }): Promise<Outcome | undefined>;
  finish(result: SignInResult): void;
  cancel(): void;
  /** Without it there is no returning check. The contact is normalised. */
  findReturning?: (query: ReturningQuery) => Promise<ReturningMatch[]>;
  /** Another way through the returning check, for a visitor who can prove who they are. */
  Proof?: ComponentType<{ onMatch: (match: ReturningMatch) => void }>;
  /** Asked for early and more than once, so a device that must fetch them keeps them. */
  passFacts?: () => Promise<PassFacts>;
  /** A way to try the vaccination check with no pass at hand. */
  PassSamples?: ComponentType<{ form: Form; today: string; onCode: (code: string) => void }>;
  signOut?: (visitId: string) => Promise<unknown>;
  /** A group stopped before the person who was to be its last. */
  endGroup?: (groupId: string) => void;
  /** Where to load an agreement's video or diagram from, such as the device's own copy. */
  mediaUri?: (url: string) => string;
  /** The visitor is busy in a way that makes no touches: typing, or watching a video. */
  activity?: () => void;
  /** Hears of every step and keystroke, for a device that keeps a draft. */
  changed?: (state: FlowState) => void;
  /** Words for a failed `submit` or `signOut`, in place of the general ones. */
  explain?: (error: unknown) => string | null;
}
