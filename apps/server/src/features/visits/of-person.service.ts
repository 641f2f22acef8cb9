import type { PersonDetails } from '@visitor-sign/core/forms';
import { isOnSite } from '@visitor-sign/core/visits';
import { newId } from '../../db/tables.ts';
import { insertEvent } from './events.repository.ts';
import { listOfPerson, moveSignOuts } from './of-person.repository.ts';
import { hold, withWatchMatches } from './screening.service.ts';
import { saveVisits, type VisitWrite } from './stays.service.ts';
import type { StoredVisit } from './visits.model.ts';
import { updateVisit } from './visits.repository.ts';

const DETAILS = ['name', 'email', 'phone', 'company'] as const;

/** Mends each visit that carries a detail as it wrongly was. What a visit gave differently on its day stays. */
export async function correctVisits(
  write: VisitWrite,
  wrong: PersonDetails & { id: string },
  right: PersonDetails,
  byName: string,
): Promise<void> {
  const { sql } = write.tx;
  for (const before of await listOfPerson(sql, wrong.id)) {
    const open = before.outAt === null;
    // A past visit gains no detail that it lacked, but a roll call needs a new number at once.
    const mended = DETAILS.filter(
      (key) => before[key] === wrong[key] && wrong[key] !== right[key] && (open || wrong[key] !== null),
    );
    if (mended.length === 0) continue;
    let after: StoredVisit = { ...before, ...Object.fromEntries(mended.map((key) => [key, right[key]])) };
    if (open) {
      after = await withWatchMatches(sql, after);
      if (isOnSite(before) && after.screening === 'blocked' && before.screening !== 'blocked')
        after = hold(after, { alreadyInside: !before.held });
      await saveVisits(write, [{ before, after }], { since: before.inAt });
    } else await updateVisit(sql, after);
    const { id: visitId, accountId, buildingId } = before;
    const event = { id: newId(), accountId, buildingId, visitId, byName, source: null, subjectId: null };
    await insertEvent(sql, { ...event, kind: 'corrected', at: write.ctx.now() });
  }
}

/** Gives one person's visits to another, and works out their stays again as if they had always been one. */
export async function moveVisits(write: VisitWrite, from: string, to: string): Promise<void> {
  const { sql } = write.tx;
  const visits = await listOfPerson(sql, from);
  await moveSignOuts(sql, from, to);
  const drafts = visits.map((before) => ({
    before,
    after: { ...before, personId: to, subjectId: before.subjectId === from ? to : before.subjectId },
  }));
  const byPlace = Map.groupBy(drafts, ({ after }) => `${after.subjectId} ${after.buildingId}`);
  for (const [first, ...rest] of byPlace.values())
    if (first) await saveVisits(write, [first, ...rest], { since: first.before.inAt });
}
