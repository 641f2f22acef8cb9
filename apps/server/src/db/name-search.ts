import { foldName, nameWords } from '@visitor-sign/core/names';
import { sql } from 'kysely';

/** What a table's `search` column holds: each text folded and without its spaces. */
export function searchText(...texts: (string | null)[]): string {
  return texts.flatMap((text) => (text ? foldName(text).replaceAll(' ', '') : [])).join(' ');
}

/** True of rows whose `search` column holds every word of the query. Folding leaves no wildcard in a word. */
export function matchesSearch(query: string) {
  const conditions = nameWords(query).map((word) => sql`search like ${`%${word}%`}`);
  return sql<boolean>`(${conditions.length > 0 ? sql.join(conditions, sql` and `) : sql`1 = 0`})`;
}
