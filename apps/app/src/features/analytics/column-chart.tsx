import { axisTicks } from '@visitor-sign/core/analytics';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { useStrings } from '@/i18n';
import { makeStyles, Stack, Text, Touchable, useTheme } from '@/ui';
import { type Datum, formatCount, readingOf } from './figures';
import { strings } from './strings';

const HEIGHT = 190;
/** Room for the scale, beside the columns. */
export const AXIS_WIDTH = 52;
const TICK_WIDTH = 60;
const WIDEST_COLUMN = 44;

type Props = { data: Datum[]; width: number; onOpen(datum: Datum): void };

/**
 * Columns for the period, and thin brass ones for the one before. The drawing is for the pointer; the
 * same figures as a list, one press away, are for keyboards, screen readers and thumbs.
 */
export function ColumnChart({ data, width, onOpen }: Props) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { colors } = useTheme();
  const [pointed, setPointed] = useState<number>();
  const ticks = axisTicks(Math.max(...data.map(({ visits, previous }) => Math.max(visits, previous))));
  const plot = Math.max(0, width - AXIS_WIDTH);
  const slot = plot / data.length;
  const column = Math.min(WIDEST_COLUMN, slot * 0.76);
  const y = (value: number) => 1 + (HEIGHT - 2) * (1 - value / (ticks[ticks.length - 1] ?? 1));
  const [wide, thin] = [column * 0.72, Math.max(1, column * 0.18)];
  const left = (n: number) => (n + 0.5) * slot - column / 2;
  const every = Math.ceil(TICK_WIDTH / slot);
  const reading = pointed === undefined ? undefined : data[pointed];

  return (
    <Stack gap="sm">
      <View aria-hidden style={styles.frame}>
        {ticks.map((tick) => (
          <Text
            key={tick}
            variant="hint"
            tabular
            align="end"
            lines={1}
            style={[styles.scale, { top: y(tick) - 9 }]}
          >
            {tick >= 10_000 ? `${tick / 1000}k` : formatCount(tick)}
          </Text>
        ))}
        <View style={styles.plot}>
          {data.map((datum, n) => (
            <Touchable
              key={datum.label}
              testID={`column ${datum.label}`}
              tabIndex={-1}
              style={styles.slot}
              onHoverIn={() => setPointed(n)}
              onHoverOut={() => setPointed(undefined)}
              onPressIn={() => setPointed(n)}
              onPress={() => onOpen(datum)}
            />
          ))}
          <View style={styles.drawing}>
            <Svg width={plot} height={HEIGHT}>
              {ticks.map((tick) => (
                <Line
                  key={tick}
                  x1={0}
                  x2={plot}
                  y1={y(tick)}
                  y2={y(tick)}
                  stroke={tick === 0 ? colors.outline : colors.hairline}
                />
              ))}
              {data.map(({ label, visits, previous }, n) => (
                <G key={label}>
                  <Rect
                    x={left(n)}
                    y={y(visits)}
                    width={wide}
                    height={y(0) - y(visits)}
                    fill={colors.brand}
                  />
                  <Rect
                    x={left(n) + column - thin}
                    y={y(previous)}
                    width={thin}
                    height={y(0) - y(previous)}
                    fill={colors.brass}
                  />
                </G>
              ))}
            </Svg>
          </View>
        </View>
        {data.map(
          ({ label, tick }, n) =>
            n % every === 0 &&
            (n + 0.5) * slot + TICK_WIDTH / 3 <= plot && (
              <Text
                key={label}
                variant="hint"
                align="center"
                lines={1}
                style={[styles.tick, { start: AXIS_WIDTH + (n + 0.5) * slot - TICK_WIDTH / 2 }]}
              >
                {tick}
              </Text>
            ),
        )}
      </View>
      <Text variant="hint" tone={reading ? 'ink' : 'muted'} tabular lines={1}>
        {reading ? readingOf(reading) : t('pressHint')}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ space }) => ({
  frame: { height: HEIGHT + space.xl, marginTop: space.sm },
  scale: { position: 'absolute', start: 0, width: AXIS_WIDTH - space.sm },
  plot: { flexDirection: 'row', height: HEIGHT, marginStart: AXIS_WIDTH },
  slot: { flex: 1 },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  tick: { position: 'absolute', top: HEIGHT + space.xs, width: TICK_WIDTH },
}));
