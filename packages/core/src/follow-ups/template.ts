export const PLACEHOLDERS = ['firstName', 'name', 'company', 'host', 'building', 'date'] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];

export const DEFAULT_SUBJECT = 'Thank you for visiting {building}';

export interface FollowUpFacts {
  name: string;
  company: string | null;
  host: string | null;
  building: string;
  date: string;
}

const MARK = /\{\{\s*(\w+)\s*\}\}|\{(\w+)\}/g;
const MAX_TYPED_LENGTH = 60;

const isPlaceholder = (word: string): word is Placeholder => PLACEHOLDERS.some((known) => known === word);

/** Anyone can type a stranger's address, so what they type cannot carry a link or a letter to that stranger. */
function harmless(typed: string): string {
  const words = typed
    .split(/\s+/)
    .filter((word) => word && !/:\/\/|@|[\p{L}\d-]{2}[.。]\p{L}{2}/u.test(word));
  return [...words.join(' ')].slice(0, MAX_TYPED_LENGTH).join('');
}

export function unknownPlaceholders(template: string): string[] {
  const marks = [...template.matchAll(MARK)].filter(
    ([, double, single]) => !isPlaceholder(double ?? single ?? ''),
  );
  return [...new Set(marks.map(([mark]) => mark))];
}

export function writeFollowUp(
  type: { followUpSubject: string | null; followUpTemplate: string | null },
  facts: FollowUpFacts,
): { subject: string; paragraphs: string[] } {
  const name = harmless(facts.name);
  const values: Record<Placeholder, string> = {
    ...facts,
    name,
    firstName: name.split(' ')[0] ?? '',
    company: harmless(facts.company ?? ''),
    host: facts.host ?? 'your host',
  };
  const fill = (template: string) =>
    template.replace(MARK, (mark, double?: string, single?: string) => {
      const word = double ?? single ?? '';
      return isPlaceholder(word) ? values[word] : mark;
    });
  const paragraphs = fill(type.followUpTemplate ?? '').split(/\n\s*\n/);
  return {
    subject: fill(type.followUpSubject || DEFAULT_SUBJECT),
    paragraphs: paragraphs.map((paragraph) => paragraph.trim()).filter(Boolean),
  };
}
