import * as z from 'zod';
import { idList, optional, optionalText, recordMeta, requiredText } from '../common/index.ts';
import { email } from '../contacts/index.ts';
import { nameKeys } from '../names/index.ts';

export const watchEntryInput = z.object({
  name: requiredText(200).refine((name) => nameKeys(name).length > 0, 'Must hold a letter or a digit'),
  email: optional(email),
  kind: z.enum(['vip', 'blocked']).default('blocked'),
  /** What reception should know or do. Never reaches a tablet, a host or the visitor. */
  note: optionalText(1000),
  /** With nobody named, reception is alerted. */
  notifyUserIds: idList(50),
});

export const watchEntry = watchEntryInput.extend(recordMeta);
export type WatchEntry = z.output<typeof watchEntry>;

/** All that a tablet holds of the watchlist: keyed hashes of the blocked entries. */
export const kioskWatchlist = z.object({ hashes: z.array(z.string()) });
export type KioskWatchlist = z.output<typeof kioskWatchlist>;
