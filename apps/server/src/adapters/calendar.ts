export interface CalendarEntry {
  /** The same in every version of the entry, so that a calendar replaces it and does not add another. */
  uid: string;
  /** Higher in each later version. */
  sequence: number;
  method: 'REQUEST' | 'CANCEL';
  stamp: number;
  /** With `allDay` these are UTC midnights, and `end` is the one after the last day. */
  start: number;
  end: number;
  allDay: boolean;
  summary: string;
  description: string;
  location: string;
  url: string;
  organizer: { name: string; email: string };
  attendee: { name: string; email: string };
}

/** One event as iCalendar text. */
export async function writeCalendar(entry: CalendarEntry): Promise<string> {
  const ical = await import('ical-generator');
  const { uid, method, stamp, start, end, attendee, ...event } = entry;
  const calendar = new ical.ICalCalendar({
    prodId: { company: 'Visitor Sign', product: 'Invitations' },
    method: ical.ICalCalendarMethod[method],
  });
  calendar.createEvent({
    ...event,
    id: uid,
    stamp: new Date(stamp),
    start: new Date(start),
    end: new Date(end),
    status: ical.ICalEventStatus[method === 'CANCEL' ? 'CANCELLED' : 'CONFIRMED'],
    // Whole days would otherwise show the visitor as busy throughout.
    transparency: ical.ICalEventTransparency[entry.allDay ? 'TRANSPARENT' : 'OPAQUE'],
    attendees: [{ ...attendee, rsvp: false }],
  });
  return `${calendar.toString()}\r\n`;
}
