import { badgeLayout } from '@visitor-sign/core/printers';
import { visitorTypeInput } from '@visitor-sign/core/visitor-types';
import { useState } from 'react';
import { useList } from '@/features/console';
import { Section } from '@/features/editor';
import { LabelPreview } from '@/features/printing';
import { defineEnglish, useStrings } from '@/i18n';
import { Notice, Text, TextField } from '@/ui';
import { FormCheckboxGroup, FormSegmented, FormSelect, FormSwitch } from '@/ui/form';
import type { SectionProps } from '../type-form';

const strings = defineEnglish({
  title: 'Printing',
  badge: 'Print a badge',
  badgeHint: 'With the logo, the date, the visitor’s name and photo, and a code to sign out with.',
  layout: 'Badge layout',
  classic: 'Classic',
  nameFirst: 'Large name',
  upright: 'Upright',
  tryName: 'Try a name',
  tryNameHint: 'Only for this preview.',
  gateSlip: 'Gate slip',
  none: 'None',
  signIn: 'At sign-in',
  signOut: 'At sign-out',
  both: 'At sign-in and sign-out',
  answers: 'Answers on the slip',
  noAnswers: 'Add questions to this type to show their answers on the slip.',
  noPrinter: 'No entry point of this building has a printer yet. Add one under Buildings.',
});

const GATE_SLIPS = visitorTypeInput.shape.gateSlip.unwrap().options;

export function PrintingSection({ form, values }: SectionProps) {
  const t = useStrings(strings);
  const [name, setName] = useState('');
  const { buildingId, badge, gateSlip = 'none', fieldIds = [], slipFieldIds = [] } = values;
  const doors = useList('entry-points', { buildingId }).data;
  const fields = useList('fields').data ?? [];
  const asked = fieldIds.flatMap((id) => fields.find((field) => field.id === id && !field.checkOnly) ?? []);
  const hasPrinter = doors?.some(
    (door) => door.printerHost || door.slipPrinterHost || door.printerModel === 'dialog',
  );
  const sample = {
    name,
    typeName: values.name.slice(0, 100),
    photo: Boolean(values.photo) && values.photo !== 'off',
    badgeLayout: values.badgeLayout,
    slipFieldIds: asked.map(({ id }) => id).filter((id) => slipFieldIds.includes(id)),
  };
  return (
    <Section title={t('title')}>
      <FormSwitch control={form.control} name="badge" label={t('badge')} hint={t('badgeHint')} />
      {badge && (
        <>
          <FormSegmented
            control={form.control}
            name="badgeLayout"
            label={t('layout')}
            options={badgeLayout.options.map((value) => ({ value, label: t(value) }))}
          />
          <LabelPreview {...{ buildingId, sample }} kind="badge" />
          <TextField
            label={t('tryName')}
            hint={t('tryNameHint')}
            value={name}
            onChange={setName}
            maxLength={200}
            autofill={false}
          />
        </>
      )}
      <FormSelect
        control={form.control}
        name="gateSlip"
        label={t('gateSlip')}
        options={GATE_SLIPS.map((value) => ({ value, label: t(value) }))}
      />
      {gateSlip !== 'none' && (
        <>
          {asked.length > 0 ? (
            <FormCheckboxGroup
              control={form.control}
              name="slipFieldIds"
              label={t('answers')}
              options={asked.map(({ id, label }) => ({ value: id, label }))}
            />
          ) : (
            <Text variant="hint">{t('noAnswers')}</Text>
          )}
          <LabelPreview
            {...{ buildingId, sample }}
            kind={gateSlip === 'signOut' ? 'signOutSlip' : 'signInSlip'}
          />
        </>
      )}
      {hasPrinter === false && (badge || gateSlip !== 'none') && (
        <Notice tone="caution" message={t('noPrinter')} />
      )}
    </Section>
  );
}
