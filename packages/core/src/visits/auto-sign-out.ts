import { HOUR, nextTimeOfDay, type OffsetAt } from '../time/index.ts';
import type { VisitorType } from '../visitor-types/index.ts';

export type AutoSignOut = Pick<VisitorType, 'autoSignOut' | 'autoSignOutTime' | 'autoSignOutHours'>;

/** Counted in hours, so that a night shift stays listed past midnight. */
export const EMPLOYEE_AUTO_SIGN_OUT: AutoSignOut = {
  autoSignOut: 'hours',
  autoSignOutHours: 16,
  autoSignOutTime: '00:00',
};

/** When a visit that nobody closes is signed out, or null for never. */
export function dueOutAt(rule: AutoSignOut, offsetAt: OffsetAt, inAt: number): number | null {
  switch (rule.autoSignOut) {
    case 'midnight':
      return nextTimeOfDay(offsetAt, inAt, '00:00');
    case 'time':
      return nextTimeOfDay(offsetAt, inAt, rule.autoSignOutTime);
    case 'hours':
      return inAt + rule.autoSignOutHours * HOUR;
    case 'never':
      return null;
  }
}
