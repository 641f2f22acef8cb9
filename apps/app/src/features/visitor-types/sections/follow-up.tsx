import { Section } from '@/features/editor';
import { defineEnglish, useStrings } from '@/i18n';
import { FormTextField } from '@/ui/form';
import type { SectionProps } from '../type-form';

const strings = defineEnglish({
  title: 'Follow-up',
  template: 'Follow-up e-mail',
  templateHint: 'For visitors who gave an address, after their visit. Leave empty for none.',
});

export function FollowUpSection({ form }: SectionProps) {
  const t = useStrings(strings);
  return (
    <Section title={t('title')}>
      <FormTextField
        control={form.control}
        name="followUpTemplate"
        label={t('template')}
        hint={t('templateHint')}
        optional
        multiline
      />
    </Section>
  );
}
