import type { AuditEntry } from '@visitor-sign/core/audit';
import { line } from '@/features/console';
import { translator } from '@/i18n';
import { DEEDS, strings, THINGS, verbs } from './strings';

const t = translator(strings, 'en');
const withVerb = translator(verbs, 'en');
const VERBS = ['create', 'change', 'remove', 'export', 'import', 'copy'] as const;
/** Enough of an id to match it with another entry's. */
const ID_ENDING = 8;

export const isFailure = (action: string): boolean => /^login\.(failed|wrong-)/.test(action);

/** An action that this app is too old to know still shows, by its own name. */
export function deedOf(action: string): string {
  const verb = VERBS.find((known) => action.endsWith(`.${known}`));
  const subject = action.slice(0, action.lastIndexOf('.'));
  return DEEDS[action] ?? (verb ? withVerb(verb, { thing: THINGS[subject] ?? subject }) : action);
}

const inWords = (field: string) =>
  field
    .replace(/Id(s?)$/, '$1')
    .replace(/[A-Z]/g, ' $&')
    .toLowerCase();

export function detailsOf({ action, targetId, targetName, fields, role, count }: AuditEntry): string {
  const changed = fields.filter((field) => field !== 'role').map(inWords);
  return line(
    targetName ?? (targetId && !action.startsWith('account.') && `…${targetId.slice(-ID_ENDING)}`),
    role && t('role', { role }),
    changed.join(', '),
    count !== null && t('records', { count }),
  );
}
