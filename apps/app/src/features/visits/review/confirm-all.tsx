import type { Visit } from '@visitor-sign/core/visits';
import { useState } from 'react';
import { showError } from '@/features/console';
import { useStrings } from '@/i18n';
import { Button, useConfirm } from '@/ui';
import { useVisitWrites } from '../visit-actions';
import { useVisitList } from '../visit-lists';
import { strings } from './strings';

/** Only the visits that were listed at the press, and never a held one, which needs a decision. */
export function ConfirmAll() {
  const t = useStrings(strings);
  const confirm = useConfirm();
  const { change } = useVisitWrites();
  const list = useVisitList('review');
  const [progress, setProgress] = useState<{ done: number; count: number } | null>(null);
  const settled = list.data?.filter(({ status }) => status !== 'held') ?? [];

  async function confirmAll(visits: Visit[]) {
    const count = visits.length;
    const question = {
      title: t('confirmAllTitle', { count }),
      message: t('confirmAllMessage'),
      confirmLabel: t('confirmAll'),
    };
    if (!(await confirm(question))) return;
    try {
      for (const [done, { id }] of visits.entries()) {
        setProgress({ done, count });
        await change(id, { needsReview: false });
      }
    } catch (error) {
      showError(error);
    }
    setProgress(null);
    await list.refetch();
  }

  if (settled.length === 0 && !progress) return null;
  return (
    <Button
      variant="secondary"
      icon="check"
      label={progress ? t('confirming', progress) : t('confirmAll')}
      busy={progress !== null}
      onPress={() => void confirmAll(settled)}
    />
  );
}
