import { FIELD_KINDS, isChoice } from '@visitor-sign/core/fields';
import { useController } from 'react-hook-form';
import { NameField, RecordEditor, Section, type Slot, useRecordForm } from '@/features/editor';
import { useStrings } from '@/i18n';
import { Select, Stack, Switch, Text } from '@/ui';
import { FormSwitch } from '@/ui/form';
import { FieldPreview } from './field-preview';
import { FieldTranslations } from './field-translations';
import {
  blankField,
  canDo,
  checkOnlyAfter,
  type FieldValues,
  fieldSchema,
  screens,
  valuesOfField,
} from './field-values';
import { OptionsEditor } from './options-editor';
import { strings } from './strings';

/** The reason stands outside the switch, which is dimmed. */
function FixedSwitch({ label, on, reason }: { label: string; on: boolean; reason: string }) {
  return (
    <Stack>
      <Switch label={label} value={on} disabled onChange={() => undefined} />
      <Text variant="hint">{reason}</Text>
    </Stack>
  );
}

export function FieldEditor({ slot }: { slot: Slot<'fields'> }) {
  const t = useStrings(strings);
  const editor = useRecordForm(slot, {
    schema: fieldSchema,
    blank: blankField,
    valuesOf: valuesOfField,
    nameOf: (field) => field.label,
  });
  const { values } = editor;
  const { control, formState, setValue, trigger } = editor.form;
  const kind = useController({ control, name: 'kind' }).field;
  const options = useController({ control, name: 'options' }).field;
  const checkOnly = useController({ control, name: 'checkOnly' }).field;
  const { errors } = formState;

  const change = (part: Partial<Pick<FieldValues, 'kind' | 'options'>>) => {
    const after = { ...values, ...part };
    checkOnly.onChange(checkOnlyAfter(values, after));
    // A question that can be skipped screens nobody.
    if (screens(after) && !screens(values)) setValue('required', true);
    if (part.kind) kind.onChange(part.kind);
    if (part.options) options.onChange(part.options);
    // Options are also checked as rules, whose errors no input of its own would clear.
    if (formState.isSubmitted) void trigger();
  };

  return (
    <RecordEditor
      editor={editor}
      newTitle={t('newTitle')}
      removal={{ message: t('removal') }}
      preview={<FieldPreview values={values} />}
    >
      <NameField editor={editor} name="label" label={t('label')} />
      <Select
        label={t('kind')}
        options={FIELD_KINDS.map((value) => ({ value, label: t(value), detail: t(`${value}Detail`) }))}
        value={values.kind}
        onChange={(next) => change({ kind: next })}
      />
      <FormSwitch control={control} name="required" label={t('required')} hint={t('requiredHint')} />
      {isChoice(values.kind) && (
        <Section title={t('options')}>
          <OptionsEditor
            value={values.options}
            onChange={(next) => change({ options: next })}
            error={errors.options?.message ?? errors.options?.root?.message}
            errorAt={(index) => errors.options?.[index]?.message}
          />
        </Section>
      )}
      <Section title={t('privacy')}>
        {screens(values) ? (
          <FixedSwitch label={t('askEveryVisit')} on reason={t('askEveryVisitForced')} />
        ) : (
          <FormSwitch
            control={control}
            name="askEveryVisit"
            label={t('askEveryVisit')}
            hint={t('askEveryVisitHint')}
          />
        )}
        <FormSwitch
          control={control}
          name="keepOutOfAlerts"
          label={t('keepOutOfAlerts')}
          hint={t('keepOutOfAlertsHint')}
        />
        {canDo(values, 'hold') ? (
          <FixedSwitch label={t('checkOnly')} on={false} reason={t('checkOnlyHolds')} />
        ) : (
          <FormSwitch
            control={control}
            name="checkOnly"
            label={t('checkOnly')}
            hint={t(canDo(values, 'deny') ? 'checkOnlyDenies' : 'checkOnlyHint')}
          />
        )}
      </Section>
      <FieldTranslations control={control} values={values} onOptions={options.onChange} />
    </RecordEditor>
  );
}
