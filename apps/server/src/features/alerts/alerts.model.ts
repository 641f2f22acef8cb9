import { type AlertRules, alertRules as rulesSchema } from '@visitor-sign/core/alerts';
import type { Singleton } from '../configuration/index.ts';
import type { StoredVisit } from '../visits/index.ts';

export const alertRules: Singleton<AlertRules> = { name: 'alert-rules', schema: rulesSchema };

/** The page on which an alert is read in full and answered, with no login. */
export const ALERT_PAGE = 'r';

/** The alerts that ask someone to fetch a visitor. */
export const ANSWERABLE_KINDS = ['arrival', 'unanswered', 'unreachable', 'declined'] as const;

export type AlertKind = (typeof ANSWERABLE_KINDS)[number] | 'departure' | 'held' | 'vip';

/** The alerts of a rush, which go as one message. `entries` stops growing before `count` does. */
export interface Digest {
  count: number;
  entries: { kind: AlertKind; visitId: string }[];
}

export const isLetIn = (visit: StoredVisit): boolean =>
  !visit.held && visit.status !== 'held' && visit.status !== 'denied';
