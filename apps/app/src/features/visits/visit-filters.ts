import { nameWords } from '@visitor-sign/core/names';
import type { Visit } from '@visitor-sign/core/visits';

export interface VisitFilters {
  building?: string;
  entry?: string;
  q?: string;
}

/** Folding is the costly part of a keystroke, so it is done once for each version of a visit. */
const folded = new WeakMap<Visit, string>();

function searchText(visit: Visit): string {
  const text =
    folded.get(visit) ??
    [visit.name, visit.person?.company, visit.hostName]
      .map((part) => nameWords(part ?? '').join(''))
      .join(' ');
  folded.set(visit, text);
  return text;
}

/** The search looks at the name, the company and the host. */
export function filterVisits(visits: Visit[], { building, entry, q }: VisitFilters): Visit[] {
  const words = nameWords(q ?? '');
  return visits.filter(
    (visit) =>
      (!building || visit.buildingId === building) &&
      (!entry || visit.entryPointId === entry) &&
      words.every((word) => searchText(visit).includes(word)),
  );
}

export const byArrival = (a: Visit, b: Visit): number => Date.parse(a.inAt) - Date.parse(b.inAt);
