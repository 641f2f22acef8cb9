import { useId, useRef, useState } from 'react';
import type { HostInstance } from 'react-native';
import { useStrings } from '@/i18n';
import { webOnly } from '@/platform/access';
import { Field, useInputStyles } from './field';
import { Icon } from './icon';
import { type Anchor, Popover } from './popover';
import { SelectList } from './select-list';
import { strings } from './strings';
import { Text } from './text';
import { makeStyles, useTheme } from './theme-provider';
import type { OneOfProps } from './toggles';
import { Touchable } from './touchable';

export type SelectProps<Value extends string> = OneOfProps<Value> & { placeholder?: string };

const useStyles = makeStyles(({ space }) => ({
  trigger: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  // What is fixed must still be read.
  legible: { opacity: 1 },
}));

/** One of many options. A long list can be searched. */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectProps<Value>) {
  const t = useStrings(strings);
  const box = useInputStyles();
  const styles = useStyles();
  const { density, compact } = useTheme();
  const trigger = useRef<HostInstance>(null);
  const [opened, setOpened] = useState<{ anchor?: Anchor }>();
  const listId = useId();
  const chosen = options.find((option) => option.value === value);
  const open = () => {
    const atDesk = density === 'console' && !compact;
    setOpened({ anchor: atDesk ? trigger.current?.getBoundingClientRect?.() : undefined });
  };
  const close = () => setOpened(undefined);
  const choose = (next: Value) => {
    close();
    onChange(next);
  };
  return (
    <>
      <Field {...field}>
        {(access) => (
          <Touchable
            ref={trigger}
            role="combobox"
            aria-expanded={opened !== undefined}
            accessibilityValue={chosen && { text: chosen.label }}
            {...access}
            {...webOnly({
              'aria-controls': opened && listId,
              'aria-haspopup': 'dialog',
              'aria-required': field.required,
            })}
            disabled={field.disabled}
            onPress={open}
            style={[
              box.box,
              styles.trigger,
              Boolean(field.error) && box.invalid,
              field.disabled && [box.disabled, styles.legible],
            ]}
          >
            <Text lines={1} tone={chosen ? 'ink' : 'muted'}>
              {chosen?.label ?? placeholder ?? t('choose')}
            </Text>
            <Icon name="chevron-down" tone="muted" />
          </Touchable>
        )}
      </Field>
      {opened && (
        <Popover label={field.label} anchor={opened.anchor} onClose={close}>
          <SelectList id={listId} label={field.label} options={options} value={value} onChange={choose} />
        </Popover>
      )}
    </>
  );
}
