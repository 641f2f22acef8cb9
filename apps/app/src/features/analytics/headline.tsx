import { type Analytics, changeOf } from '@visitor-sign/core/analytics';
import { View } from 'react-native';
import { formatDuration } from '@/features/console';
import type { LogParams } from '@/features/log';
import { useStrings } from '@/i18n';
import { makeStyles, Text, Touchable } from '@/ui';
import { formatCount } from './figures';
import { strings } from './strings';

const clock = (hour: number) => `${`${hour}`.padStart(2, '0')}:00`;

/** The period in four figures. */
export function Headline({ report, onOpen }: { report: Analytics; onOpen(filter: LogParams): void }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { visits, previous, days, hours } = report;

  function compared(
    label: string,
    now: number | null,
    before: number | null,
    format: (value: number) => string,
  ) {
    const percent = changeOf(now, before);
    const words = { percent: Math.abs(percent ?? 0), before: format(before ?? 0) };
    const change =
      percent === null ? t('nothingBefore') : t(percent > 0 ? 'up' : percent < 0 ? 'down' : 'level', words);
    return { label, value: now === null ? t('none') : format(now), change };
  }
  const busiest = (of: 'visits' | 'previous') =>
    hours.reduce((most, hour) => (hour[of] > most[of] ? hour : most)).hour;
  const figures: { label: string; value: string; change: string; filter?: LogParams }[] = [
    { ...compared(t('visits'), visits, previous, formatCount), filter: {} },
    compared(t('perDay'), visits / days.length, previous / days.length, formatCount),
    compared(t('averageStay'), report.averageStay, report.previousAverageStay, formatDuration),
    {
      label: t('busiestHour'),
      value: clock(busiest('visits')),
      change: previous > 0 ? t('hourBefore', { before: clock(busiest('previous')) }) : t('nothingBefore'),
      filter: { hour: `${busiest('visits')}` },
    },
  ];

  return (
    <View style={styles.band}>
      {figures.map(({ filter, ...words }) => {
        const content = (
          <>
            <Text variant="caps" tone="muted">
              {words.label}
            </Text>
            <Text variant="title">{words.value}</Text>
            <Text variant="hint">{words.change}</Text>
          </>
        );
        return filter ? (
          <Touchable
            key={words.label}
            role="link"
            aria-label={t('seeInLog', words)}
            style={styles.figure}
            onPress={() => onOpen(filter)}
          >
            {content}
          </Touchable>
        ) : (
          <View key={words.label} style={styles.figure}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, compact }) => ({
  band: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1, borderColor: colors.brass },
  figure: {
    flexGrow: 1,
    flexBasis: compact ? '50%' : '25%',
    gap: space.xs,
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}));
