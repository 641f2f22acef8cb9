import * as z from 'zod';
import { branding } from '../branding/index.ts';

export const subscription = z.object({ accountName: z.string(), branding, subscribed: z.boolean() });
export type Subscription = z.output<typeof subscription>;
