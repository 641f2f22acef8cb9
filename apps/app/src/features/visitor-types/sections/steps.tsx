import { AgreementEditor } from '@/features/agreements';
import { Section } from '@/features/editor';
import { describeField, FieldEditor } from '@/features/fields';
import { useStrings } from '@/i18n';
import { Stack } from '@/ui';
import { FormSwitch } from '@/ui/form';
import { strings } from '../strings';
import type { SectionProps } from '../type-form';
import { AskMode } from './ask-mode';
import { LinkedRecords } from './linked-records';

const DETAILS = ['company', 'email', 'phone', 'host'] as const;

/** What the visitor is asked, in the order in which the kiosk asks it. */
export function StepSections({ form }: SectionProps) {
  const t = useStrings(strings);
  return (
    <>
      <Section title={t('details')} hint={t('detailsHint')}>
        <Stack gap="sm">
          {DETAILS.map((name) => (
            <AskMode key={name} form={form} name={name} />
          ))}
        </Stack>
      </Section>
      <Section title={t('fields')} hint={t('fieldsHint')}>
        <LinkedRecords
          form={form}
          resource="fields"
          addLabel={t('addField')}
          newLabel={t('newField')}
          describe={(field) => ({ label: field.label, detail: describeField(field) })}
          editor={(slot) => <FieldEditor slot={slot} />}
        />
      </Section>
      <Section title={t('agreements')} hint={t('agreementsHint')}>
        <LinkedRecords
          form={form}
          resource="agreements"
          addLabel={t('addAgreement')}
          newLabel={t('newAgreement')}
          describe={({ title, version }) => ({
            label: title,
            detail: t('versionNumber', { number: version }),
          })}
          editor={(slot) => <AgreementEditor slot={slot} />}
        />
      </Section>
      <Section title={t('identity')}>
        <FormSwitch
          control={form.control}
          name="signature"
          label={t('signature')}
          hint={t('signatureHint')}
        />
        <AskMode form={form} name="photo" />
      </Section>
    </>
  );
}
