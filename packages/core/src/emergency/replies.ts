import { foldName } from '../names/index.ts';
import type { Safety } from './facts.schema.ts';
import type { Mark } from './roll-call.schema.ts';

const PHRASES: [Safety, string[]][] = [
  [
    'safe',
    [
      "safe|I'm safe|I am safe",
      'a salvo|estoy a salvo',
      'en sécurité|je suis en sécurité|sain et sauf|saine et sauve',
      'sicher|in Sicherheit|ich bin sicher|ich bin in Sicherheit',
      '安全|我安全|我很安全|我安全了|我已安全|平安',
      'آمن|آمنة|بأمان|أنا بأمان|أنا آمن|أنا آمنة|في أمان|أنا في أمان',
    ],
  ],
  [
    'missing',
    [
      "not safe|unsafe|I'm not safe|I am not safe",
      'no a salvo|no estoy a salvo',
      'pas en sécurité|je ne suis pas en sécurité',
      'nicht sicher|unsicher|nicht in Sicherheit|ich bin nicht in Sicherheit',
      '不安全|我不安全',
      'غير آمن|غير آمنة|لست بأمان|لست في أمان',
    ],
  ],
  [
    'needsHelp',
    [
      'help|help me|need help|I need help|SOS',
      'ayuda|socorro|necesito ayuda',
      "aide|à l'aide|au secours|j'ai besoin d'aide",
      'Hilfe|ich brauche Hilfe',
      '救命|求助|我需要帮助',
      'النجدة|مساعدة|ساعدوني|أحتاج مساعدة|أحتاج إلى مساعدة',
    ],
  ],
];

/** Folding drops symbols, and "safe?" or "safe ❌" does not say that someone is. */
const PLAIN = /^[\p{L}\p{M}\p{Cf}\s.!,'’。！]*$/u;

const keyOf = (phrase: string) => foldName(phrase).replace(/ /g, '');

let meanings: Map<string, Safety> | undefined;

/** What a whole text says, or null if it is anything but one of the known phrases. */
export function readReply(text: string): Safety | null {
  meanings ??= new Map(
    PHRASES.flatMap(([state, lines]) =>
      lines.flatMap((line) => line.split('|').map((phrase) => [keyOf(phrase), state] as const)),
    ),
  );
  const state = meanings.get(keyOf(text)) ?? null;
  return state === 'safe' && !PLAIN.test(text) ? null : state;
}

type ReplyMark = Pick<Mark, 'state' | 'replaces' | 'text' | 'attention' | 'shared'>;

/**
 * The mark that a text makes. A text can be held up on its way, so a SAFE never overrules a call for help,
 * and nothing that a person sends hides an earlier text from the warden.
 */
export function markOfReply(text: string, heads: readonly Mark[], shared: boolean): ReplyMark {
  const said = readReply(text);
  const doubtful = shared || heads.some(({ state }) => state === 'needsHelp');
  if (said === 'safe' && !doubtful) {
    const replaces = heads.filter(({ attention }) => !attention).map(({ id }) => id);
    return { state: 'safe', replaces, text };
  }
  return {
    state: said === 'safe' ? null : said,
    replaces: [],
    text,
    attention: true,
    ...(shared && { shared }),
  };
}
