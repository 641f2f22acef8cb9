import type { Role } from '@visitor-sign/core/users';
import type { IconName } from '@/ui';

interface Entry {
  name: string;
  path: string;
  icon: IconName;
  group: 'desk' | 'records' | 'settings';
  least: Role;
}

/** The side bar, in order. `name` is the key of the entry's label. */
export const ENTRIES = [
  { name: 'onSite', path: '/admin', icon: 'desk', group: 'desk', least: 'employee' },
  { name: 'expected', path: '/admin/expected', icon: 'calendar', group: 'desk', least: 'reception' },
  { name: 'invitations', path: '/admin/invitations', icon: 'mail', group: 'desk', least: 'employee' },
  { name: 'emergency', path: '/admin/emergency', icon: 'alarm', group: 'desk', least: 'reception' },
  { name: 'review', path: '/admin/review', icon: 'flag', group: 'desk', least: 'reception' },
  { name: 'diagnostics', path: '/admin/diagnostics', icon: 'pulse', group: 'desk', least: 'reception' },
  { name: 'log', path: '/admin/log', icon: 'clock', group: 'records', least: 'reception' },
  { name: 'people', path: '/admin/people', icon: 'search', group: 'records', least: 'reception' },
  { name: 'analytics', path: '/admin/analytics', icon: 'chart', group: 'records', least: 'reception' },
  { name: 'audit', path: '/admin/audit', icon: 'shield', group: 'records', least: 'admin' },
  { name: 'buildings', path: '/admin/buildings', icon: 'building', group: 'settings', least: 'admin' },
  { name: 'kiosks', path: '/admin/kiosks', icon: 'tablet', group: 'settings', least: 'admin' },
  { name: 'posters', path: '/admin/posters', icon: 'qr', group: 'settings', least: 'admin' },
  { name: 'visitorTypes', path: '/admin/visitor-types', icon: 'badge', group: 'settings', least: 'admin' },
  { name: 'fields', path: '/admin/fields', icon: 'list', group: 'settings', least: 'admin' },
  { name: 'agreements', path: '/admin/agreements', icon: 'document', group: 'settings', least: 'admin' },
  { name: 'watchlist', path: '/admin/watchlist', icon: 'eye', group: 'settings', least: 'admin' },
  { name: 'branding', path: '/admin/branding', icon: 'palette', group: 'settings', least: 'admin' },
  { name: 'privacy', path: '/admin/privacy', icon: 'lock', group: 'settings', least: 'admin' },
  { name: 'integrations', path: '/admin/integrations', icon: 'plug', group: 'settings', least: 'admin' },
  { name: 'users', path: '/admin/users', icon: 'people', group: 'settings', least: 'owner' },
  { name: 'account', path: '/admin/account', icon: 'settings', group: 'settings', least: 'owner' },
] as const satisfies Entry[];

export type EntryName = (typeof ENTRIES)[number]['name'];
