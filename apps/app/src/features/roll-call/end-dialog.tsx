import { endAction, type RollCallRow } from '@visitor-sign/core/emergency';
import { useState } from 'react';
import { Button, Checkbox, Dialog, Notice, Text } from '@/ui';
import { nameOf } from './describe';
import { t } from './strings';
import { useAct } from './use-act';
import type { RollCallProps } from './warden';

const NAMES_SHOWN = 8;

type EndDialogProps = RollCallProps & { missing: RollCallRow[]; onClose: () => void };

export function EndDialog({ warden, ongoing, missing, onClose }: EndDialogProps) {
  const [sure, setSure] = useState(false);
  const { save, failed } = useAct(warden);
  const count = missing.length;
  const named = missing
    .slice(0, NAMES_SHOWN)
    .map(({ person }) => nameOf(person))
    .join(', ');
  const names = count > NAMES_SHOWN ? t('others', { names: named, count: count - NAMES_SHOWN }) : named;
  const end = () => save(endAction(ongoing, warden.offline)).then((saved) => saved && onClose());

  const actions = (
    <>
      <Button variant="secondary" label={t('cancel')} onPress={onClose} />
      <Button
        variant={count > 0 ? 'danger' : 'primary'}
        label={t('endLabel')}
        disabled={count > 0 && !sure}
        onPress={() => void end()}
      />
    </>
  );
  return (
    <Dialog
      open
      title={count > 0 ? t('endMissingTitle', { count }) : t('endTitle')}
      onClose={onClose}
      actions={actions}
    >
      {failed && <Notice tone="danger" message={t('notSaved')} />}
      {count > 0 && <Text>{t('endMissing', { names })}</Text>}
      <Text tone="muted">{t(warden.offline ? 'endOffline' : 'endOnline')}</Text>
      {count > 0 && <Checkbox label={t('endSure')} value={sure} onChange={setSure} />}
    </Dialog>
  );
}
