import * as z from 'zod';
import { isTimeZone } from './zones.ts';

export const timeZone = z.string().max(64).refine(isTimeZone, 'Must be a time zone such as Europe/London');

export const offsets = z.array(z.object({ from: z.number(), minutes: z.number() }));
