import type { SyncRun } from '@visitor-sign/core/directory';
import { useState } from 'react';
import { errorMessage, formatDateTime } from '@/features/console';
import { ChangeLists, figure, SavingProgress } from '@/features/imports';
import { Button, Checkbox, Dialog, Notice, Text } from '@/ui';
import { useDirectoryCall } from './queries';
import { t } from './strings';

interface SyncDialogProps {
  /** A preview, which can be carried out, or the report of a sync that has run. */
  run: SyncRun;
  onRun(run: SyncRun): void;
  onClose(): void;
}

export function SyncDialog({ run: { at, dryRun, failure, changes }, onRun, onClose }: SyncDialogProps) {
  const sync = useDirectoryCall<SyncRun>('post', '/sync');
  const [confirmed, setConfirmed] = useState(false);
  const missing = changes?.withheld.count ?? 0;
  const number = figure(missing);
  const start = () => sync.mutate({ removals: confirmed ? missing : 0 }, { onSuccess: onRun });
  const actions =
    dryRun && changes ? (
      <>
        <Button variant="secondary" label={t('cancel')} disabled={sync.isPending} onPress={onClose} />
        <Button
          variant={confirmed ? 'danger' : 'primary'}
          label={t('run')}
          busy={sync.isPending}
          onPress={start}
        />
      </>
    ) : (
      <Button label={t('close')} onPress={onClose} />
    );
  return (
    <Dialog open wide title={t(dryRun ? 'previewTitle' : 'reportTitle')} onClose={onClose} actions={actions}>
      {sync.error && <Notice tone="danger" message={errorMessage(sync.error)} />}
      {failure && (
        <Notice
          tone="danger"
          title={t(`${failure.stage}Failed`)}
          message={t('nothingChanged', { reason: failure.message })}
        />
      )}
      {sync.isPending && <SavingProgress resource="users" />}
      {changes && !sync.isPending && (
        <>
          {!dryRun && <Notice tone="good" message={t('synced', { time: formatDateTime(at) })} />}
          <Text tone="muted">
            {dryRun && `${t('notYet')} `}
            {t('counted', { people: figure(changes.people) })}
            {changes.untouched > 0 && ` ${t('untouched', { untouched: figure(changes.untouched) })}`}
          </Text>
          {missing > 0 && (
            <Notice
              tone="caution"
              title={t('withheld', { count: missing, number })}
              message={t('withheldWhy')}
            />
          )}
          {missing > 0 && dryRun && changes.people > 0 && (
            <Checkbox label={t('confirm', { number })} value={confirmed} onChange={setConfirmed} />
          )}
          <ChangeLists report={changes} />
        </>
      )}
    </Dialog>
  );
}
