import type { Host } from '../flow/index.ts';
import type { SpeechCommand, SpeechResult } from '../speech/index.ts';
import type { ReturningMatch } from '../visits/index.ts';

/** After this many, the microphone stays off and the question is answered by hand. */
export const MAX_MISSES = 2;

export interface Answer {
  value: string;
  /** As it is shown and said. */
  label: string;
  host?: Host;
}

/** One spoken question. The flow's details step is asked as one for each detail, and then a review. */
export type Topic =
  /** `screen` leaves the flow's step to its usual screen. `change` asks which detail to ask again. */
  | { kind: 'type' | 'beenBefore' | 'contact' | 'review' | 'change' | 'screen' }
  | { kind: 'lookUp'; contact: string }
  | { kind: 'areYou'; contact: string; matches: ReturningMatch[] }
  | { kind: 'detail'; path: string };

export type KeyboardReason =
  'chosen' | 'language' | 'denied' | 'noMicrophone' | 'unreachable' | 'unavailable';

/** Where a spoken sign-in stands. It holds no answer that counts: those are the flow's. */
export interface Talk {
  /** The person and form that `passed` is about, and the step that `topic` belongs to. */
  sitting: string;
  place: string;
  topic: Topic;
  /** The topic is dealt with, and `follow` picks the next. */
  done: boolean;
  /** Details that were answered or skipped. */
  passed: string[];
  /** One answer to confirm, or several to choose from. */
  heard: Answer[];
  /** What is in the text box, for a question that is answered by hand. */
  typed: string;
  misses: number;
  byHand: boolean;
  /** Why the question is asked again. */
  slip: 'unheard' | 'wrong' | 'invalid' | 'needed' | null;
  /** Goes up whenever something is to be said. */
  turn: number;
  /** Why the usual screens have taken over the whole sign-in. */
  keyboard: KeyboardReason | null;
}

export type TalkEvent =
  | { kind: 'heard'; result: SpeechResult }
  /** Tapped or typed, and so in no need of confirming. */
  | { kind: 'give'; answer: Answer }
  | { kind: 'type'; text: string }
  | { kind: 'found'; matches: ReturningMatch[] }
  | { kind: 'keyboard'; reason: KeyboardReason }
  | { kind: SpeechCommand | 'yes' | 'no' | 'byHand' | 'speak' };

export interface TalkContext {
  findHost(id: string): Host | undefined;
}
