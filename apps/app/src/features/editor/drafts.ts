import { useSession } from '@/features/session';
import { warnBeforeLeaving } from '@/platform/leave-warning';

export interface Draft<Values> {
  values: Values;
  /** The values that the editing started from. */
  baseline: Values;
}

/** Unsaved edits outlive their editor, since the side bar and the browser's Back leave without asking. */
const drafts = new Map<string, Draft<unknown>>();

/** Names a draft of the user who is signed in, so that the next one at this browser does not see it. */
export const useDraftKey = (name: string): string => `${useSession().me.user.id}/${name}`;

export const hasDraft = (key: string): boolean => drafts.has(key);

/** What follows `prefix` in the key of each draft that starts with it. */
export const draftsUnder = (prefix: string): string[] =>
  [...drafts.keys()].filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));

export const readDraft = <Values>(key: string) => drafts.get(key) as Draft<Values> | undefined;

export function keepDraft(key: string, draft: Draft<unknown>): void {
  drafts.set(key, draft);
  warnBeforeLeaving(true);
}

export function dropDraft(key: string): void {
  drafts.delete(key);
  warnBeforeLeaving(drafts.size > 0);
}
