import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { makeStyles, useTheme } from './theme-provider';
import { Touchable, type TouchableProps } from './touchable';

export type ChoiceRowProps = Omit<TouchableProps, 'children'> & {
  label: string;
  detail?: string;
  selected?: boolean;
  leading?: ReactNode;
  /** Replaces the chevron, or the tick of a selected row. `null` leaves the place empty. */
  trailing?: ReactNode;
  /** Sets the label in the serif face, for the main choices of a screen. */
  prominent?: boolean;
};

const useStyles = makeStyles(({ colors, space, density }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: density === 'visitor' ? space.lg : space.md,
    paddingHorizontal: space.md,
    paddingVertical: density === 'visitor' ? space.md : space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}));

/** One of a list of choices between hairlines. It draws the rule below itself. */
export function ChoiceRow({
  label,
  detail,
  selected,
  leading,
  trailing,
  prominent,
  style,
  ...rest
}: ChoiceRowProps) {
  const { colors } = useTheme();
  const pointer = <Icon name={selected ? 'check' : 'chevron-forward'} tone={selected ? 'brand' : 'muted'} />;
  const state =
    rest.role === 'option'
      ? { 'aria-selected': selected }
      : { 'aria-current': selected || undefined, accessibilityState: { selected } };
  return (
    <Touchable
      {...state}
      fill={selected ? colors.sunken : undefined}
      {...rest}
      style={[useStyles().row, style]}
    >
      {leading}
      <Stack grow>
        <Text variant={prominent ? 'section' : selected ? 'strong' : 'body'}>{label}</Text>
        {detail ? <Text variant="hint">{detail}</Text> : null}
      </Stack>
      {trailing === undefined ? pointer : trailing}
    </Touchable>
  );
}
