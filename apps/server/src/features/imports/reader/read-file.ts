import {
  type Column,
  type FileQuery,
  INVITEE_COLUMNS,
  readInviteeRows,
  readStaff,
  readTable,
  readWatched,
  type Sheet,
  STAFF_COLUMNS,
  type StaffOptions,
  UnreadableFile,
  WATCH_COLUMNS,
} from '@visitor-sign/core/imports';

export type Task = FileQuery &
  (({ list: 'staff' } & StaffOptions) | { list: 'watchlist' } | { list: 'invitees' });

const ZIP = '504b0304';
const OLD_OFFICE = 'd0cf11e0';

async function sheetsOf(bytes: Uint8Array, wanted: readonly Column[], encoding?: string): Promise<Sheet[]> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === OLD_OFFICE)
    throw new UnreadableFile(
      'The workbook has a password or the old XLS format. Save it as XLSX without a password, or as CSV.',
    );
  if (signature === ZIP) return (await import('./workbook.ts')).readWorkbook(bytes);
  return [await (await import('./text-sheet.ts')).readTextSheet(bytes, wanted, encoding)];
}

const COLUMNS_OF = { staff: STAFF_COLUMNS, watchlist: WATCH_COLUMNS, invitees: INVITEE_COLUMNS };

export async function readFile(bytes: Uint8Array, task: Task) {
  const wanted = COLUMNS_OF[task.list];
  const { source, ...table } = readTable(await sheetsOf(bytes, wanted, task.encoding), wanted, task.sheet);
  if (task.list === 'staff') return { list: task.list, source, ...readStaff(table, task) };
  if (task.list === 'watchlist') return { list: task.list, source, ...readWatched(table) };
  return { list: task.list, source, ...readInviteeRows(table) };
}

export type FileContent<List> = Extract<Awaited<ReturnType<typeof readFile>>, { list: List }>;
