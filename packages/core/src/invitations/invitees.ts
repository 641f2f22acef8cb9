import { normaliseEmail } from '../contacts/index.ts';
import type { Invitee } from './invitations.schema.ts';

export const MAX_INVITEES = 500;
const MAX_NAME = 200;

export interface ListProblem {
  /** Counted from 1. */
  line: number;
  text: string;
  code: 'noAddress' | 'badAddress' | 'tooLong' | 'repeated';
}

const HEADING = /(^|[\t,;])\s*"?e-?mail( address)?"?\s*($|[\t,;])/i;
/** Quoted words, an address in angle brackets, a separator, or a bare word. */
const TOKEN = /"((?:[^"]|"")*)"|<([^<>]*)>|([\t,;])|([^\s,;<>"]+)/g;

type Part = { words: string } | { address: string; bracketed: boolean };

const bare = (address: string) =>
  address
    .trim()
    .replace(/^[(['‘]+|[)\]'’.]+$/g, '')
    .replace(/^mailto:/i, '');

function partsOf(line: string): Part[] {
  const parts: Part[] = [];
  let open: { words: string } | undefined;
  for (const [, quoted, bracketed, , word] of line.matchAll(TOKEN)) {
    const text = quoted?.replaceAll('""', '"').trim() ?? word;
    if (text && !(text.includes('@') && (word || !/\s/.test(text)))) {
      if (open) open.words += ` ${text}`;
      else {
        open = { words: text };
        parts.push(open);
      }
      continue;
    }
    open = undefined;
    const address = bracketed ?? text;
    if (address) parts.push({ address: bare(address), bracketed: bracketed !== undefined });
  }
  return parts;
}

interface Found {
  address: string | null;
  name: string;
  company: string;
}

const nameFrom = (cells: string[], separator: string) =>
  cells
    .join(separator)
    .replace(/^[\s'–:-]+|[\s'–:-]+$/g, '')
    // A directory's "Costa, Ana" would be greeted as "Costa,".
    .replace(/^([^\s,]+), ([^,]+)$/, '$2 $1');

/** A spreadsheet's row: the name in one cell or two, then the company, and the address anywhere. */
function fromRow(address: string, before: string[], after: string[]): Found {
  const [first = '', ...rest] = [...before, ...after];
  const split = rest.length > 0 && !/\s/.test(first) && before.length !== 1 && !/\s/.test(rest[0] ?? '');
  return {
    address,
    name: nameFrom(split ? [first, rest.shift() ?? ''] : [first], ' '),
    company: rest[0] ?? '',
  };
}

function peopleOn(line: string): Found[] {
  const parts = partsOf(line);
  const addresses = parts.filter((part) => 'address' in part);
  const cellsOf = (some: Part[]) => some.flatMap((part) => ('words' in part ? part.words : []));
  const [only] = addresses;
  if (only && addresses.length === 1) {
    const at = parts.indexOf(only);
    const [before, after] = [cellsOf(parts.slice(0, at)), cellsOf(parts.slice(at + 1))];
    if (!only.bracketed) return [fromRow(only.address, before, after)];
    return [{ address: only.address, name: nameFrom(before, ', '), company: after[0] ?? '' }];
  }

  // A mail program's list, where a name stands before its address and may hold a comma.
  const found: Found[] = [];
  let cells: string[] = [];
  for (const part of parts) {
    if ('words' in part) cells.push(part.words);
    else {
      found.push({ address: part.address, name: nameFrom(cells, ', '), company: '' });
      cells = [];
    }
  }
  return cells.length > 0 ? [...found, { address: null, name: cells.join(', '), company: '' }] : found;
}

/** Reads a list as people paste it: from a mail program's To line, from a spreadsheet, or typed. */
export function readInvitees(pasted: string): { invitees: Invitee[]; problems: ListProblem[] } {
  const invitees = new Map<string, Invitee>();
  const problems: ListProblem[] = [];
  pasted.split(/\r\n|[\r\n]/).forEach((text, index) => {
    if (invitees.size === 0 && !text.includes('@') && HEADING.test(text)) return;
    for (const { address, name, company } of peopleOn(text.replace(/^\s*(to|cc|bcc):/i, ''))) {
      const email = address && normaliseEmail(address);
      const complain = (code: ListProblem['code']) =>
        problems.push({ line: index + 1, text: (address ?? name).slice(0, 80), code });
      if (!email) complain(address === null ? 'noAddress' : 'badAddress');
      else if (name.length > MAX_NAME || company.length > MAX_NAME) complain('tooLong');
      else if (invitees.has(email)) complain('repeated');
      else invitees.set(email, { email, name: name || null, company: company || null });
    }
  });
  return { invitees: [...invitees.values()], problems };
}

const quoted = (text: string) => (/[,;<>"@]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text);

/** A list that `readInvitees` reads back the same, but for a name that is written surname first. */
export function writeInvitees(invitees: readonly Invitee[]): string {
  return invitees
    .map(({ email, name, company }) =>
      `${quoted(name ?? '')} <${email}>${company ? `, ${quoted(company)}` : ''}`.trim(),
    )
    .join('\n');
}
