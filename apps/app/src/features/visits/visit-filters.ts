import { foldName, nameWords } from '@visitor-sign/core/names';
import type { Visit } from '@visitor-sign/core/visits';

export interface VisitFilters {
  building?: string;
  entry?: string;
  q?: string;
}

const TEXT_COLUMNS = ['name', 'hostName', 'typeName', 'entryPointName'] as const;
export const SORT_COLUMNS = [...TEXT_COLUMNS, 'inAt', 'outAt'] as const;
export type SortColumn = (typeof SORT_COLUMNS)[number];

export interface VisitSort {
  column: SortColumn;
  descending: boolean;
}

/** Folding is the costly part of a keystroke, so it is done once for each version of a visit. */
const folded = new WeakMap<Visit, Partial<Record<SortColumn | 'search', string>>>();

function foldedText(visit: Visit, part: SortColumn | 'search'): string {
  const texts = folded.get(visit) ?? {};
  folded.set(visit, texts);
  texts[part] ??=
    part === 'search'
      ? [visit.name, visit.person?.company, visit.hostName]
          .map((text) => foldName(text ?? '').replace(/ /g, ''))
          .join(' ')
      : nameWords(visit[part] ?? '').join(' ');
  return texts[part];
}

/** The search looks at the name, the company and the host. */
export function filterVisits(visits: Visit[], { building, entry, q }: VisitFilters): Visit[] {
  const words = nameWords(q ?? '');
  return visits.filter(
    (visit) =>
      (!building || visit.buildingId === building) &&
      (!entry || visit.entryPointId === entry) &&
      words.every((word) => foldedText(visit, 'search').includes(word)),
  );
}

/** Whoever is held comes first, and rows with nothing in the column last. */
export function sortVisits(visits: Visit[], { column, descending }: VisitSort): Visit[] {
  const isTime = column === 'inAt' || column === 'outAt';
  const compare = (a: string, b: string) => Number(a > b) - Number(a < b);
  return visits
    .map((visit) => {
      const key = isTime ? (visit[column] ?? '') : foldedText(visit, column);
      return { visit, key, rank: visit.status === 'held' ? 0 : key ? 1 : 2 };
    })
    .sort(
      (a, b) =>
        a.rank - b.rank || compare(a.key, b.key) * (descending ? -1 : 1) || compare(a.visit.id, b.visit.id),
    )
    .map(({ visit }) => visit);
}

/** In the address a sort is its column, after a minus sign if it descends. */
export function readSort(text: string | undefined): VisitSort {
  const column = SORT_COLUMNS.find((name) => name === text?.replace(/^-/, ''));
  return column ? { column, descending: text !== column } : { column: 'inAt', descending: true };
}

export const writeSort = ({ column, descending }: VisitSort): string => `${descending ? '-' : ''}${column}`;
