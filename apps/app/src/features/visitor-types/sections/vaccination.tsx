import { visitorTypeInput } from '@visitor-sign/core/visitor-types';
import { useController } from 'react-hook-form';
import { Section, Translations, translatable } from '@/features/editor';
import { SampleCodes, TrustLists } from '@/features/vaccination';
import { defineEnglish, useStrings } from '@/i18n';
import { Stack, Text } from '@/ui';
import { FormNumberField, FormRadioGroup, FormSwitch, FormTextField } from '@/ui/form';
import type { SectionProps } from '../type-form';

const strings = defineEnglish({
  title: 'Vaccination',
  check: 'Check a vaccination pass',
  checkHint: 'The pass is read on the kiosk or phone. Nothing from it is sent or stored.',
  tolerance: 'Tolerance in days',
  toleranceHint: 'How long ago the last dose may be, in this building’s days.',
  toleranceRange: 'Must be a whole number from 0 to 36,500',
  trust: 'Which passes to accept',
  trustMissing: 'Choose a trust list or the date alone',
  list: 'Signed by an issuer on a trust list',
  listDetail: 'Catches forged and altered passes.',
  date: 'The date alone',
  dateDetail: 'Anyone can make a code that passes.',
  message: 'Message after a denial',
  messageHint: 'Shown under “Denied”. Left empty, it asks the visitor to speak to staff.',
  exactly: 'What is checked',
  reads: 'Reads the EU Digital COVID Certificate, SMART Health Cards, ICAO VDS-NC and India’s DIVOC.',
  denies: 'Denied: a last dose that is too old or in the future, and a test or recovery certificate.',
  listToStaff:
    'Sent to staff: a bad signature, an issuer on no list, every DIVOC pass (its signature is not checked), another person’s name, and a pass with no dose date, such as New Zealand’s.',
  dateToStaff: 'Sent to staff: another person’s name, and a pass with no dose date, such as New Zealand’s.',
  listIgnores: 'Not checked: the pass’s own expiry, revocation, which vaccine, and the number of doses.',
  dateIgnores:
    'Not checked: the signature and issuer, the pass’s own expiry, revocation, which vaccine, and the number of doses.',
});

/** The API has a default for a type that does not say. An admin at the screen must decide. */
export const withTrustChosen = visitorTypeInput.refine((type) => !type.vaccCheck || type.vaccTrust !== null, {
  path: ['vaccTrust'],
});

const CHOICES = ['list', 'date'] as const;

function Settings({ form, values }: SectionProps) {
  const t = useStrings(strings);
  const { control, formState } = form;
  const translations = useController({ control, name: 'translations' }).field;
  const { vaccTrust, vaccMessage, buildingId } = values;
  const days = visitorTypeInput.shape.vaccToleranceDays.safeParse(values.vaccToleranceDays).data;
  const message = { label: t('message'), maxLength: 500, multiline: true };
  return (
    <>
      <FormNumberField
        control={control}
        name="vaccToleranceDays"
        label={t('tolerance')}
        hint={t('toleranceHint')}
        error={formState.errors.vaccToleranceDays && t('toleranceRange')}
      />
      <FormRadioGroup
        control={control}
        name="vaccTrust"
        label={t('trust')}
        required
        options={CHOICES.map((value) => ({ value, label: t(value), detail: t(`${value}Detail`) }))}
        error={formState.errors.vaccTrust && t('trustMissing')}
      />
      {vaccTrust === 'list' && <TrustLists />}
      {vaccTrust && (
        <Stack gap="xs">
          <Text variant="strong">{t('exactly')}</Text>
          {(['reads', 'denies', `${vaccTrust}ToStaff`, `${vaccTrust}Ignores`] as const).map((line) => (
            <Text key={line}>{t(line)}</Text>
          ))}
        </Stack>
      )}
      <FormTextField
        control={control}
        name="vaccMessage"
        {...message}
        hint={t('messageHint')}
        emptyAs="null"
      />
      {vaccMessage ? (
        <Translations
          texts={[translatable(translations, 'vaccMessage', { ...message, original: vaccMessage })]}
        />
      ) : null}
      {days !== undefined && <SampleCodes buildingId={buildingId} toleranceDays={days} />}
    </>
  );
}

export function VaccinationSection({ form, values }: SectionProps) {
  const t = useStrings(strings);
  return (
    <Section title={t('title')}>
      <FormSwitch control={form.control} name="vaccCheck" label={t('check')} hint={t('checkHint')} />
      {(values.vaccCheck || form.formState.errors.vaccToleranceDays) && (
        <Settings form={form} values={values} />
      )}
    </Section>
  );
}
