import { zodResolver } from '@hookform/resolvers/zod';
import { type PinInput, pinInput } from '@visitor-sign/core/accounts';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { applyServerError, FormError, useAction } from '@/features/console';
import { CurrentPasswordField } from '@/features/credentials';
import { useSession } from '@/features/session';
import { translator } from '@/i18n';
import { toast } from '@/platform/toast';
import { Button, Stack } from '@/ui';
import { FormTextField } from '@/ui/form';
import { strings } from './strings';

const t = translator(strings, 'en');

const pinForm = pinInput
  .extend({ again: z.string() })
  .refine(({ pin, again }) => pin === again, { path: ['again'], error: t('pinsDiffer') });

/** Sets the user's own staff PIN. It is typed twice, since a mistyped one would lock them out of a kiosk. */
export function PinForm() {
  const form = useForm({
    resolver: zodResolver(pinForm),
    defaultValues: { pin: '', again: '', currentPassword: '' },
  });
  const { hasPin } = useSession().me.user;
  const setPin = useAction('users', (api, _, body: PinInput) => api.put('/me/pin', body));
  const save = form.handleSubmit(async ({ pin, currentPassword }) => {
    try {
      await setPin.mutateAsync({ pin, currentPassword });
      form.reset();
      toast(t('pinSaved'));
    } catch (error) {
      applyServerError(form, error);
    }
  });
  const submit = () => void save();
  const input = { control: form.control, kind: 'pin', maxLength: 8, onSubmit: submit } as const;
  return (
    <Stack gap="lg">
      <FormTextField {...input} name="pin" label={t('newPin')} hint={t('pinHint')} />
      <FormTextField {...input} name="again" label={t('repeatPin')} />
      {hasPin && <CurrentPasswordField control={form.control} name="currentPassword" onSubmit={submit} />}
      <FormError form={form} />
      <Button label={t('savePin')} busy={form.formState.isSubmitting} onPress={submit} />
    </Stack>
  );
}
