import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useStrings } from '@/i18n';
import { Button, Dialog, Heading, IconButton, Row, Stack } from '@/ui';
import { EditorPane } from './editor-pane';
import { FormStatus } from './form-status';
import { type Removal, RemoveRecordButton } from './remove-record-button';
import type { Editable } from './slot';
import { strings } from './strings';
import type { RecordForm } from './use-record-form';

interface RecordEditorProps<R extends Editable, Values extends FieldValues> {
  editor: RecordForm<R, Values>;
  /** The title until the record has a name of its own. */
  newTitle: string;
  /** Left out where the record cannot be deleted from here. */
  removal?: Removal;
  saveLabel?: string;
  /** What saving will bring about. It stands by the Save button. */
  warning?: string;
  preview?: ReactNode;
  children: ReactNode;
}

/** The frame of every editor: beside its list, over it, or in a dialog. */
export function RecordEditor<R extends Editable, Values extends FieldValues>({
  editor,
  newTitle,
  removal,
  saveLabel,
  warning,
  preview,
  children,
}: RecordEditorProps<R, Values>) {
  const t = useStrings(strings);
  const { slot, name } = editor;
  const title = name ?? newTitle;
  const canSave = editor.dirty || !slot.record;
  const remove = removal && slot.record && (
    <RemoveRecordButton slot={slot} id={slot.record.id} name={title} {...removal} />
  );

  if (slot.place === 'dialog') {
    const actions = (
      <Row gap="sm" justify="end" wrap>
        {remove}
        <Button variant="secondary" label={t('cancel')} onPress={slot.onClose} />
        <Button
          label={saveLabel ?? t('save')}
          busy={editor.form.formState.isSubmitting}
          disabled={!canSave}
          onPress={editor.submit}
        />
      </Row>
    );
    return (
      <Dialog open wide={Boolean(preview)} title={title} onClose={slot.onClose} actions={actions}>
        {children}
        <FormStatus draft={editor} warning={warning} />
        {slot.question}
      </Dialog>
    );
  }

  const over = slot.place === 'over';
  const header = (
    <Row>
      {over && <IconButton icon="back" label={t('back')} onPress={slot.onClose} />}
      <Stack grow padX={over ? 'xs' : 'lg'}>
        <Heading level={2} lines={2} focusOnMount>
          {title}
        </Heading>
      </Stack>
      {!over && <IconButton icon="close" tone="muted" label={t('close')} onPress={slot.onClose} />}
    </Row>
  );
  return (
    <EditorPane
      draft={editor}
      label={title}
      secondary={remove}
      {...{ header, saveLabel, warning, canSave, preview }}
    >
      {children}
    </EditorPane>
  );
}
