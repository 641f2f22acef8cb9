import type { SpeechResult } from '../speech/index.ts';
import type { Candidate } from './ranking.ts';

/** All in the units of a candidate's misfit. */
export interface Strictness {
  /** The worst fit that is proposed by itself. */
  sure: number;
  /** How far ahead of the next it must then be. */
  lead: number;
  /** The worst fit that is shown at all. */
  plausible: number;
}

const MAX_CHOICES = 3;
/** A candidate this far behind the best is no real alternative. */
const OUT_OF_THE_RUNNING = 8;

/** One answer if it stands out, or else the likeliest few. `candidates` are best first. */
export function choose(candidates: Candidate[], { sure, lead, plausible }: Strictness): SpeechResult {
  const [best, second] = candidates;
  if (!best || best.misfit > plausible) return { kind: 'nothing' };
  if (!best.partial && best.misfit <= sure && (second?.misfit ?? Infinity) - best.misfit >= lead)
    return { kind: 'proposal', value: best.value };
  // Any three of a dozen Davids would be a guess.
  if (best.partial && candidates[MAX_CHOICES]?.misfit === best.misfit) return { kind: 'nothing' };
  const worstFit = Math.min(plausible, best.misfit + OUT_OF_THE_RUNNING);
  const likeliest = candidates.slice(0, MAX_CHOICES).filter(({ misfit }) => misfit <= worstFit);
  return { kind: 'choices', values: likeliest.map(({ value }) => value) };
}
