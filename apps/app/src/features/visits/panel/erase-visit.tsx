import { worksEverywhere } from '@visitor-sign/core/users';
import { isOnSite, type Visit } from '@visitor-sign/core/visits';
import { useState } from 'react';
import { errorMessage, useAction } from '@/features/console';
import { useSession } from '@/features/session';
import { defineEnglish, useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Button, ConfirmDialog, Notice, Row } from '@/ui';

const strings = defineEnglish({
  erase: 'Erase this visit',
  title: 'Erase this visit by {name}?',
  message:
    'Its name, contacts, answers, photo, signature and messages are removed for good. It still counts in the log and analytics. To remove all that is held on someone, erase them under People.',
  confirm: 'Erase',
  erased: 'The visit is erased',
});

/** The answer comes once the files and the database's log are cleared too. */
const ERASING_MS = 60_000;

export function EraseVisit({ visit }: { visit: Visit }) {
  const t = useStrings(strings);
  const { me, can } = useSession();
  const [asking, setAsking] = useState(false);
  const erase = useAction('visits', async (api, accountPath, id: string) => {
    await api.delete(`${accountPath}/visits/${id}`, { timeoutMs: ERASING_MS });
    toast(t('erased'), 'done');
  });
  if (!visit.name || isOnSite(visit) || !can('admin') || !worksEverywhere(me.user)) return null;
  function close() {
    setAsking(false);
    erase.reset();
  }
  return (
    <Row>
      <Button variant="secondary" label={t('erase')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        open={asking}
        danger
        title={t('title', { name: visit.name })}
        message={t('message')}
        confirmLabel={t('confirm')}
        busy={erase.isPending}
        onConfirm={() => erase.mutate(visit.id, { onSuccess: close })}
        onCancel={close}
      >
        {erase.error && <Notice tone="danger" message={errorMessage(erase.error)} />}
      </ConfirmDialog>
    </Row>
  );
}
