import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useStrings } from '@/i18n';
import { makeStyles, Row, Stack, Text, Touchable, useTheme } from '@/ui';
import { type Datum, formatCount } from './figures';
import { strings } from './strings';

/** A row for each figure: a bar for the period, and a thin brass one for the period before. */
export function BarList({ data, onOpen }: { data: Datum[]; onOpen(datum: Datum): void }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { colors } = useTheme();
  const most = Math.max(1, ...data.map(({ visits, previous }) => Math.max(visits, previous)));
  const share = (count: number) => `${(100 * count) / most}%`;
  return (
    <Stack>
      {data.map((datum) => (
        <Touchable
          key={JSON.stringify(datum.filter)}
          role="link"
          style={styles.row}
          onPress={() => onOpen(datum)}
        >
          <Row gap="sm">
            <Text lines={1} style={styles.label}>
              {datum.label}
            </Text>
            <Stack grow>
              <Text variant="hint" lines={1}>
                {datum.detail}
              </Text>
            </Stack>
            <Text variant="strong" tabular>
              {formatCount(datum.visits)}
            </Text>
            <Text variant="hint" tabular align="end" style={styles.before}>
              {t('was', { before: formatCount(datum.previous) })}
            </Text>
          </Row>
          <View aria-hidden>
            <Svg width="100%" height={10}>
              <Rect width={share(datum.visits)} height={6} fill={colors.brand} />
              <Rect y={8} width={share(datum.previous)} height={2} fill={colors.brass} />
            </Svg>
          </View>
        </Touchable>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { justifyContent: 'center', gap: space.xs, padding: space.sm, marginHorizontal: -space.sm },
  label: { flexShrink: 1 },
  before: { minWidth: 56 },
}));
