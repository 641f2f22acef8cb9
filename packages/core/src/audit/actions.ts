export const AUDIT_CATEGORIES = [
  'configuration',
  'users',
  'logins',
  'decisions',
  'exports',
  'privacy',
] as const;
export type AuditCategory = (typeof AUDIT_CATEGORIES)[number];

const ACCOUNT_PATH = '/accounts/:accountId';
const EXPORT = /[./](csv|pdf|zip|json|export)$/;
/** The day's work at the desk has its own records, and a trial changes nothing. */
const ROUTINE =
  /^\/(visits|pre-auths|emergencies|roll-calls|notifications|label-preview|media)\b|[/-](test|ping|preview)$/;
const VERBS: Record<string, string> = { POST: 'create', PUT: 'change', PATCH: 'change', DELETE: 'remove' };
const MAX_FIELDS = 40;

/**
 * What the audit log calls a request to this route, or null if it is left out. Every write to an account is
 * logged unless it is named above, so a new route cannot be forgotten.
 */
export function actionOf(method: string, routePath: string): string | null {
  if (!routePath.startsWith(ACCOUNT_PATH)) return null;
  const path = routePath.slice(ACCOUNT_PATH.length);
  const words = path.split(/[./]/).filter((word) => word && !word.startsWith(':') && word !== 'export');
  const subject = words.join('.') || 'account';
  if (EXPORT.test(path)) return `${subject}.export`;
  const verb = VERBS[method];
  if (!verb || ROUTINE.test(path)) return null;
  return method === 'POST' && words.length > 1 ? subject : `${subject}.${verb}`;
}

const CATEGORY_BY_SUBJECT: Record<string, AuditCategory> = {
  login: 'logins',
  me: 'users',
  users: 'users',
  'api-keys': 'users',
  visits: 'decisions',
  people: 'privacy',
  privacy: 'privacy',
};

export function categoryOf(action: string): AuditCategory {
  if (action.endsWith('.export')) return 'exports';
  if (action === 'visits.remove') return 'privacy';
  return CATEGORY_BY_SUBJECT[action.split('.')[0] ?? ''] ?? 'configuration';
}

/** The names of the fields that a request sets. Their values may be secret or personal, and are never kept. */
export function fieldNames(body: unknown): string[] {
  if (typeof body !== 'object' || body === null) return [];
  return Object.keys(body)
    .filter((name) => /^[a-z][a-zA-Z]{0,39}$/.test(name))
    .slice(0, MAX_FIELDS);
}
