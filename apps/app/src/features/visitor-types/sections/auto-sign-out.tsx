import { tidyTime } from '@visitor-sign/core/time';
import { visitorTypeInput } from '@visitor-sign/core/visitor-types';
import { Columns, Section } from '@/features/editor';
import { useStrings } from '@/i18n';
import { FormNumberField, FormSelect, FormTextField } from '@/ui/form';
import { strings } from '../strings';
import type { SectionProps } from '../type-form';

const MODES = visitorTypeInput.shape.autoSignOut.unwrap().options;

export function AutoSignOutSection({ form, values }: SectionProps) {
  const t = useStrings(strings);
  const { control, formState } = form;
  const { errors, isSubmitted } = formState;
  const tidy = () =>
    form.setValue('autoSignOutTime', tidyTime(values.autoSignOutTime ?? ''), { shouldValidate: isSubmitted });
  // An input that is at fault stays in view even when its mode is off, or the form could never be saved.
  return (
    <Section title={t('autoSignOut')} hint={t('autoSignOutHint')}>
      <Columns>
        <FormSelect
          control={control}
          name="autoSignOut"
          label={t('when')}
          options={MODES.map((value) => ({ value, label: t(value) }))}
        />
        {(values.autoSignOut === 'time' || errors.autoSignOutTime) && (
          <FormTextField
            control={control}
            name="autoSignOutTime"
            label={t('signOutTime')}
            maxLength={8}
            onBlur={tidy}
          />
        )}
        {(values.autoSignOut === 'hours' || errors.autoSignOutHours) && (
          <FormNumberField
            control={control}
            name="autoSignOutHours"
            label={t('signOutHours')}
            error={errors.autoSignOutHours && t('hoursRange')}
          />
        )}
      </Columns>
    </Section>
  );
}
