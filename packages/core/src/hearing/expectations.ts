import { normalisePhone } from '../contacts/index.ts';
import type { SpeechField, SpeechResult } from '../speech/index.ts';
import { digitGrammar, digitsOf } from './digits.ts';
import { anyOf, type Breadth, type Grammar, type Readings, type Script } from './grammar.ts';
import { type Host, hostBook } from './hosts.ts';
import { asSentence, lettersOf } from './letters.ts';
import type { PhraseBook } from './phrase-book.ts';
import { commandBook, emailBook, optionBook, yesNoBook, yesNoTexts } from './phrases.ts';
import { bestLogProbability, NAMES, PLAIN, WORDS } from './ranking.ts';
import { choose, commandIn, judgeBy, type Manner } from './verdict.ts';

/** How to read a clip freely at one question, and what to make of its readings. */
export interface Listening {
  free: Breadth;
  judge(readings: Readings, quietRoom?: boolean): SpeechResult;
}

export interface Expectation extends Listening {
  allowed: Breadth & { grammar: Grammar };
  /** A full stop is the word "dot". */
  dots?: boolean;
  /** Followed as well, so that no answer is crowded out. The readings then need their rarities. */
  script?: Script;
}

export interface HostExpectation extends Listening {
  script: Script;
}

/** After a single word, the model is apt to repeat it for ever. */
const STUTTER = /([a-z]{4,})\1$/;
const byLetter = (bonus: number) => (letters: string) => bonus * letters.length;
const FREE: Breadth = {
  width: 4,
  margin: 3,
  bonusOf: (letters) => (STUTTER.test(letters) ? -Infinity : 0.3 * letters.length),
};
const PHRASES: Breadth = { width: 7, margin: 10, bonusOf: byLetter(1) };

const HOST: Manner = { weights: NAMES, sure: -1, lead: 2.5, plausible: 9, command: 3 };
/** Only noise excuses a worse fit. */
const HOST_IN_QUIET: Manner = { ...HOST, plausible: 6 };
const OPTIONS: Manner = { weights: WORDS, sure: 2, lead: 1.5, plausible: 6, command: 3 };
/** A yes is not confirmed in its turn, so other talk must not pass for one. */
const YES_OR_NO: Manner = { weights: WORDS, sure: 3, lead: 1, plausible: 3, command: 3 };
/** An address is long, so even the right one can fit badly. */
const ADDRESS: Manner = { weights: PLAIN, sure: 7.5, lead: 2, plausible: 17, command: 7 };
/** The worst fit at which a command is obeyed where there is no list of answers. */
const COMMAND = { inDictation: 3.5, inNumber: 7 };
/** How much less likely a number may be, and still win for having a length that a line can have. */
const POSSIBLE_NUMBER_BONUS = 6;
const DIGITS = { lead: 1, plausible: 12, least: 5 };

const LEAD_INS = {
  name: /^((hi|hello)\W+)?(my name is|my name's|the name is|i'm|i am|this is|it's)\W+/i,
  company: /^((i'm|i am) (from|with)|i work (for|at)|my company is|from|it's)\W+/i,
};

function expectPhrase(book: PhraseBook, answers: string[], manner: Manner): Expectation {
  const commands = commandBook();
  return {
    free: FREE,
    allowed: { ...PHRASES, grammar: anyOf(book, commands) },
    script: { answers: answers.map(asSentence).filter((text) => book.accepts(lettersOf(text))) },
    judge: (readings) => judgeBy(book, commands, readings, manner),
  };
}

function expectAddress(book: PhraseBook): Expectation {
  const commands = commandBook(true);
  return {
    dots: true,
    free: FREE,
    allowed: { ...PHRASES, grammar: anyOf(book, commands) },
    judge: (readings) => judgeBy(book, commands, readings, ADDRESS),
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
    free: { ...FREE, width: 1, bonusOf: byLetter(0.3) },
    allowed: { width: 6, margin: 5, bonusOf: byLetter(0), grammar: anyOf(digitGrammar, commands) },
    judge(readings) {
      const number = choose(numbersIn(readings), { ...DIGITS, sure: DIGITS.plausible });
      return number.kind === 'nothing' ? (commandIn(commands, readings, COMMAND.inNumber) ?? number) : number;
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
    free: FREE,
    allowed: { ...PHRASES, grammar: commands },
    judge: (readings) => commandIn(commands, readings, COMMAND.inDictation) ?? draft(readings),
  };
}

export function expectHost(hosts: Host[]): HostExpectation {
  const [{ book, script }, commands] = [hostBook(hosts), commandBook()];
  return {
    script,
    free: FREE,
    judge: (readings, quietRoom) => judgeBy(book, commands, readings, quietRoom ? HOST_IN_QUIET : HOST),
  };
}

/** `country` is the building's. */
export function expectAnswer(
  field: Exclude<SpeechField, { kind: 'host' }>,
  country: string | null,
): Expectation {
  switch (field.kind) {
    case 'options':
      return expectPhrase(optionBook(field.options), field.options, OPTIONS);
    case 'yesNo':
      return expectPhrase(yesNoBook(), yesNoTexts(), YES_OR_NO);
    case 'email':
      return expectAddress(emailBook(field.name, field.company ?? '', country ?? 'com'));
    case 'phone':
      return expectPhone(country);
    case 'text':
      return expectDictation(field.of);
  }
}
