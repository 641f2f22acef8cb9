import { UnreadableFile } from '@visitor-sign/core/imports';
import { giveWay, serve } from '../../../jobs/thread.ts';
import { planStaffFile, type StaffOrder } from './plan-staff.ts';
import { readFile, type Task } from './read-file.ts';

export interface ReaderOrder {
  bytes: Uint8Array;
  task: Task;
  /** Asks for the changes that a staff file makes, in place of its rows. */
  plan?: StaffOrder;
}

const ITEMS_AT_ONCE = 500;

/** Long lists go in stretches, since the server answers nobody while it takes one in. */
function* partsOf(result: object): Generator<[key: string, value: unknown], undefined> {
  for (const [key, value] of Object.entries(result)) {
    if (!Array.isArray(value)) yield [key, value];
    else
      for (let from = 0; from <= value.length; from += ITEMS_AT_ONCE)
        yield [key, value.slice(from, from + ITEMS_AT_ONCE)];
  }
}

let parts = partsOf({});

const api = {
  /** Gives the reason, if the file is of no use. */
  async read({ bytes, task, plan }: ReaderOrder) {
    try {
      const file = await readFile(bytes, task);
      const isStaff = file.list === 'staff' && task.list === 'staff';
      parts = partsOf(plan && isStaff ? await planStaffFile(file, task.roles, plan) : file);
      return null;
    } catch (error) {
      if (!(error instanceof UnreadableFile)) throw error;
      return error.message;
    }
  },
  /** Null after the last. */
  async nextPart(_: null) {
    return parts.next().value ?? null;
  },
};

export type ReaderApi = typeof api;
giveWay();
serve(api);
