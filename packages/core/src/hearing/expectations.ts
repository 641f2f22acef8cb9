import { normalisePhone } from '../contacts/index.ts';
import { SPEECH_COMMANDS, type SpeechField, type SpeechResult } from '../speech/index.ts';
import { digitGrammar, digitsOf } from './digits.ts';
import { anyOf, type Breadth, byLetter, type Grammar, type Readings } from './grammar.ts';
import { NAME_WEIGHTS, searchForName } from './hosts.ts';
import type { PhraseBook } from './phrase-book.ts';
import { commandBook, emailBook, hostBook, optionBook, yesNoBook } from './phrases.ts';
import { bestLogProbability, rank, type Weights } from './ranking.ts';
import { choose, type Strictness } from './verdict.ts';

/** What to listen for at one question, and what to make of it. */
export interface Expectation {
  grammar: Grammar;
  /** A full stop is the word "dot". */
  dots: boolean;
  search: { free: Breadth; allowed: Breadth };
  judge(readings: Readings, quietRoom?: boolean): SpeechResult;
}

const FREE: Breadth = { width: 4, margin: 3, progressOf: byLetter(0.3) };
const PHRASES: Breadth = { width: 14, margin: 10, progressOf: byLetter(1) };
const FEW_PHRASES: Breadth = { ...PHRASES, width: 7 };

const HOST: Strictness = { sure: 4.5, lead: 3, plausible: 14 };
/** Only noise excuses a worse fit. */
const HOST_IN_QUIET: Strictness = { ...HOST, plausible: 11.5 };
const SHORT_LIST: Strictness = { sure: 7.5, lead: 2, plausible: 12 };
/** An address is long, so even the right one can fit badly. */
const ADDRESS: Strictness = { ...SHORT_LIST, plausible: 17 };
/** A yes is not confirmed in its turn, so other talk must not pass for one. */
const YES_OR_NO: Strictness = { sure: 6, lead: 1, plausible: 6 };
/** The worst fit at which a command is obeyed: where any words may be the answer, and where few may. */
const COMMAND = { inDictation: 3.5, elsewhere: 7 };
/** How much less likely a number may be, and still win for having a length that a line can have. */
const POSSIBLE_NUMBER_BONUS = 6;
const DIGITS = { lead: 1, plausible: 12, least: 5 };

const LEAD_INS = {
  name: /^((hi|hello)\W+)?(my name is|my name's|the name is|i'm|i am|this is|it's)\W+/i,
  company: /^((i'm|i am) (from|with)|i work (for|at)|my company is|from|it's)\W+/i,
};

function commandIn(commands: PhraseBook, readings: Readings, worstFit: number): SpeechResult | undefined {
  const [best] = rank(commands, readings);
  const command = SPEECH_COMMANDS.find((name) => name === best?.value);
  return best && command && best.misfit < worstFit ? { kind: 'command', command } : undefined;
}

interface Manner {
  dots?: boolean;
  weights?: Weights;
  allowed?: Breadth;
  inQuiet?: Strictness;
}

function expectPhrase(
  book: PhraseBook,
  strictness: Strictness,
  { dots = false, weights, allowed = PHRASES, inQuiet = strictness }: Manner = {},
): Expectation {
  const commands = commandBook(dots);
  return {
    grammar: anyOf(book, commands),
    dots,
    search: { free: FREE, allowed },
    judge(readings, quietRoom) {
      const candidates = rank(book, readings, weights, strictness.plausible);
      // An option that is called "Back" is that option.
      const worstFit = Math.min(COMMAND.elsewhere, candidates[0]?.misfit ?? Infinity);
      return commandIn(commands, readings, worstFit) ?? choose(candidates, quietRoom ? inQuiet : strictness);
    },
  };
}

function expectPhone(country: string | null): Expectation {
  const commands = commandBook();
  function numbersIn(readings: Readings) {
    const best = bestLogProbability(readings);
    const misfits = new Map<string, number>();
    for (const { letters, logProbability } of readings.allowed) {
      const value = digitsOf(letters) ?? '';
      if (value.length < DIGITS.least || misfits.has(value)) continue;
      misfits.set(
        value,
        best - logProbability + (normalisePhone(value, country) ? 0 : POSSIBLE_NUMBER_BONUS),
      );
    }
    return [...misfits]
      .map(([value, misfit]) => ({ value, misfit, partial: false }))
      .sort((a, b) => a.misfit - b.misfit);
  }
  return {
    grammar: anyOf(digitGrammar, commands),
    dots: false,
    search: { free: { ...FREE, width: 1 }, allowed: { width: 6, margin: 5, progressOf: byLetter(0) } },
    judge(readings) {
      const number = choose(numbersIn(readings), { ...DIGITS, sure: DIGITS.plausible });
      return number.kind === 'nothing'
        ? (commandIn(commands, readings, COMMAND.elsewhere) ?? number)
        : number;
    },
  };
}

function expectDictation(of?: keyof typeof LEAD_INS): Expectation {
  const commands = commandBook();
  function draft({ free }: Readings): SpeechResult {
    const texts = free.slice(0, 2).map(({ text }) => text.trim());
    // "My name is Ben" is as easily "My name has been".
    const text = texts.find((text) => of && LEAD_INS[of].test(text)) ?? texts[0] ?? '';
    const words = of ? text.replace(LEAD_INS[of], '').replace(/[,?!]/g, '') : text;
    const value = words.replace(/^[\s.,-]+|[\s.,]+$/g, '');
    return value ? { kind: 'proposal', value } : { kind: 'nothing' };
  }
  return {
    grammar: commands,
    dots: false,
    search: { free: FREE, allowed: FEW_PHRASES },
    judge: (readings) => commandIn(commands, readings, COMMAND.inDictation) ?? draft(readings),
  };
}

export function expectHost(hosts: { id: string; name: string }[]): Expectation {
  const book = hostBook(hosts);
  return expectPhrase(book, HOST, {
    weights: NAME_WEIGHTS,
    allowed: searchForName(book),
    inQuiet: HOST_IN_QUIET,
  });
}

/** `country` is the building's. */
export function expectAnswer(
  field: Exclude<SpeechField, { kind: 'host' }>,
  country: string | null,
): Expectation {
  switch (field.kind) {
    case 'options':
      return expectPhrase(optionBook(field.options), SHORT_LIST);
    case 'yesNo':
      return expectPhrase(yesNoBook(), YES_OR_NO);
    case 'email':
      return expectPhrase(emailBook(field.name, field.company ?? '', country ?? 'com'), ADDRESS, {
        dots: true,
        allowed: FEW_PHRASES,
      });
    case 'phone':
      return expectPhone(country);
    case 'text':
      return expectDictation(field.of);
  }
}
