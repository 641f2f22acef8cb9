import { pressedShade } from '@visitor-sign/core/branding';
import type { ReactNode, Ref } from 'react';
import {
  type HostInstance,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spaceKey } from '@/platform/access';
import { makeStyles, useTheme } from './theme-provider';

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress: () => void;
  /** A background of its own, which hover and press then shade. */
  fill?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<HostInstance>;
};

const useStyles = makeStyles(({ colors, target }) => ({
  base: { minHeight: target, outlineColor: colors.ink },
  disabled: { opacity: 0.45 },
}));

/** The base of all that can be pressed: a role, a full-size target, a focus ring and instant feedback. */
export function Touchable({ role = 'button', onPress, fill, style, disabled, ...rest }: TouchableProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const background = ({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => {
    if (disabled || !(pressed || hovered)) return fill;
    if (fill) return pressedShade(fill, pressed ? 0.18 : 0.08);
    return pressed ? colors.hairline : colors.sunken;
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      {...(role !== 'button' && role !== 'row' && !disabled && spaceKey(onPress))}
      {...rest}
      style={(state) => {
        const backgroundColor = background(state);
        return [
          styles.base,
          disabled && styles.disabled,
          style,
          backgroundColor ? { backgroundColor } : null,
        ];
      }}
    />
  );
}
