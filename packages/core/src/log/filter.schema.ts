import * as z from 'zod';
import { day, id, instant, pageQuery, text } from '../common/index.ts';
import { visitChannel, visitKind, visitStatus } from '../visits/index.ts';

export const FIRST_DAY = '2000-01-01';
const LAST_DAY = '2099-12-31';

const inReach = (value: string) => value >= FIRST_DAY && value.slice(0, 10) <= LAST_DAY;
const OUT_OF_REACH = 'Must be in the years 2000 to 2099';

export const logDay = day.refine(inReach, OUT_OF_REACH);

export function checkRange({ from, to }: { from?: string; to?: string }, context: z.RefinementCtx): void {
  if (from && to && from > to)
    context.addIssue({ code: 'custom', path: ['to'], message: 'Must not be before the first day' });
}

/** Which visits a log, its count and its exports hold. A visit must meet every member that is given. */
export const visitFilter = z
  .object({
    /** Both are days of the visit's own building, and both are included. */
    from: logDay.optional(),
    to: logDay.optional(),
    /** Only those who were inside at this moment. */
    at: instant.refine(inReach, OUT_OF_REACH).optional(),
    /** The hour of arrival, on the building's clock. */
    hour: z.coerce.number().int().min(0).max(23).optional(),
    buildingId: id.optional(),
    entryPointId: id.optional(),
    /** Visitor types or express buttons, with commas between them, since each building has its own. */
    visitorTypeId: z
      .string()
      .regex(/^[\w-]{1,64}(,[\w-]{1,64}){0,199}$/, 'Must be up to 200 ids with commas between them')
      .optional(),
    hostUserId: id.optional(),
    /** `onSite` is `signedIn` and `held` together. */
    status: z.enum([...visitStatus.options, 'onSite']).optional(),
    channel: visitChannel.optional(),
    kind: visitKind.optional(),
    /** Has a flag, whether or not reception has reviewed it. */
    flagged: z.stringbool().optional(),
    needsReview: z.stringbool().optional(),
    /** Part of a name or a company. */
    q: text(200).optional(),
  })
  .superRefine((filter, context) => {
    checkRange(filter, context);
    if (filter.hour !== undefined && !(filter.from && filter.to))
      context.addIssue({ code: 'custom', path: ['hour'], message: 'Needs a first and a last day' });
  });
export type VisitFilter = z.output<typeof visitFilter>;

export const visitQuery = visitFilter.safeExtend(pageQuery.shape);
export type VisitQuery = z.output<typeof visitQuery>;

export const visitCount = z.object({ count: z.int() });
export type VisitCount = z.output<typeof visitCount>;
