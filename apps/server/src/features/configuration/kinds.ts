import { type Agreement, agreement, agreementInput } from '@visitor-sign/core/agreements';
import { type Branding, branding as brandingSchema } from '@visitor-sign/core/branding';
import {
  type Building,
  building,
  buildingInput,
  entryPoint,
  entryPointInput,
} from '@visitor-sign/core/buildings';
import { field, fieldInput } from '@visitor-sign/core/fields';
import { DAY, offsetTable, toIso, zoneOffsets } from '@visitor-sign/core/time';
import {
  expressButton,
  expressButtonInput,
  visitorType,
  visitorTypeInput,
} from '@visitor-sign/core/visitor-types';
import { LRUCache } from 'lru-cache';
import type * as z from 'zod';
import type { ConfigRow } from './configuration.repository.ts';

/** A kind of record of which an account has a list. */
export interface Kind<T, Input = unknown> {
  /** Its name in the API and in the database. */
  path: string;
  noun: string;
  input: z.ZodType<Input>;
  record: z.ZodType<T>;
  read(row: ConfigRow, now: number): T;
}

/** Settings of which an account has one set. Every member needs a default. */
export interface Singleton<T> {
  name: string;
  schema: z.ZodType<T>;
}

/** Stored data goes through the input schema again, so a member added later needs a default and no migration. */
export function defineKind<Input extends object, T>(
  path: string,
  noun: string,
  input: z.ZodType<Input>,
  record: z.ZodType<T>,
  complete: (
    stored: Input & { id: string; accountId: string; createdAt: string },
    row: ConfigRow,
    now: number,
  ) => NoInfer<T>,
): Kind<T, Input> {
  function read(row: ConfigRow, now: number): T {
    const { id, accountId } = row;
    return complete(
      { id, accountId, ...input.parse(JSON.parse(row.data)), createdAt: toIso(row.createdAt) },
      row,
      now,
    );
  }
  return { path, noun, input, record, read };
}

export const asStored = <T>(stored: T): T => stored;

/** How far back and ahead devices can tell a building's local time. */
const OFFSET_REACH = 3 * 365 * DAY;

/** A table takes hundreds of questions to `Intl`, and every change of configuration reads each building anew. */
const offsetTables = new LRUCache<string, Building['offsets']>({ max: 500 });

function offsetsAround(timezone: string, now: number): Building['offsets'] {
  const today = now - (now % DAY);
  const key = `${timezone} ${today}`;
  const table =
    offsetTables.get(key) ?? offsetTable(zoneOffsets(timezone), today - OFFSET_REACH, today + OFFSET_REACH);
  offsetTables.set(key, table);
  return table;
}

export const buildings = defineKind(
  'buildings',
  'building',
  buildingInput,
  building,
  (stored, _row, now): Building => ({ ...stored, offsets: offsetsAround(stored.timezone, now) }),
);
export const entryPoints = defineKind('entry-points', 'entry point', entryPointInput, entryPoint, asStored);
export const visitorTypes = defineKind(
  'visitor-types',
  'visitor type',
  visitorTypeInput,
  visitorType,
  asStored,
);
export const expressButtons = defineKind(
  'express-buttons',
  'express button',
  expressButtonInput,
  expressButton,
  asStored,
);
export const fields = defineKind('fields', 'field', fieldInput, field, asStored);
export const agreements = defineKind(
  'agreements',
  'agreement',
  agreementInput,
  agreement,
  (stored, { version }): Agreement => ({ ...stored, version }),
);

export const branding: Singleton<Branding> = { name: 'branding', schema: brandingSchema };
