import { ScrollView, View } from 'react-native';
import { arrowKeys, webOnly } from '@/platform/access';
import { Field } from './field';
import { Text } from './text';
import { makeStyles, useTheme } from './theme-provider';
import { type OneOfProps, tabStop } from './toggles';
import { Touchable } from './touchable';

const useStyles = makeStyles(({ colors, compact, space, radius }) => ({
  segments: { flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderStartWidth: 0,
    borderColor: colors.outline,
  },
  first: { borderStartWidth: 1, borderTopStartRadius: radius, borderBottomStartRadius: radius },
  last: { borderTopEndRadius: radius, borderBottomEndRadius: radius },
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.hairline },
  tab: {
    justifyContent: 'center',
    paddingHorizontal: compact ? space.sm : space.lg,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  currentTab: { borderColor: colors.brand },
}));

/** A few short options side by side. */
export function Segmented<Value extends string>({ options, value, onChange, ...field }: OneOfProps<Value>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const stop = tabStop({ options, value });
  return (
    <Field {...field}>
      {(access) => (
        <View role="radiogroup" {...access} {...arrowKeys({ select: true })} style={styles.segments}>
          {options.map((option, index) => {
            const on = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="radio"
                aria-checked={on}
                {...webOnly({ tabIndex: option === stop ? 0 : -1 })}
                disabled={field.disabled || option.disabled}
                onPress={() => onChange(option.value)}
                fill={on ? colors.brand : colors.surface}
                style={[
                  styles.segment,
                  index === 0 && styles.first,
                  index === options.length - 1 && styles.last,
                ]}
              >
                <Text variant="label" tone={on ? 'onBrand' : 'ink'} align="center">
                  {option.label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      )}
    </Field>
  );
}

export type TabsProps<Value extends string> = Pick<
  OneOfProps<Value>,
  'label' | 'options' | 'value' | 'onChange'
>;

export function Tabs<Value extends string>({ label, options, value, onChange }: TabsProps<Value>) {
  const styles = useStyles();
  const stop = tabStop({ options, value });
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <View role="tablist" aria-label={label} {...arrowKeys({ select: true })} style={styles.segments}>
        {options.map((option) => {
          const on = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={on}
              {...webOnly({ tabIndex: option === stop ? 0 : -1 })}
              disabled={option.disabled}
              onPress={() => onChange(option.value)}
              style={[styles.tab, on && styles.currentTab]}
            >
              <Text variant="strong" tone={on ? 'brand' : 'muted'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
