import type { ImportReport } from '@visitor-sign/core/imports';
import type { ReactNode } from 'react';
import type { Query } from '@/api';
import { errorMessage, useAction } from '@/features/console';
import { Button, Dialog, Notice } from '@/ui';
import { ChangeLists } from './change-lists';
import { FileStep } from './file-step';
import { SavingProgress } from './saving-progress';
import { figure, t } from './strings';
import { useFilePreview } from './use-file-preview';

interface ImportDialogProps {
  resource: 'users' | 'watch-entries';
  title: string;
  columns: string;
  options: Query;
  /** The inputs that set `options`. */
  choices(report: ImportReport): ReactNode;
  onClose(): void;
}

export function ImportDialog({ resource, title, columns, options, choices, onClose }: ImportDialogProps) {
  const reading = useFilePreview<ImportReport>(`${resource}/import`, options);
  const save = useAction(resource, reading.apply);

  if (save.data) {
    const { added, changed, problems } = save.data;
    return (
      <Dialog
        open
        wide
        title={title}
        onClose={onClose}
        actions={<Button label={t('done')} onPress={onClose} />}
      >
        <Notice
          tone="good"
          title={t('imported', { added: figure(added.count), changed: figure(changed.count) })}
        />
        {problems.count > 0 && <ChangeLists report={{ problems }} />}
      </Dialog>
    );
  }

  const { data } = reading.preview;
  const count = data ? data.added.count + data.changed.count : 0;
  const actions = data && (
    <>
      <Button variant="secondary" label={t('cancel')} disabled={save.isPending} onPress={onClose} />
      <Button
        label={count > 0 ? t('importPeople', { count, number: figure(count) }) : t('nothingToImport')}
        disabled={count === 0 || !reading.current}
        busy={save.isPending || !reading.current}
        onPress={() => save.mutate(undefined)}
      />
    </>
  );
  return (
    <Dialog open wide title={title} onClose={onClose} actions={actions}>
      {save.error && (
        <Notice
          tone="danger"
          title={t('notImported')}
          message={t('safeToRepeat', { reason: errorMessage(save.error) })}
        />
      )}
      {save.isPending ? (
        <SavingProgress resource={resource} />
      ) : (
        <FileStep reading={reading} columns={columns}>
          {(report) => (
            <>
              {choices(report)}
              <ChangeLists report={report} />
            </>
          )}
        </FileStep>
      )}
    </Dialog>
  );
}
