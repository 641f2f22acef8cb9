import { DAY, HOUR, MINUTE } from '@visitor-sign/core/time';
import type { VisitFlag } from '@visitor-sign/core/visits';
import { quickOffsets } from '../offsets.ts';
import type { Search } from '../search.model.ts';
import type { ExportRow } from './rows.repository.ts';
import { CHANNELS, FLAGS, KINDS, SIGN_OUTS, STATUSES } from './words.ts';

export interface Labels {
  /** Of buildings, entry points, visitor types and express buttons, by id. */
  names: Map<string, string>;
  fields: { id: string; label: string }[];
}

interface Column {
  title: string;
  of(row: ExportRow): string | null | undefined;
}

const twoDigits = (value: number) => `${value < 10 ? '0' : ''}${Math.floor(value)}`;

function columnsOf({ zones }: Search, { names }: Labels) {
  const dates = new Map<number, string>();
  /** As `2027-01-11 18:30:00`, which spreadsheets in any country read as a time. By hand, for speed. */
  function local(row: ExportRow, instant: number): string {
    const wall = instant + quickOffsets(zones[row.buildingId])(instant) * MINUTE;
    const day = Math.floor(wall / DAY);
    const time = wall - day * DAY;
    if (!dates.has(day)) dates.set(day, new Date(wall).toISOString().slice(0, 10));
    return `${dates.get(day)} ${twoDigits(time / HOUR)}:${twoDigits((time % HOUR) / MINUTE)}:${twoDigits((time % MINUTE) / 1000)}`;
  }
  const minutes = ({ status, signedOutBy, inAt, outAt }: ExportRow) =>
    status === 'signedOut' && signedOutBy !== 'auto' && outAt
      ? `${Math.round((outAt - inAt) / MINUTE)}`
      : null;
  const flags = (json: string): VisitFlag[] => (json === '[]' ? [] : JSON.parse(json));
  return {
    name: { title: 'Name', of: (row) => row.name },
    company: { title: 'Company', of: (row) => row.company },
    email: { title: 'E-mail', of: (row) => row.email },
    phone: { title: 'Phone', of: (row) => row.phone },
    type: { title: 'Type', of: (row) => names.get(row.typeId ?? '') ?? KINDS[row.kind] },
    host: { title: 'Host', of: (row) => row.hostName },
    building: { title: 'Building', of: (row) => names.get(row.buildingId) },
    entryPoint: { title: 'Entry point', of: (row) => names.get(row.entryPointId) },
    in: { title: 'Signed in', of: (row) => local(row, row.inAt) },
    out: { title: 'Signed out', of: (row) => (row.outAt === null ? null : local(row, row.outAt)) },
    zone: { title: 'Time zone', of: (row) => zones[row.buildingId] },
    stay: { title: 'Stay in minutes', of: minutes },
    status: { title: 'Status', of: (row) => STATUSES[row.status] },
    channel: { title: 'Channel', of: (row) => CHANNELS[row.channel] },
    outBy: { title: 'Signed out by', of: (row) => row.signedOutBy && SIGN_OUTS[row.signedOutBy] },
    flags: {
      title: 'Flags',
      of: (row) =>
        flags(row.flags)
          .map((flag) => FLAGS[flag])
          .join(', '),
    },
    id: { title: 'Visit id', of: (row) => row.id },
  } satisfies Record<string, Column>;
}

export function csvLayout(search: Search, labels: Labels) {
  const columns: Column[] = Object.values(columnsOf(search, labels));
  return {
    titles: [...columns.map(({ title }) => title), ...labels.fields.map(({ label }) => label)],
    cells(row: ExportRow): (string | null)[] {
      const cells = columns.map((column) => column.of(row) ?? null);
      const answers: Record<string, string | string[]> = JSON.parse(row.answers);
      for (const { id } of labels.fields) {
        const answer = answers[id] ?? null;
        cells.push(Array.isArray(answer) ? answer.join('; ') : answer);
      }
      return cells;
    },
  };
}

export function pdfLayout(search: Search, labels: Labels) {
  const all = columnsOf(search, labels);
  const toTheMinute = ({ title, of }: Column): Column => ({ title, of: (row) => of(row)?.slice(0, -3) });
  const columns: (Column & { share: number })[] = [
    { ...all.name, share: 16 },
    { ...all.company, share: 14 },
    { ...all.type, share: 9 },
    { ...all.host, share: 13 },
    { ...all.building, share: 11 },
    { ...all.entryPoint, share: 10 },
    { ...toTheMinute(all.in), share: 10 },
    { ...toTheMinute(all.out), share: 10 },
    {
      title: 'Status',
      share: 9,
      of: (row) => (row.signedOutBy === 'auto' ? 'Auto sign-out' : all.status.of(row)),
    },
  ];
  return { columns, cells: (row: ExportRow) => columns.map((column) => column.of(row) ?? '') };
}
