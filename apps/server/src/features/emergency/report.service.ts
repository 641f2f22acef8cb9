import {
  type Emergency,
  inTimeOrder,
  isAccountedFor,
  type LogEntry,
  type Mark,
  type RollCallRow,
  rowsOf,
} from '@visitor-sign/core/emergency';
import { localTime } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import type { StaffCaller } from '../access/index.ts';
import { buildings, configurationOf } from '../configuration/index.ts';
import { describeEmergency } from './emergencies.service.ts';

const STATES = { safe: 'Safe', left: 'Left earlier', missing: 'Missing', needsHelp: 'Needs help' };
const REACH = { sent: 'Sent', waiting: 'Never sent', failed: 'Failed', noContact: 'No address' };

type Clock = (at: number, pattern?: string) => string;

const columns = (shares: Record<string, number>) =>
  Object.entries(shares).map(([title, share]) => ({ title, share }));

const makerOf = ({ via, byName }: Mark) =>
  ({ staff: byName ?? '', sms: 'Their text', link: 'Their link' })[via];

function notesOn({ person, replies }: RollCallRow, clock: Clock): string {
  const { kind, company, hostName, held, outAt, unseenOut } = person;
  return [
    { employee: 'Employee', added: 'Added by a warden', visitor: company, express: company }[kind],
    hostName && `Host: ${hostName}`,
    held && 'Held at reception',
    outAt !== undefined && `Signed out ${unseenOut ? 'automatically ' : ''}${clock(outAt, 'D MMM HH:mm')}`,
    ...replies.map(({ text }) => `“${text}”`),
  ]
    .filter(Boolean)
    .join('; ');
}

function eventOf(entry: LogEntry, names: Map<string, string>): [by: string, what: string] {
  const by = entry.byName ?? '';
  switch (entry.kind) {
    case 'start':
      return [by, `Started ${entry.drill ? 'a drill' : 'an emergency'}: ${entry.message}`];
    case 'add':
      return [by, `Added ${entry.name}`];
    case 'end':
      return [by, entry.offline ? 'Ended it on a device that was offline' : 'Ended it'];
    case 'mark': {
      const { personId, state, text } = entry;
      const said = [state ? STATES[state] : !text && 'Replies read', text && `“${text}”`].filter(Boolean);
      return [makerOf(entry), `${names.get(personId) ?? 'Someone not listed'}: ${said.join(', ')}`];
    }
  }
}

function summaryOf(emergency: Emergency, clock: Clock, timezone: string): string[] {
  const { startedAt, startedByName, alarmedAt, endedAt, endedByName, counts } = emergency;
  const when = (iso: string) => clock(Date.parse(iso), 'D MMM YYYY, HH:mm:ss');
  return [
    `Started ${when(startedAt)} by ${startedByName}. ${endedAt ? `Ended ${when(endedAt)} by ${endedByName}.` : 'Not ended yet.'}`,
    `Message: ${emergency.message}`,
    `${alarmedAt ? `Messages queued ${when(alarmedAt)}.` : 'Nobody was messaged.'} Times are in ${timezone}.`,
    `${counts.safe + counts.missing} listed, ${counts.safe} accounted for, ${counts.missing} not.`,
  ];
}

/** Drawn from the kept log each time, so that it holds marks that were synced after the end. */
export async function reportOf(ctx: Context, caller: StaffCaller, id: string) {
  const emergency = await describeEmergency(ctx, caller, id);
  const config = await configurationOf(ctx, caller);
  const building = config.find(buildings, emergency.buildingId);
  const offsets = config.offsetsOf(emergency.buildingId);
  const clock: Clock = (at, pattern = 'HH:mm:ss') => localTime(offsets, at).format(pattern);
  const names = new Map(emergency.people.map((person) => [person.id, person.name]));
  const byName = new Intl.Collator('en').compare;
  const rows = rowsOf(emergency.people, emergency.log).sort((a, b) => byName(a.person.name, b.person.name));
  const { found = [], lost = [] } = Object.groupBy(rows, ({ state }) =>
    isAccountedFor(state) ? 'found' : 'lost',
  );

  const tables = [
    {
      heading: `${emergency.status === 'ended' ? 'Never found' : 'Missing'} (${lost.length})`,
      columns: columns({ Name: 3, Status: 2, Phone: 2, Message: 2, Notes: 5 }),
      rows: lost.map((row) => {
        const { name, phone = '', reach } = row.person;
        return [name, STATES[row.state], phone, reach ? REACH[reach] : 'None', notesOn(row, clock)];
      }),
    },
    {
      heading: `Accounted for (${found.length})`,
      columns: columns({ Name: 3, Status: 2, At: 2, 'Marked by': 2, Notes: 5 }),
      rows: found.map((row) => {
        const { person, state, mark } = row;
        return [
          person.name,
          STATES[state],
          mark ? clock(mark.at) : '',
          mark ? makerOf(mark) : '',
          notesOn(row, clock),
        ];
      }),
    },
    {
      heading: 'Log',
      columns: columns({ Time: 2, By: 3, What: 9 }),
      rows: emergency.log.toSorted(inTimeOrder).map((entry) => [clock(entry.at), ...eventOf(entry, names)]),
    },
  ];
  return {
    fileName: 'roll-call',
    title: `${emergency.drill ? 'Drill' : 'Emergency'} at ${building?.name}`,
    notes: summaryOf(emergency, clock, building?.timezone ?? 'UTC'),
    tables: tables.filter((table) => table.rows.length > 0),
  };
}
