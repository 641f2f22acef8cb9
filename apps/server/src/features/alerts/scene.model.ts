import { answerValues } from '@visitor-sign/core/forms';
import { localDay, localTime } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import { buildings, type Configuration, entryPoints, formAsSeen } from '../configuration/index.ts';
import type { Message } from '../notifications/index.ts';
import { type StoredVisit, typeNameOf } from '../visits/index.ts';

export type Details = NonNullable<Message['details']>;

/** A visit in the words that alerts use for it. */
export interface Scene {
  ctx: Context;
  config: Configuration;
  visit: StoredVisit;
  who: string;
  entryPointName: string;
  /** The entry point and its building. */
  door: string;
  /** In the building's time, and with the date unless it is today's. */
  time(instant: number): string;
}

export function sceneOf(ctx: Context, config: Configuration, visit: StoredVisit): Scene {
  const offsets = config.offsetsOf(visit.buildingId);
  const today = localDay(offsets, ctx.now());
  const type = typeNameOf(config, visit);
  const who =
    visit.kind === 'express' ? type && `${type}${visit.name ? ` (${visit.name})` : ''}` : visit.name;
  const entryPointName = config.find(entryPoints, visit.entryPointId)?.name ?? '';
  return {
    ctx,
    config,
    visit,
    who: who || 'A visitor',
    entryPointName,
    door: `${entryPointName}, ${config.find(buildings, visit.buildingId)?.name}`,
    time: (instant) =>
      localTime(offsets, instant).format(
        localDay(offsets, instant) === today ? 'HH:mm' : 'HH:mm [on] D MMMM',
      ),
  };
}

export const filled = (pairs: [string, string | null | undefined][]): Details =>
  pairs.flatMap(([label, value]) => (value ? [{ label, value }] : []));

export async function detailsOf({ ctx, config }: Scene, visit: StoredVisit): Promise<Details> {
  const fields = (await formAsSeen(ctx.db.read, config, visit))?.fields ?? [];
  return filled([
    ['Company', visit.company],
    ...fields
      .filter((field) => !field.keepOutOfAlerts)
      .map((field): [string, string] => [field.label, answerValues(visit.answers[field.id]).join(', ')]),
    ['E-mail', visit.email],
    ['Phone', visit.phone],
  ]);
}
