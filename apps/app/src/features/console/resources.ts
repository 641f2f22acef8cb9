import type { Agreement } from '@visitor-sign/core/agreements';
import type { ApiKey } from '@visitor-sign/core/api-keys';
import type { Building, EntryPoint } from '@visitor-sign/core/buildings';
import type { Refusal } from '@visitor-sign/core/diagnostics';
import type { Emergency } from '@visitor-sign/core/emergency';
import type { Field } from '@visitor-sign/core/fields';
import type { Form } from '@visitor-sign/core/forms';
import type { Invitation } from '@visitor-sign/core/invitations';
import type { Kiosk } from '@visitor-sign/core/kiosks';
import type { Notification } from '@visitor-sign/core/notifications';
import type { Person } from '@visitor-sign/core/people';
import type { Poster } from '@visitor-sign/core/phone';
import type { TrustList } from '@visitor-sign/core/trust-lists';
import type { User } from '@visitor-sign/core/users';
import type { ExpressButton, VisitorTypeRecord } from '@visitor-sign/core/visitor-types';
import type { WatchEntry } from '@visitor-sign/core/watchlist';
import type { Webhook } from '@visitor-sign/core/webhooks';

/** The record under each of an account's list paths. */
export interface Resources {
  agreements: Agreement;
  'api-keys': ApiKey;
  buildings: Building;
  emergencies: Emergency;
  'entry-points': EntryPoint;
  'express-buttons': ExpressButton;
  fields: Field;
  forms: Form;
  kiosks: Kiosk;
  notifications: Notification;
  people: Person;
  posters: Poster;
  'pre-auths': Invitation;
  refusals: Refusal;
  'trust-lists': TrustList;
  users: User;
  'visitor-types': VisitorTypeRecord;
  'watch-entries': WatchEntry;
  webhooks: Webhook;
}

export type Resource = keyof Resources;

/** The first part of a query's key, and what the server names when it says that something changed. */
export type Topic =
  | Resource
  | 'alert-rules'
  | 'integrations'
  | 'branding'
  | 'privacy'
  | 'print-jobs'
  | 'restore-notice'
  | 'visits';

const ALSO_CHANGES: Record<string, Topic[]> = {
  agreements: ['forms'],
  buildings: ['entry-points', 'visitor-types', 'express-buttons', 'forms'],
  'entry-points': ['kiosks'],
  fields: ['forms'],
  integrations: ['notifications'],
  'visitor-types': ['express-buttons', 'forms'],
  'watch-entries': ['pre-auths'],
} satisfies Partial<Record<Topic, Topic[]>>;

export const affectedBy = (topic: string): string[] => [topic, ...(ALSO_CHANGES[topic] ?? [])];
