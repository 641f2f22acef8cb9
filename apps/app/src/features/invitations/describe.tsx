import type { Days, Invitation } from '@visitor-sign/core/invitations';
import { formatCalendarDay } from '@/features/calendar';
import { type Clock, formatTime, line } from '@/features/console';
import { useStrings } from '@/i18n';
import { StatusTag } from '@/ui';
import { strings } from './strings';

const TONES = {
  upcoming: 'neutral',
  expected: 'neutral',
  held: 'caution',
  denied: 'danger',
  arrived: 'good',
  left: 'neutral',
  missed: 'neutral',
  cancelled: 'neutral',
} as const;

export const nameOf = ({ personName, desk, personEmail }: Invitation): string =>
  personName ?? desk?.prepared.name ?? personEmail;

export function daysOf({ validFrom, validTo }: Days): string {
  const days = validFrom === validTo ? [validFrom] : [validFrom, validTo];
  const thisYear = validFrom.startsWith(String(new Date().getFullYear()));
  return days.map((day) => formatCalendarDay(day, thisYear ? 'ddd D MMM' : 'D MMM YYYY')).join(' – ');
}

export const whenOf = (invitation: Invitation): string => line(daysOf(invitation), invitation.time);

export function watchKindOf({ desk }: Invitation): 'blocked' | 'vip' | undefined {
  return desk?.watchMatches.some(({ kind }) => kind === 'blocked') ? 'blocked' : desk?.watchMatches[0]?.kind;
}

export function InvitationStatus({ invitation, clock }: { invitation: Invitation; clock?: Clock }) {
  const t = useStrings(strings);
  const { status, registered, arrivedAt } = invitation;
  const ready = registered && (status === 'upcoming' || status === 'expected');
  const label =
    status === 'arrived' && arrivedAt
      ? t('arrivedAt', { time: formatTime(arrivedAt, clock) })
      : t(ready ? 'ready' : status);
  return <StatusTag tone={TONES[status]} label={label} />;
}

export function WatchTag({ invitation }: { invitation: Invitation }) {
  const t = useStrings(strings);
  const kind = watchKindOf(invitation);
  return kind ? <StatusTag tone={kind === 'vip' ? 'good' : 'danger'} label={t(kind)} /> : null;
}
