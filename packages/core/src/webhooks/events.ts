import type { Visit } from '../visits/index.ts';

export const WEBHOOK_EVENTS = [
  'visit.signed_in',
  'visit.signed_out',
  'visit.held',
  'visit.denied',
  'visit.host_replied',
] as const;
export type WebhookEvent = (typeof WEBHOOK_EVENTS)[number];

type Standing = Pick<Visit, 'status' | 'aliasOf' | 'hostReply'>;

const BY_STATUS = {
  signedIn: 'visit.signed_in',
  signedOut: 'visit.signed_out',
  held: 'visit.held',
  denied: 'visit.denied',
} as const;

/** What a change to a visit amounts to. A visit that is over when it is first heard of gives both of its ends. */
export function eventsOfChange(before: Standing | null, after: Standing & { held: boolean }): WebhookEvent[] {
  if (after.aliasOf !== null) return [];
  const events: WebhookEvent[] = [];
  if (!before && after.status === 'signedOut') events.push(after.held ? 'visit.held' : 'visit.signed_in');
  if (before?.status !== after.status) events.push(BY_STATUS[after.status]);
  const [was, is] = [before?.hostReply, after.hostReply];
  if (is && (is.at !== was?.at || is.answer !== was.answer)) events.push('visit.host_replied');
  return events;
}
