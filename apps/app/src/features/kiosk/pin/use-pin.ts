import { lockedFor } from '@visitor-sign/core/attempts';
import type { StaffMember } from '@visitor-sign/core/kiosks';
import { useState } from 'react';
import { tryPin, useDevice } from '@/features/device';
import { useStrings } from '@/i18n';
import type { TextFieldProps } from '@/ui';
import { useTick } from '../timers';
import { strings } from './strings';

/** The props of a PIN field, and a check of what it holds against these people's PINs. */
export function usePin(lock: string, people: readonly StaffMember[]) {
  const t = useStrings(strings);
  const [value, setValue] = useState('');
  const [fault, setFault] = useState<'empty' | 'wrong'>();
  const tries = useDevice((device) => device.wrongPins[lock]);
  const seconds = Math.ceil(lockedFor(tries, Date.now()) / 1000);
  useTick(seconds > 0 ? 1000 : null);

  function check(): StaffMember | undefined {
    const right = value === '' ? undefined : tryPin(lock, people, value);
    setFault(right ? undefined : value ? 'wrong' : 'empty');
    if (!right) setValue('');
    return right;
  }

  const field: TextFieldProps = {
    label: t('pin'),
    kind: 'pin',
    autofill: false,
    autoFocus: true,
    maxLength: 8,
    value,
    onChange(typed) {
      setValue(typed);
      setFault(undefined);
    },
    error: seconds > 0 ? t('locked', { seconds }) : fault && t(fault),
  };
  return { field, check };
}
