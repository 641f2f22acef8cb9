import { useEffect } from 'react';
import { PageNotice, useLiveStatus } from '@/features/console';
import { useAppCopy, useKeepAppCopy } from '@/features/updates';
import { defineEnglish, useStrings } from '@/i18n';
import { checkForUpdate, takeUpdate } from '@/platform/app-copy';
import { Button } from '@/ui';

const strings = defineEnglish({
  title: 'A new version is ready',
  message: 'Reload when it suits you. You stay signed in.',
  reload: 'Reload',
});

/** Keeps the console on the device. It never reloads by itself, since someone may be taking a roll call. */
export function UpdateNotice() {
  const t = useStrings(strings);
  const outdated = useAppCopy((copy) => copy.outdated);
  const status = useLiveStatus();
  useKeepAppCopy();
  // A server that has been updated has also been restarted.
  useEffect(() => {
    if (status === 'live') checkForUpdate();
  }, [status]);
  if (!outdated) return null;
  return (
    <PageNotice tone="good" icon="refresh" title={t('title')} message={t('message')}>
      <Button small variant="quiet" label={t('reload')} onPress={() => void takeUpdate()} />
    </PageNotice>
  );
}
