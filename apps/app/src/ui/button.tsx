import { textOn } from '@visitor-sign/core/branding';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icon-paths';
import type { Colors } from './palette';
import { Text } from './text';
import type { Tone } from './theme';
import { makeStyles, useTheme } from './theme-provider';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'quiet' | 'danger';

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows that work is under way and ignores presses, but keeps the focus. */
  busy?: boolean;
  disabled?: boolean;
  /** Less padding and smaller type. The target keeps its height. */
  small?: boolean;
  /** Fills the width of its column. */
  wide?: boolean;
  /** A fuller name for screen readers, starting with the label: "Sign out Ana Costa". */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export type Action = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'busy'>;

const useStyles = makeStyles(({ space, radius, density, target }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minWidth: target,
    maxWidth: '100%',
    paddingHorizontal: density === 'visitor' ? space.xl : space.lg,
    paddingVertical: space.xs,
    borderRadius: radius,
    borderWidth: 1,
  },
  small: { paddingHorizontal: density === 'visitor' ? space.lg : space.md },
  opaque: { opacity: 1 },
  wide: { alignSelf: 'stretch' },
  square: { width: target, alignItems: 'center', justifyContent: 'center', borderRadius: radius },
}));

function look(variant: ButtonVariant, colors: Colors): { fill?: string; text: string; border: string } {
  if (variant === 'primary') return { fill: colors.brand, text: colors.onBrand, border: 'transparent' };
  if (variant === 'danger')
    return { fill: colors.danger, text: textOn(colors.danger), border: 'transparent' };
  if (variant === 'secondary') return { text: colors.ink, border: colors.outline };
  return { text: colors.brand, border: 'transparent' };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  small,
  wide,
  spokenLabel,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const usual = look(variant, colors);
  // A faded fill would still look like the thing to press, and its label could not be read.
  const dormant = rest.disabled && usual.fill !== undefined;
  const { fill, text, border } = dormant
    ? { fill: colors.sunken, text: colors.inkMuted, border: colors.hairline }
    : usual;
  return (
    <Touchable
      {...rest}
      aria-label={spokenLabel}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      fill={fill}
      style={[
        styles.button,
        small && styles.small,
        wide && styles.wide,
        { borderColor: border },
        dormant && styles.opaque,
        style,
      ]}
    >
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator color={text} />
        </View>
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <Text variant={small ? 'label' : 'strong'} align="center" style={{ color: text }}>
        {label}
      </Text>
    </Touchable>
  );
}

export type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
  testID?: string;
};

export function IconButton({ icon, label, tone, ...rest }: IconButtonProps) {
  return (
    <Touchable {...rest} aria-label={label} style={useStyles().square}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}
