import { translated } from '@visitor-sign/core/common';
import type { PublicNotice } from '@visitor-sign/core/privacy';
import { useLanguage, useStrings } from '@/i18n';
import { Stack, Text } from '@/ui';
import { strings } from './strings';

const YEAR = 365;

export function NoticeText({ notice }: { notice: PublicNotice }) {
  const t = useStrings(strings);
  const text = translated(notice, 'notice', useLanguage().language);
  const kept = (days: number) =>
    days % YEAR === 0 ? t('keptYears', { count: days / YEAR }) : t('kept', { count: days });
  // It takes the focus, so that a long notice can be scrolled from a keyboard.
  return (
    <Stack gap="xl" tabIndex={0}>
      {text ? <Text>{text}</Text> : null}
      {notice.retentionDays ? <Text variant="strong">{kept(notice.retentionDays)}</Text> : null}
    </Stack>
  );
}
