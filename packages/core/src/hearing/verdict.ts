import { SPEECH_COMMANDS, type SpeechResult } from '../speech/index.ts';
import type { Readings } from './grammar.ts';
import type { PhraseBook } from './phrase-book.ts';
import { type Candidate, PLAIN, rank, type Weights } from './ranking.ts';

/** All in the units of a candidate's misfit. */
interface Strictness {
  /** The worst fit that is proposed by itself. */
  sure: number;
  /** How far ahead of the next it must then be. */
  lead: number;
  /** The worst fit that is shown at all. */
  plausible: number;
}

/** How one kind of question is judged. */
export interface Manner extends Strictness {
  weights: Weights;
  /** The worst fit at which a command is obeyed. */
  command: number;
}

/** How much better than an answer a command must fit. An option that is called "Back" is that option. */
const COMMAND_LEAD = 1.5;
const MAX_CHOICES = 3;
/** A candidate this far behind the best is no real alternative. */
const OUT_OF_THE_RUNNING = 6;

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

export function commandIn(
  commands: PhraseBook,
  readings: Readings,
  worstFit: number,
  weights = PLAIN,
): SpeechResult | undefined {
  const [best] = rank(commands, readings, weights, worstFit);
  const command = SPEECH_COMMANDS.find((name) => name === best?.value);
  return best && command && best.misfit < worstFit ? { kind: 'command', command } : undefined;
}

/** A command if one fits best, or else the answer. */
export function judgeBy(
  book: PhraseBook,
  commands: PhraseBook,
  readings: Readings,
  manner: Manner,
): SpeechResult {
  const candidates = rank(book, readings, manner.weights, manner.plausible);
  const worstFit = Math.min(manner.command, (candidates[0]?.misfit ?? Infinity) - COMMAND_LEAD);
  return commandIn(commands, readings, worstFit, manner.weights) ?? choose(candidates, manner);
}
