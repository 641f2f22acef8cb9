import { translated } from '@visitor-sign/core/common';
import type { Field } from '@visitor-sign/core/fields';
import type { Draft } from '@visitor-sign/core/flow';
import { answerValues } from '@visitor-sign/core/forms';
import { memo } from 'react';
import type { Control, UseFormSetFocus } from 'react-hook-form';
import { useLanguage, useStrings } from '@/i18n';
import { CheckboxGroup, RadioGroup, Select, TextField, type TextFieldProps } from '@/ui';
import { strings } from './strings';
import { useInput } from './use-input';
import type { DetailName } from './values';

type TypedInputProps = Pick<
  TextFieldProps,
  'label' | 'kind' | 'maxLength' | 'multiline' | 'autoFocus' | 'autofill' | 'required'
> & {
  control: Control<Draft>;
  setFocus: UseFormSetFocus<Draft>;
  name: Exclude<DetailName, 'host'>;
  /** Where the keyboard's Next key leads. */
  next: DetailName | undefined;
  mask: string | undefined;
};

// These are memoised so that a keystroke redraws one input, however long the form is.
export const TypedInput = memo(({ control, setFocus, name, next, mask, ...input }: TypedInputProps) => {
  const t = useStrings(strings);
  const { field, error } = useInput(control, name);
  const value = typeof field.value === 'string' ? field.value : '';
  const keys = input.multiline ? {} : ({ enterKeyHint: next ? 'next' : 'done' } as const);
  return (
    <TextField
      {...input}
      {...keys}
      ref={field.ref}
      value={value}
      error={error}
      optional={!input.required}
      counter={input.multiline}
      placeholder={mask}
      hint={mask && t('kept')}
      onChange={field.onChange}
      onBlur={value ? field.onBlur : undefined}
      onSubmit={next && !input.multiline ? () => setFocus(next) : undefined}
    />
  );
});

export const ChoiceInput = memo(({ control, question }: { control: Control<Draft>; question: Field }) => {
  const t = useStrings(strings);
  const { language } = useLanguage();
  const { field, error } = useInput(control, `answers.${question.id}`);
  const { required, kind } = question;
  const picked = answerValues(field.value);
  const labels = question.translations[language]?.options;
  const options = question.options.map((value, index) => ({ value, label: labels?.[index] || value }));
  const input = { label: translated(question, 'label', language), required, optional: !required, error };
  if (kind === 'multi')
    return <CheckboxGroup {...input} options={options} value={picked} onChange={field.onChange} />;

  // An optional answer that was given by mistake can be taken back.
  if (!required && picked.length > 0) options.push({ value: '', label: t('noAnswer') });
  const OneOf = kind === 'radio' ? RadioGroup : Select;
  return <OneOf {...input} options={options} value={picked[0]} onChange={field.onChange} />;
});
