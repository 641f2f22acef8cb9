import type { personInput } from '@visitor-sign/core/people';
import type { Control } from 'react-hook-form';
import type * as z from 'zod';
import { useStrings } from '@/i18n';
import { FormTextField } from '@/ui/form';
import { strings } from './strings';

type Props<Output> = { control: Control<z.input<typeof personInput>, unknown, Output>; onSubmit(): void };

export function DetailsFields<Output extends object>(input: Props<Output>) {
  const t = useStrings(strings);
  const field = { ...input, autofill: false };
  return (
    <>
      <FormTextField {...field} name="name" kind="name" label={t('fullName')} required autoFocus />
      <FormTextField {...field} name="company" label={t('company')} optional />
      <FormTextField {...field} name="email" kind="email" label={t('email')} optional />
      <FormTextField {...field} name="phone" kind="phone" label={t('phone')} optional />
    </>
  );
}
