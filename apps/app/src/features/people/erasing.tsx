import type { ErasureResult, Person, PersonSummary } from '@visitor-sign/core/people';
import { errorMessage, showError, useAction } from '@/features/console';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { ConfirmDialog, Notice, Text } from '@/ui';
import { strings } from './strings';

/** The answer comes once the files and the database's log are cleared too. */
const ERASING_MS = 60_000;

type EraseProps = { person: Person; summary: PersonSummary; onErased(): void; onClose(): void };

export function EraseDialog({ person, summary, onErased, onClose }: EraseProps) {
  const t = useStrings(strings);
  const { visits, hindrance, watchEntries, lookalikes } = summary;
  const erase = useAction('people', async (api, accountPath, id: string) => {
    const result = await api.delete<ErasureResult>(`${accountPath}/people/${id}`, { timeoutMs: ERASING_MS });
    // Before the lists are loaded again, so that nothing asks for the person who has gone.
    if (result.waitsFor) return;
    toast(t(result.watchEntries.length > 0 ? 'erasedWatched' : 'erased'), 'done');
    onErased();
  });
  return (
    <ConfirmDialog
      open
      danger
      title={t('eraseTitle', { name: person.name })}
      message={t('eraseMessage')}
      confirmLabel={t(hindrance ? 'eraseLater' : 'eraseNow')}
      busy={erase.isPending}
      onConfirm={() => erase.mutate(person.id, { onSuccess: onClose })}
      onCancel={onClose}
    >
      {visits > 0 && <Text tone="muted">{t('eraseCounts', { count: visits })}</Text>}
      {hindrance && <Notice tone="caution" message={t(hindrance)} />}
      {watchEntries.length > 0 && (
        <Notice
          title={t('watchTitle')}
          message={t('watchMessage', { names: watchEntries.map(({ name }) => name).join(', ') })}
        />
      )}
      {lookalikes.length > 0 && <Notice message={t('eraseLookalikes', { count: lookalikes.length })} />}
      {erase.error && <Notice tone="danger" message={errorMessage(erase.error)} />}
    </ConfirmDialog>
  );
}

export function WaitingErasure({ person, summary }: { person: Person; summary?: PersonSummary }) {
  const t = useStrings(strings);
  const callOff = useAction('people', (api, accountPath, id: string) =>
    api.delete(`${accountPath}/people/${id}/erasure`),
  );
  return (
    <Notice
      tone="caution"
      title={t('waitingTitle')}
      message={summary && t(summary.hindrance ?? 'waitingSoon')}
      action={
        summary && { label: t('callOff'), onPress: () => callOff.mutate(person.id, { onError: showError }) }
      }
    />
  );
}
