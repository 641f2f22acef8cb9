import { zodResolver } from '@hookform/resolvers/zod';
import { pinInput } from '@visitor-sign/core/accounts';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { translator, useStrings } from '@/i18n';
import { Button } from '@/ui';
import { FormTextField } from '@/ui/form';
import { Frame } from './frame';
import { strings } from './strings';
import type { Attempt } from './use-attempt';

// Asked twice, since a mistyped PIN would lock staff into kiosk mode.
const twice = pinInput.extend({ again: z.string() }).refine(({ pin, again }) => pin === again, {
  path: ['again'],
  error: translator(strings, 'en')('pinsDiffer'),
});

type PinStepProps = { attempt: Attempt; onPin: (pin: string) => void; onBack: () => void };

export function PinStep({ attempt, onPin, onBack }: PinStepProps) {
  const t = useStrings(strings);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(twice),
    defaultValues: { pin: '', again: '' },
  });
  const submit = () => void handleSubmit(({ pin }) => onPin(pin))();
  const field = { control, kind: 'pin', maxLength: 8, onSubmit: submit } as const;
  return (
    <Frame title={t('pinTitle')} intro={t('pinIntro')} failure={attempt.failure} onBack={onBack}>
      <FormTextField {...field} name="pin" label={t('pin')} hint={t('pinHint')} autoFocus />
      <FormTextField {...field} name="again" label={t('pinAgain')} />
      <Button label={t('pair')} busy={attempt.busy} onPress={submit} />
    </Frame>
  );
}
