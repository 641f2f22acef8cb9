import {
  DEFAULT_SUBJECT,
  PLACEHOLDERS,
  unknownPlaceholders,
  writeFollowUp,
} from '@visitor-sign/core/follow-ups';
import { useController } from 'react-hook-form';
import { useOne } from '@/features/console';
import { Section } from '@/features/editor';
import { defineEnglish, useStrings } from '@/i18n';
import { Divider, makeStyles, Notice, Select, Stack, Text } from '@/ui';
import { FormTextField } from '@/ui/form';
import type { SectionProps } from '../type-form';

const strings = defineEnglish({
  title: 'Follow-up',
  template: 'Follow-up e-mail',
  templateHint: 'For visitors who gave an address. Leave empty for none. You can use {placeholders}.',
  unknown: '{marks} will be sent as written. Check the spelling.',
  noAddress: 'This type does not ask for an e-mail address, so nobody will get it.',
  subject: 'Subject',
  delay: 'Send it',
  atOnce: 'When they sign out',
  minutes: { one: '{count} minute after they sign out', other: '{count} minutes after they sign out' },
  hours: { one: '{count} hour after they sign out', other: '{count} hours after they sign out' },
  days: { one: '{count} day after they sign out', other: '{count} days after they sign out' },
  preview: 'Preview of the e-mail',
  unsubscribe: 'Unsubscribe',
  sampleName: 'Ana Costa',
  sampleCompany: 'Costa Design',
  sampleHost: 'Hana Lee',
  sampleDate: '14 March 2027',
});

const [HOUR, DAY] = [60, 1440];
const DELAYS = [0, HOUR, 4 * HOUR, DAY, 3 * DAY, 7 * DAY];

function Delay({ form }: Pick<SectionProps, 'form'>) {
  const t = useStrings(strings);
  const { value = 0, onChange } = useController({
    control: form.control,
    name: 'followUpDelayMinutes',
  }).field;
  const labelOf = (minutes: number) => {
    if (minutes === 0) return t('atOnce');
    if (minutes % DAY === 0) return t('days', { count: minutes / DAY });
    return minutes % HOUR === 0 ? t('hours', { count: minutes / HOUR }) : t('minutes', { count: minutes });
  };
  const options = [...new Set([...DELAYS, value])].map((minutes) => ({
    value: String(minutes),
    label: labelOf(minutes),
  }));
  return (
    <Select
      label={t('delay')}
      options={options}
      value={String(value)}
      onChange={(next) => onChange(Number(next))}
    />
  );
}

function Letter({ values }: Pick<SectionProps, 'values'>) {
  const t = useStrings(strings);
  const { followUpSubject = null, followUpTemplate = null } = values;
  const { subject, paragraphs } = writeFollowUp(
    { followUpSubject, followUpTemplate },
    {
      name: t('sampleName'),
      company: t('sampleCompany'),
      host: t('sampleHost'),
      building: useOne('buildings', values.buildingId).data?.name ?? '',
      date: t('sampleDate'),
    },
  );
  return (
    <Stack role="region" aria-label={t('preview')} gap="md" pad="lg" style={useStyles().letter}>
      <Text variant="caps" tone="muted">
        {t('preview')}
      </Text>
      <Text variant="section">{subject}</Text>
      <Text>{paragraphs.join('\n\n')}</Text>
      <Divider />
      <Text variant="hint">{t('unsubscribe')}</Text>
    </Stack>
  );
}

export function FollowUpSection({ form, values }: SectionProps) {
  const t = useStrings(strings);
  const unknown = unknownPlaceholders(`${values.followUpSubject ?? ''} ${values.followUpTemplate ?? ''}`);
  const placeholders = PLACEHOLDERS.map((name) => `{${name}}`).join(', ');
  return (
    <Section title={t('title')}>
      <FormTextField
        control={form.control}
        name="followUpTemplate"
        label={t('template')}
        hint={t('templateHint', { placeholders })}
        optional
        multiline
      />
      {values.followUpTemplate?.trim() ? (
        <>
          {unknown.length > 0 && (
            <Notice tone="caution" message={t('unknown', { marks: unknown.join(', ') })} />
          )}
          {values.email === 'off' && <Notice tone="caution" message={t('noAddress')} />}
          <FormTextField
            control={form.control}
            name="followUpSubject"
            label={t('subject')}
            placeholder={DEFAULT_SUBJECT}
            optional
          />
          <Delay form={form} />
          <Letter values={values} />
        </>
      ) : null}
    </Section>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  letter: {
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.hairline,
    backgroundColor: colors.ground,
  },
}));
