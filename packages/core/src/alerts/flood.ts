import { MINUTE } from '../time/index.ts';

export interface FloodLimit {
  /** How many alerts may come one after another. */
  burst: number;
  /** After that, one more is allowed this often. */
  refillMs: number;
}

export const FLOOD_LIMITS = {
  person: { burst: 20, refillMs: 3 * MINUTE },
  chat: { burst: 60, refillMs: 5000 },
} satisfies Record<string, FloodLimit>;

export interface FloodState {
  allowance: number;
  at: number;
  /** How many summaries this rush has made, and when the latest one goes. */
  summaries: number;
  summaryAt: number;
}

const LONGEST_SUMMARY_WAIT = 5 * MINUTE;

/**
 * Decides whether an alert goes by itself or in a summary, which is due at `state.summaryAt`. None is dropped.
 * Summaries come after a minute at first, and further apart while the rush lasts.
 */
export function meterAlert(
  before: FloodState | undefined,
  { burst, refillMs }: FloodLimit,
  now: number,
): { alone: boolean; state: FloodState } {
  const refilled = before ? before.allowance + Math.max(0, now - before.at) / refillMs : burst;
  const allowance = Math.min(burst, refilled);
  const summaries = before && allowance < burst / 2 ? before.summaries : 0;
  const state = { allowance, at: now, summaries, summaryAt: before?.summaryAt ?? 0 };
  if (allowance >= 1) return { alone: true, state: { ...state, allowance: allowance - 1 } };
  if (state.summaryAt > now) return { alone: false, state };
  const wait = Math.min(2 ** summaries * MINUTE, LONGEST_SUMMARY_WAIT);
  return { alone: false, state: { ...state, summaries: summaries + 1, summaryAt: now + wait } };
}
