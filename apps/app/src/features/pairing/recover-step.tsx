import { useState } from 'react';
import { useQueue } from '@/features/queue';
import { useStrings } from '@/i18n';
import { Button, Notice } from '@/ui';
import { AdminLogin } from './admin-login';
import type { AdminVisit } from './admin-visit';
import { Frame } from './frame';
import { strings } from './strings';
import type { Attempt } from './use-attempt';

/** Lets an admin send what a revoked kiosk still holds, without making it a kiosk again. */
export function RecoverStep({ attempt, onBack }: { attempt: Attempt; onBack: () => void }) {
  const t = useStrings(strings);
  const { entries } = useQueue();
  const [held] = useState(entries.length);
  const [finished, setFinished] = useState(false);
  const sent = held - entries.length;

  async function recover(admin: AdminVisit) {
    await admin.recover();
    setFinished(true);
  }

  if (!finished) {
    return (
      <Frame title={t('recoverTitle')} intro={t('recoverIntro')} failure={attempt.failure} onBack={onBack}>
        <AdminLogin label={t('recover', { count: entries.length })} attempt={attempt} onSignedIn={recover} />
      </Frame>
    );
  }
  const [refused] = entries;
  return (
    <Frame title={t('recoverTitle')} onBack={onBack}>
      {sent > 0 && (
        <Notice tone="good" title={t('recovered', { count: sent })} message={t('recoveredDetail')} />
      )}
      {refused && (
        <Notice
          tone="caution"
          title={t('notRecovered', { count: entries.length })}
          message={t('notRecoveredDetail', { reason: refused.refusal?.message ?? '' })}
        />
      )}
      <Button label={t('continue')} onPress={onBack} />
    </Frame>
  );
}
