import { translated } from '@visitor-sign/core/common';
import type { Field } from '@visitor-sign/core/fields';
import { triggeredRule } from '@visitor-sign/core/forms';
import { fingerprint } from '@/features/editor';
import { Preview, UNSAVED, unsavedType, VisitorFrame } from '@/features/preview';
import { DetailsForm, useDetailsForm } from '@/features/sign-in';
import { useLanguage, useStrings } from '@/i18n';
import { Notice, Stack, Text } from '@/ui';
import { type FieldValues, fieldSchema } from './field-values';
import { strings } from './strings';

const BARE_TYPE = unsavedType({ host: 'off', email: 'off', phone: 'off', company: 'off' });

function Question({ field }: { field: Field }) {
  const t = useStrings(strings);
  const { language } = useLanguage();
  const form = { version: UNSAVED.id, type: BARE_TYPE, fields: [field], agreements: [] };
  const details = useDetailsForm({ form, country: null });
  const rule = triggeredRule([field], details.read().answers)?.rule;
  return (
    <Stack gap="lg" pad="lg">
      <DetailsForm details={details} searchHosts={() => []} />
      {rule && (
        <Notice
          tone="caution"
          title={t(rule.action === 'hold' ? 'previewHeld' : 'previewDenied')}
          message={translated(rule, 'message', language)}
        />
      )}
    </Stack>
  );
}

/** The question as the kiosk asks it, while it is still being written. */
export function FieldPreview({ values }: { values: FieldValues }) {
  const t = useStrings(strings);
  const texts = values.options.map((option) => option.text.trim());
  const field = fieldSchema.safeParse({
    ...values,
    label: values.label.trim() || t('previewLabel'),
    options: values.options.filter(({ text }, index) => text.trim() && texts.indexOf(text.trim()) === index),
  }).data;
  return (
    <Preview>
      {(language) =>
        field ? (
          <VisitorFrame language={language}>
            <Question key={fingerprint([field.kind, field.options])} field={{ ...field, ...UNSAVED }} />
          </VisitorFrame>
        ) : (
          <Text tone="muted">{t('previewEmpty')}</Text>
        )
      }
    </Preview>
  );
}
