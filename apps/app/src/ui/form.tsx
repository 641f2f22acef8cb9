import { useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Segmented } from './segmented';
import { Select, type SelectProps } from './select';
import { TextField, type TextFieldProps } from './text-field';
import {
  Checkbox,
  CheckboxGroup,
  type CheckboxGroupProps,
  type OneOfProps,
  RadioGroup,
  Switch,
  type ToggleProps,
} from './toggles';

type Binding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};
type Bound<Values extends FieldValues, Output, Props> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'ref'>;

/** Swaps `control` and `name` for the value, change handler and error that every input takes. */
function useBinding<Values extends FieldValues, Output, Props extends { error?: string }>({
  control,
  name,
  ...rest
}: Binding<Values, Output> & Props) {
  const { field, fieldState } = useController({ control, name });
  const error = rest.error ?? fieldState.error?.message;
  return { field, props: { ...rest, error, value: field.value, onChange: field.onChange } };
}

export function FormTextField<Values extends FieldValues, Output>({
  emptyAs = 'text',
  ...bound
}: Bound<Values, Output, TextFieldProps> & {
  /** Whether a cleared field gives `''` or `null`. */ emptyAs?: 'text' | 'null';
}) {
  const { field, props } = useBinding(bound);
  const onChange = (text: string) => field.onChange(text === '' && emptyAs === 'null' ? null : text);
  return (
    <TextField
      onBlur={field.onBlur}
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChange={onChange}
    />
  );
}

function parseNumber(text: string): number | null {
  return text.trim() === '' ? null : Number(text.replace(',', '.'));
}

/** Gives a number, `null` when empty, or `NaN` for the schema to refuse. */
export function FormNumberField<Values extends FieldValues, Output>(
  bound: Bound<Values, Output, TextFieldProps>,
) {
  const { field, props } = useBinding(bound);
  const [typed, setTyped] = useState('');
  // What was typed stays on screen, such as "1.", for as long as it means the form's value.
  const text = Object.is(parseNumber(typed), field.value) ? typed : String(field.value ?? '');
  const onChange = (next: string) => {
    setTyped(next);
    field.onChange(parseNumber(next));
  };
  return (
    <TextField
      kind="number"
      onBlur={field.onBlur}
      {...props}
      ref={field.ref}
      value={text}
      onChange={onChange}
    />
  );
}

export function FormSelect<Values extends FieldValues, Output>(
  bound: Bound<Values, Output, SelectProps<string>>,
) {
  return <Select {...useBinding(bound).props} />;
}

export function FormRadioGroup<Values extends FieldValues, Output>(
  bound: Bound<Values, Output, OneOfProps<string>>,
) {
  return <RadioGroup {...useBinding(bound).props} />;
}

export function FormSegmented<Values extends FieldValues, Output>(
  bound: Bound<Values, Output, OneOfProps<string>>,
) {
  return <Segmented {...useBinding(bound).props} />;
}

export function FormCheckboxGroup<Values extends FieldValues, Output>(
  bound: Bound<Values, Output, CheckboxGroupProps<string>>,
) {
  const { props } = useBinding(bound);
  return <CheckboxGroup<string> {...props} value={props.value ?? []} />;
}

export function FormCheckbox<Values extends FieldValues, Output>(bound: Bound<Values, Output, ToggleProps>) {
  const { props } = useBinding(bound);
  return <Checkbox {...props} value={Boolean(props.value)} />;
}

export function FormSwitch<Values extends FieldValues, Output>(bound: Bound<Values, Output, ToggleProps>) {
  const { props } = useBinding(bound);
  return <Switch {...props} value={Boolean(props.value)} />;
}
