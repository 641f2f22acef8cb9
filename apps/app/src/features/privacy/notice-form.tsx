import { MAX_NOTICE_LENGTH, type Privacy, privacyNotice } from '@visitor-sign/core/privacy';
import { useController } from 'react-hook-form';
import { FormError } from '@/features/console';
import { Translations, translatable, useDraftForm, useDraftKey } from '@/features/editor';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Button, Row, Stack } from '@/ui';
import { FormTextField } from '@/ui/form';
import { strings } from './strings';
import { useSavePrivacy } from './use-privacy';

const valuesOf = ({ notice, translations }: Privacy) => ({ notice, translations });

export function NoticeForm({ stored }: { stored: Privacy }) {
  const t = useStrings(strings);
  const save = useSavePrivacy();
  const { form, values, dirty, submit } = useDraftForm({
    draftKey: useDraftKey('privacy-notice'),
    schema: privacyNotice,
    stored: valuesOf(stored),
    write: (_, changes) => save.mutateAsync(changes),
    valuesOf,
    onSaved: () => toast(t('noticeSaved'), 'done'),
  });
  const translations = useController({ control: form.control, name: 'translations' }).field;
  const text = { label: t('noticeText'), maxLength: MAX_NOTICE_LENGTH, multiline: true };
  return (
    <Stack gap="md">
      <FormTextField
        {...text}
        control={form.control}
        name="notice"
        rows={8}
        placeholder={t('noticeExample')}
      />
      <Translations texts={[translatable(translations, 'notice', { ...text, original: values.notice })]} />
      <FormError form={form} />
      <Row>
        <Button
          label={t('saveNotice')}
          disabled={!dirty}
          busy={form.formState.isSubmitting}
          onPress={submit}
        />
      </Row>
    </Stack>
  );
}
