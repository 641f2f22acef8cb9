import { directionOf, type Language } from './languages';
import { type PluralForm, pluralForm } from './plural';

type Plural = Partial<Record<PluralForm, string>> & { other: string };
export type Messages = Record<string, string | Plural>;
type Translation<English> = { [Key in keyof English]: English[Key] extends string ? string : Plural };
type Translations<English> = Record<Exclude<Language, 'en'>, Translation<English>>;

export type Strings<English extends Messages = Messages> = { en: English } & Partial<Translations<English>>;

type Placeholders<Text> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;
type Values<Names extends string> = Record<Names, string | number>;
type Arguments<Message> = [Message] extends [{ other: infer Text }]
  ? [values: Values<Placeholders<Text>> & { count: number }]
  : [Placeholders<Message>] extends [never]
    ? [values?: Values<string>]
    : [values: Values<Placeholders<Message>>];

export type Translate<English> = <Key extends keyof English & string>(
  key: Key,
  ...values: Arguments<English[Key]>
) => string;

/** Strings that visitors see. The type checker refuses a missing language or key. */
export function defineStrings<const English extends Messages>(
  strings: { en: English } & Translations<NoInfer<English>>,
): Strings<English> {
  return strings;
}

/** Strings that only staff see. */
export function defineEnglish<const English extends Messages>(en: English): Strings<English> {
  return { en };
}

export function translator<English extends Messages>(
  strings: Strings<English>,
  wanted: Language,
): Translate<English> {
  const language = strings[wanted] ? wanted : 'en';
  const messages: Messages = strings[language] ?? strings.en;
  // Isolated, a Latin name or a phone number keeps its own order inside a right-to-left sentence.
  const insert = (value: string | number) =>
    typeof value === 'string' && directionOf(language) === 'rtl' ? `\u2068${value}\u2069` : String(value);
  return (key, ...rest) => {
    const values: Partial<Values<string>> = rest[0] ?? {};
    const message = messages[key] ?? key;
    const text =
      typeof message === 'string'
        ? message
        : (message[pluralForm(language, Number(values.count))] ?? message.other);
    return text.replace(/\{(\w+)\}/g, (placeholder, name: string) => insert(values[name] ?? placeholder));
  };
}
