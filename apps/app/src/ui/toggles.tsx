import { View } from 'react-native';
import { arrowKeys, webOnly } from '@/platform/access';
import { Field, FieldError, type FieldProps, type Option } from './field';
import { Mark, type MarkKind } from './marks';
import { Stack } from './stack';
import { Text } from './text';
import { makeStyles, useTheme } from './theme-provider';
import { Touchable } from './touchable';

const useStyles = makeStyles(({ colors, space, density, radius }) => {
  const rule = density === 'visitor' ? 1 : 0;
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingVertical: space.xs,
      paddingHorizontal: space.sm,
    },
    // Bleeds into the margin, so that the mark lines up with the fields above and below.
    bare: { marginHorizontal: -space.sm, borderRadius: radius },
    words: { flexGrow: 1, flexShrink: 1 },
    group: { borderTopWidth: rule, borderColor: colors.hairline },
    ruled: { borderBottomWidth: 1, borderColor: colors.hairline },
  };
});

type ToggleRowProps = Omit<Option, 'value'> & {
  kind: MarkKind;
  on: boolean;
  onPress: () => void;
  grouped?: boolean;
  hideLabel?: boolean;
};

function ToggleRow({ kind, on, label, detail, grouped, hideLabel, ...rest }: ToggleRowProps) {
  const styles = useStyles();
  const ruled = useTheme().density === 'visitor' && grouped;
  const mark = <Mark kind={kind} on={on} />;
  return (
    <Touchable
      {...rest}
      role={kind}
      aria-checked={on}
      aria-label={label}
      accessibilityHint={detail}
      style={[styles.row, ruled ? styles.ruled : styles.bare]}
    >
      {kind !== 'switch' && mark}
      {!hideLabel && (
        <View style={styles.words}>
          <Text>{label}</Text>
          {detail ? <Text variant="hint">{detail}</Text> : null}
        </View>
      )}
      {kind === 'switch' && mark}
    </Touchable>
  );
}

export type ToggleProps = FieldProps & { value: boolean; onChange: (value: boolean) => void };

function Toggle({
  kind,
  label,
  hint,
  error,
  disabled,
  hideLabel,
  value,
  onChange,
}: ToggleProps & { kind: MarkKind }) {
  return (
    <Stack>
      <ToggleRow
        {...{ kind, label, disabled, hideLabel }}
        detail={hint}
        on={value}
        onPress={() => onChange(!value)}
      />
      {error ? <FieldError message={error} /> : null}
    </Stack>
  );
}

export function Checkbox(props: ToggleProps) {
  return <Toggle {...props} kind="checkbox" />;
}

export function Switch(props: ToggleProps) {
  return <Toggle {...props} kind="switch" />;
}

export type OneOfProps<Value extends string> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** A group is one stop for the Tab key: its chosen option, or else its first. */
export function tabStop<Value extends string>({
  options,
  value,
}: Pick<OneOfProps<Value>, 'options' | 'value'>) {
  const usable = options.filter((option) => !option.disabled);
  return usable.find((option) => option.value === value) ?? usable[0];
}

export function RadioGroup<Value extends string>({ options, value, onChange, ...field }: OneOfProps<Value>) {
  const styles = useStyles();
  const stop = tabStop({ options, value });
  return (
    <Field {...field}>
      {(access) => (
        <View
          role="radiogroup"
          {...access}
          {...webOnly({ 'aria-required': field.required })}
          {...arrowKeys({ select: true })}
          style={styles.group}
        >
          {options.map((option) => (
            <ToggleRow
              key={option.value}
              kind="radio"
              grouped
              label={option.label}
              detail={option.detail}
              disabled={field.disabled || option.disabled}
              {...webOnly({ tabIndex: option === stop ? 0 : -1 })}
              on={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      )}
    </Field>
  );
}

export type CheckboxGroupProps<Value extends string> = FieldProps & {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
};

export function CheckboxGroup<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: CheckboxGroupProps<Value>) {
  const styles = useStyles();
  const toggle = (item: Value) =>
    onChange(value.includes(item) ? value.filter((other) => other !== item) : [...value, item]);
  return (
    <Field {...field}>
      {(access) => (
        <View role="group" {...access} style={styles.group}>
          {options.map((option) => (
            <ToggleRow
              key={option.value}
              kind="checkbox"
              grouped
              label={option.label}
              detail={option.detail}
              disabled={field.disabled || option.disabled}
              on={value.includes(option.value)}
              onPress={() => toggle(option.value)}
            />
          ))}
        </View>
      )}
    </Field>
  );
}
