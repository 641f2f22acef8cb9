import { quote, readEmail, tidyCell } from './cells.ts';
import { findHeadings, type Headings } from './headings.ts';
import { type Column, IMPORT_LIMITS, type Problem, type Source } from './imports.schema.ts';

/** A file that cannot be used at all. The message says why, and what to do. */
export class UnreadableFile extends Error {}

/** A text file is one sheet with no name. */
export interface Sheet {
  name: string | null;
  rows: string[][];
}

export interface PersonRow {
  row: number;
  /** Empty if the row has only an address. */
  name: string;
  email: string | null;
  cells: Partial<Record<Column, string>>;
}

export interface Rows<Row> {
  rows: Row[];
  problems: Problem[];
}

export const IDENTITY_COLUMNS = ['name', 'firstName', 'lastName', 'email'] as const;

const MAX_LENGTHS: [Column, number][] = [
  ['name', 200],
  ['company', 200],
  ['department', 100],
  ['note', 1000],
];
const OTHER_ALPHABET = String.raw`[\p{sc=Cyrillic}\p{sc=Greek}\p{sc=Hebrew}\p{sc=Arabic}\p{sc=Thai}\u2017]`;
/** A word that changes alphabet, as in "Bjцrn", another alphabet read as accents, as in "Èâàí", a letter in pieces, as in "JosÃ©", or one that is lost. */
const GARBLED = new RegExp(
  `[a-zA-Z]${OTHER_ALPHABET}|${OTHER_ALPHABET}[a-z]|[¡-ÿ]{4}|[£³¹¿¯][a-z]|Ã[¡-¿]|\ufffd`,
  'u',
);
const FOOTER = /^(#|((grand|sub) ?)?totals?\b|summe\b|gesamt\b|end of\b)/i;

export function problemOf(
  person: Pick<PersonRow, 'row' | 'name' | 'email'>,
  message: string,
  leftOut = true,
) {
  const name = (person.name || person.email || '').slice(0, 80);
  return { row: person.row, name, message, leftOut } satisfies Problem;
}

/** Beside a column of first names, "Name" or "Nom" is the surname; beside surnames, "Nombre" is the first name. */
function nameOf({ name, firstName, lastName }: PersonRow['cells']): string {
  const join = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(' ');
  const isBackwardsOrAnId = firstName && lastName && /[,\d]/.test(name ?? '');
  if (!name || isBackwardsOrAnId) return join(firstName, lastName);
  if (firstName && lastName === undefined && !name.includes(firstName)) return join(firstName, name);
  if (lastName && firstName === undefined && !name.includes(lastName)) return join(name, lastName);
  return name;
}

function readRow(values: string[], row: number, width: number, { positions }: Headings): PersonRow | Problem {
  const cells: PersonRow['cells'] = {};
  for (const [column, places] of positions)
    cells[column] = places.map((place) => tidyCell(values[place] ?? '')).find(Boolean) ?? '';
  cells.name = nameOf(cells);
  const email = readEmail(cells.email ?? '');
  const person = { row, name: cells.name, email: email.value, cells };
  const filled = values.filter((value) => value.trim());

  const isRemark =
    FOOTER.test(filled[0]?.trim() ?? '') || (width > 1 && filled.length === 1 && /[\d:]/.test(person.name));
  if (!person.email && isRemark) return problemOf(person, 'Looks like a total or a remark, not a person.');
  if (values.slice(width).some((value) => value.trim()))
    return problemOf(
      person,
      'Has more cells than there are headings. Put quotes around a value that holds the separator.',
    );
  if (email.problem) return problemOf(person, email.problem);
  const garbled = [person.name, person.email, cells.department, cells.company].find(
    (text) => text && GARBLED.test(text),
  );
  if (garbled)
    return problemOf(
      person,
      `${quote(garbled)} has letters that look misread. Choose the text encoding, or save the file as XLSX.`,
    );
  if (!person.email && !/\p{L}/u.test(person.name)) return problemOf(person, 'Has no name.');
  const tooLong = MAX_LENGTHS.find(([column, max]) => (cells[column]?.length ?? 0) > max);
  return tooLong ? problemOf(person, `The ${tooLong[0]} is longer than ${tooLong[1]} characters.`) : person;
}

function chooseSheet(sheets: Sheet[], wanted: readonly Column[], name?: string) {
  const lists = sheets.flatMap((sheet) => {
    const headings = findHeadings(sheet.rows, wanted);
    return headings ? { ...sheet, headings } : [];
  });
  const [fullest] = [...lists].sort((a, b) => b.headings.positions.size - a.headings.positions.size);
  if (!fullest) {
    const start = sheets.flatMap(({ rows }) => rows).find((row) => row.some((cell) => cell.trim()));
    throw new UnreadableFile(
      start
        ? `No row of headings was found. The file starts with ${quote(tidyCell(start.join(', ')))}. Put headings such as Name and E-mail above the people.`
        : 'The file is empty.',
    );
  }
  const chosen = name ? lists.find((list) => list.name === name) : fullest;
  if (!chosen) throw new UnreadableFile(`No sheet named ${quote(name ?? '')} holds a list of people.`);
  return { chosen, sheets: lists.flatMap((list) => list.name ?? []) };
}

/** The people on the named sheet, or else on the first that has the most of the wanted columns. */
export function readTable(
  all: Sheet[],
  wanted: readonly Column[],
  sheet?: string,
): Rows<PersonRow> & { source: Source } {
  const { chosen, sheets } = chooseSheet(all, wanted, sheet);
  const { at, positions } = chosen.headings;
  const titles = chosen.rows[at] ?? [];
  const headingsLine = titles.join();
  const rows: PersonRow[] = [];
  const problems: Problem[] = [];
  for (const [index, values] of chosen.rows.entries()) {
    // Reports repeat their headings on each page.
    if (index <= at || !values.some((value) => value.trim()) || values.join() === headingsLine) continue;
    if (rows.length + problems.length === IMPORT_LIMITS.rows)
      throw new UnreadableFile(
        `The file has more than ${IMPORT_LIMITS.rows} rows. Split it into smaller files.`,
      );
    const read = readRow(values, index + 1, titles.length, chosen.headings);
    if ('message' in read) problems.push(read);
    else rows.push(read);
  }

  const used = new Set([...positions.values()].flat());
  const headingAt = (place: number) => tidyCell(titles[place] ?? '').slice(0, 80);
  const source = {
    sheet: chosen.name,
    sheets,
    columns: [...positions].flatMap(([column, places]) =>
      places.map((place) => ({ column, heading: headingAt(place) })),
    ),
    ignored: titles.map((_, place) => (used.has(place) ? '' : headingAt(place))).filter(Boolean),
  };
  return { source, rows, problems };
}
