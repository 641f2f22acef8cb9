import { normaliseEmail, normalisePhone } from '../contacts/index.ts';
import type { PersonDetails } from '../forms/index.ts';
import { contactHash, type KioskConfig, type Presence } from '../kiosks/index.ts';
import { sameName } from '../names/index.ts';
import { tableOffsets, toIso } from '../time/index.ts';
import { type ArrivalInput, dueOutAt, EMPLOYEE_AUTO_SIGN_OUT } from '../visits/index.ts';
import { isInside, type Visits } from './overlay.ts';

type Site = Pick<KioskConfig, 'hashKey' | 'building' | 'forms' | 'expressButtons'>;
type Contacts = Partial<Pick<PersonDetails, 'email' | 'phone'>>;

function hashesOf({ hashKey, building }: Site, { email, phone }: Contacts): string[] {
  const contacts = [email && normaliseEmail(email), phone && normalisePhone(phone, building.country)];
  return contacts.flatMap((contact) => (contact ? [contactHash(hashKey, contact)] : []));
}

/** A person is a contact plus a name, so someone who gives no contact is never taken for another. */
export function openVisitOf(site: Site, visits: Visits, now: number, person: Contacts & { name: string }) {
  const hashes = hashesOf(site, person);
  if (hashes.length === 0) return undefined;
  return [...visits.values()].find(
    (one) =>
      one.contactHashes.some((hash) => hashes.includes(hash)) &&
      one.name !== null &&
      sameName(one.name, person.name) &&
      isInside(one, now),
  );
}

/** What the server will make of a sign-in, or null if it puts nobody on site. */
export function entering(
  site: Site,
  { id, at, arrival }: { id: string; at: number; arrival: ArrivalInput },
  employeeName: string | null = null,
): Presence | null {
  const { person, employeeUserId = null, expressButtonId, outcome = 'signedIn' } = arrival;
  const button = site.expressButtons.find((one) => one.id === expressButtonId);
  if (outcome === 'denied' || (expressButtonId && !button?.countsAsOnSite)) return null;

  const typeId = button?.visitorTypeId ?? arrival.visitorTypeId;
  const rule = employeeUserId
    ? EMPLOYEE_AUTO_SIGN_OUT
    : site.forms.find(({ type }) => type.id === typeId)?.type;
  const due = rule ? dueOutAt(rule, tableOffsets(site.building.offsets), at) : null;
  return {
    visitId: id,
    aliasOf: null,
    kind: employeeUserId ? 'employee' : button ? 'express' : 'visitor',
    status: outcome,
    name: person?.name ?? (arrival.name || employeeName),
    employeeUserId,
    contactHashes: person ? hashesOf(site, person) : [],
    inAt: toIso(at),
    dueOutAt: due === null ? null : toIso(due),
  };
}
