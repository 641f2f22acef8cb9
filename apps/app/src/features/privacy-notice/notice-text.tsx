import { translated } from '@visitor-sign/core/common';
import type { PublicNotice } from '@visitor-sign/core/privacy';
import { useLanguage, useStrings } from '@/i18n';
import { Stack, Text } from '@/ui';
import { strings } from './strings';

export function NoticeText({ notice }: { notice: PublicNotice }) {
  const t = useStrings(strings);
  const text = translated(notice, 'notice', useLanguage().language);
  // It takes the focus, so that a long notice can be scrolled from a keyboard.
  return (
    <Stack gap="xl" tabIndex={0}>
      {text ? <Text>{text}</Text> : null}
      {notice.retentionDays ? (
        <Text variant="strong">{t('kept', { count: notice.retentionDays })}</Text>
      ) : null}
    </Stack>
  );
}
