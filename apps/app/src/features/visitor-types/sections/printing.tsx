import { visitorTypeInput } from '@visitor-sign/core/visitor-types';
import { Section } from '@/features/editor';
import { defineEnglish, useStrings } from '@/i18n';
import { FormSelect, FormSwitch } from '@/ui/form';
import type { SectionProps } from '../type-form';

const strings = defineEnglish({
  title: 'Printing',
  badge: 'Print a badge',
  badgeHint: 'With the logo, the date, and the visitor’s name and photo.',
  gateSlip: 'Gate slip',
  none: 'None',
  signIn: 'At sign-in',
  signOut: 'At sign-out',
  both: 'At sign-in and sign-out',
});

const GATE_SLIPS = visitorTypeInput.shape.gateSlip.unwrap().options;

export function PrintingSection({ form }: SectionProps) {
  const t = useStrings(strings);
  return (
    <Section title={t('title')}>
      <FormSwitch control={form.control} name="badge" label={t('badge')} hint={t('badgeHint')} />
      <FormSelect
        control={form.control}
        name="gateSlip"
        label={t('gateSlip')}
        options={GATE_SLIPS.map((value) => ({ value, label: t(value) }))}
      />
    </Section>
  );
}
