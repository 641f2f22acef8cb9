import { nameWords } from '../names/index.ts';
import { lettersOf, spellNumbers } from './letters.ts';
import { type Phrase, type PhraseBook, phraseBook } from './phrase-book.ts';

export const listed = (list: string) => list.split(/,\s*/);
export const spelt = (list: string) => listed(list).map((words) => lettersOf(words));

/** Each is a sound or two away from a far commoner yes. */
const UNUSUAL = spelt('not right, not correct');

const waysToSay = (value: string, list: string): Phrase[] =>
  spelt(list).map((letters) => ({ letters, value, unusual: UNUSUAL.includes(letters) }));

export const POLITE = spelt('please, thanks, thank you');

const COMMANDS = {
  back: 'Back, Go back',
  repeat: 'Repeat, Repeat that, Repeat the question, Say that again, Say again, Pardon',
  skip: 'Skip, Skip it, Skip this, Skip that, Skip this one',
};
const COMMAND_LEAD_INS = 'Please, Can you, Could you';

/** Each as the model would write it. */
export const commandTexts = () =>
  Object.values(COMMANDS)
    .flatMap(listed)
    .flatMap((text) => [
      text,
      ...listed(COMMAND_LEAD_INS).map((leadIn) => `${leadIn} ${text.toLowerCase()}`),
    ]);

export const commandBook = (dots = false) =>
  phraseBook(
    Object.entries(COMMANDS).flatMap(([value, list]) => waysToSay(value, list)),
    spelt(COMMAND_LEAD_INS),
    dots ? ['dot', 'please', 'pleasedot'] : ['please'],
  );

const YES_AND_NO: Record<string, string> = {
  yes: `yes, yeah, yep, correct, that's right, that is right, that's correct, that is correct, okay, ok, sure,
    yes that's right, yes that's correct, yes it is, yes I do, yes I am, yes I have, I agree, I do`,
  no: `no, nope, wrong, incorrect, that's wrong, that is wrong, that's not right, not right, not correct,
    no that's wrong, no that's not right, no it isn't, no it's not, no I don't, no I'm not, no I haven't,
    I disagree, I don't agree, I do not agree, I don't, I do not`,
};

export const yesNoTexts = () => Object.values(YES_AND_NO).flatMap(listed);

export const yesNoBook = () =>
  phraseBook(
    Object.entries(YES_AND_NO).flatMap(([value, list]) => waysToSay(value, list)),
    [],
    POLITE,
  );

const OPTION_LEAD_INS =
  spelt(`a, an, the, it's, it's a, it's an, for a, for an, I'm a, I'm an, I am a, I am an,
  I'm here for, I'm here for a, I'm here for an, I'm here for the`);
const NEGATION = /^(no|not|non|none|never|without|\w+nt)$/;
const MIN_KEY_WORD_LETTERS = 4;

/** Each option whole, without what it has in brackets, and by any word that no other option has. */
export function optionBook(options: string[]): PhraseBook {
  const uses = new Map<string, number>();
  for (const option of options)
    for (const word of new Set(nameWords(option))) uses.set(word, (uses.get(word) ?? 0) + 1);
  const phrases = options.flatMap((value) => {
    const whole = [lettersOf(value), lettersOf(value.replace(/\(.*\)/, ''))];
    const words = nameWords(value);
    // "Symptoms" must not pick "No symptoms".
    const keyWords = words.some((word) => NEGATION.test(word))
      ? words.slice(0, 1).filter((word) => word === 'no' || word === 'none')
      : words.filter(
          (word) => word === 'yes' || (word.length >= MIN_KEY_WORD_LETTERS && uses.get(word) === 1),
        );
    const [letters = ''] = whole;
    return [
      ...[...new Set([...whole, ...whole.map(spellNumbers)])].map((letters) => ({ letters, value })),
      ...keyWords.map((word) => ({ letters: lettersOf(word), value, partial: true })),
      ...(letters === 'yes' || letters === 'no' ? waysToSay(value, YES_AND_NO[letters] ?? '') : []),
    ];
  });
  return phraseBook(phrases, OPTION_LEAD_INS, POLITE);
}

const PROVIDERS = 'gmail.com outlook.com hotmail.com yahoo.com icloud.com aol.com proton.me'.split(' ');
const LEGAL_FORM = /^(ltd|limited|inc|llc|llp|plc|gmbh|corp|co|pty|and|the)$/;

const latinWords = (text: string) =>
  nameWords(text)
    .map((word) => lettersOf(word))
    .filter(Boolean);

/** The addresses that someone of this name most likely has. `country` is the building's. */
export function emailBook(name: string, company: string, country: string): PhraseBook {
  const words = latinWords(name);
  const [given = '', family = ''] = [words[0], words.at(-1)];
  const mailboxes = [given, family];
  if (words.length > 1)
    for (const joint of ['.', '', '_'])
      mailboxes.push(
        given + joint + family,
        given[0] + joint + family,
        family + joint + given,
        words.join(joint),
      );
  const firm = latinWords(company).filter((word) => !LEGAL_FORM.test(word));
  const national = { GB: 'co.uk', AU: 'com.au', NZ: 'co.nz', ZA: 'co.za' }[country] ?? country.toLowerCase();
  const own = [firm.join(''), firm[0]].flatMap((host) =>
    host ? ['com', 'org', 'net', 'io', national].map((ending) => `${host}.${ending}`) : [],
  );
  const addresses = mailboxes
    .filter(Boolean)
    .flatMap((mailbox) => [...own, ...PROVIDERS].map((domain) => `${mailbox}@${domain}`));
  return phraseBook(
    [...new Set(addresses)].map((value) => ({ letters: lettersOf(value, true), value })),
    spelt("it's, it is, my email is, my email address is"),
    ['dot'],
  );
}
