import * as z from 'zod';
import { day, id } from '../common/index.ts';
import { checkRange, lengthOf, logDay } from '../log/index.ts';
import { visitChannel, visitKind } from '../visits/index.ts';

export const MAX_ANALYTICS_YEARS = 5;

export const analyticsQuery = z
  .object({ from: logDay, to: logDay, buildingId: id.optional() })
  .superRefine((period, context) => {
    checkRange(period, context);
    if (lengthOf(period) > MAX_ANALYTICS_YEARS * 366) {
      const message = `Must be within ${MAX_ANALYTICS_YEARS} years of the first day`;
      context.addIssue({ code: 'custom', path: ['to'], message });
    }
  });
export type AnalyticsQuery = z.output<typeof analyticsQuery>;

/** Visits in the period, and in as many days before it. */
const counts = z.object({ visits: z.int(), previous: z.int() });
export type Counts = z.output<typeof counts>;

/** In milliseconds, over the visits that someone signed out. Null if there is none. */
const stay = z.number().nullable();

export const analytics = counts.extend({
  from: day,
  to: day,
  averageStay: stay,
  previousAverageStay: stay,
  /** Every day of the period. `previous` is the day in the same place in the period before. */
  days: z.array(counts.extend({ day })),
  hours: z.array(counts.extend({ hour: z.int() })),
  /** Types of one name count together. `visitorTypeId` or `kind` is the log's filter for them. */
  types: z.array(
    counts.extend({
      name: z.string().nullable(),
      visitorTypeId: z.string().nullable(),
      kind: visitKind,
      averageStay: stay,
    }),
  ),
  hosts: z.array(counts.extend({ hostUserId: id, name: z.string() })),
  channels: z.array(counts.extend({ channel: visitChannel })),
});
export type Analytics = z.output<typeof analytics>;
