import { Section } from '@/features/editor';
import { defineEnglish, useStrings } from '@/i18n';
import { FormNumberField, FormSwitch } from '@/ui/form';
import type { SectionProps } from '../type-form';

const strings = defineEnglish({
  title: 'Vaccination',
  check: 'Check a vaccination pass',
  checkHint: 'The pass is read on the kiosk. Nothing from it is sent or stored.',
  tolerance: 'Tolerance in days',
  toleranceHint: 'How long ago the last dose may be.',
  toleranceRange: 'Must be a whole number from 1 to 36,500',
});

export function VaccinationSection({ form, values }: SectionProps) {
  const t = useStrings(strings);
  const error = form.formState.errors.vaccToleranceDays && t('toleranceRange');
  return (
    <Section title={t('title')}>
      <FormSwitch control={form.control} name="vaccCheck" label={t('check')} hint={t('checkHint')} />
      {(values.vaccCheck || error) && (
        <FormNumberField
          control={form.control}
          name="vaccToleranceDays"
          label={t('tolerance')}
          hint={t('toleranceHint')}
          error={error}
        />
      )}
    </Section>
  );
}
