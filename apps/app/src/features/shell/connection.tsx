import { toIso } from '@visitor-sign/core/time';
import { useState } from 'react';
import { formatTime, PageNotice, useLiveStatus } from '@/features/console';
import { useStrings } from '@/i18n';
import { StatusTag } from '@/ui';
import { strings } from './strings';

export function LiveTag() {
  const t = useStrings(strings);
  const status = useLiveStatus();
  if (status === 'connecting') return <StatusTag label={t('connecting')} />;
  return status === 'live' ? (
    <StatusTag tone="good" label={t('live')} />
  ) : (
    <StatusTag tone="caution" label={t('stale')} />
  );
}

/** Mounted when the socket drops, which is the time that it shows. */
export function StaleNotice() {
  const t = useStrings(strings);
  const [since] = useState(Date.now);
  const message = t('staleMessage', { time: formatTime(toIso(since)) });
  return <PageNotice tone="caution" icon="offline" title={t('staleTitle')} message={message} />;
}
