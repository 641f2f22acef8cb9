import type { Draft } from '@visitor-sign/core/flow';
import type { ProblemCode } from '@visitor-sign/core/forms';
import { type Control, useController } from 'react-hook-form';
import { useStrings } from '@/i18n';
import { strings } from './strings';
import type { DetailName } from './values';

const WORDS = {
  required: 'required',
  tooLong: 'tooLong',
  notAnOption: 'pickOne',
  oneOnly: 'pickOne',
  email: 'emailInvalid',
  phone: 'phoneInvalid',
} as const satisfies Record<ProblemCode, string>;

/** One input's value, and its error in the visitor's words. */
export function useInput<Name extends DetailName>(control: Control<Draft>, name: Name) {
  const t = useStrings(strings);
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  // An address is not wrong while it is still being typed.
  const early = (message === 'email' || message === 'phone') && !fieldState.isTouched;
  const [, key] = Object.entries(WORDS).find(([code]) => code === message) ?? [];
  return { field, error: early ? undefined : key ? t(key) : message };
}
