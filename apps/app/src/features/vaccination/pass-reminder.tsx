import type { Visit } from '@visitor-sign/core/visits';
import { useList } from '@/features/console';
import { useStrings } from '@/i18n';
import { Notice, Text } from '@/ui';
import { strings } from './strings';

/** For staff who sign someone in without the kiosk's check. */
export function PassReminder({ days }: { days: number }) {
  const t = useStrings(strings);
  return <Notice tone="caution" title={t('reminder')} message={t('reminderHelp', { count: days })} />;
}

/** The watchlist holds a visitor whatever their pass said, so whoever admits them must look at it. */
export function HeldPassReminder({ visit }: { visit: Visit }) {
  const t = useStrings(strings);
  const enabled = visit.status === 'held' && visit.screening === 'blocked';
  const type = useList('visitor-types', {}, { enabled }).data?.find(({ id }) => id === visit.visitorTypeId);
  if (!enabled || !type?.vaccCheck) return null;
  return <Text variant="strong">{t('beforeAdmitting', { count: type.vaccToleranceDays })}</Text>;
}
