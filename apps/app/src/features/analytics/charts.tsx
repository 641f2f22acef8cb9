import { type Analytics, columnsOf } from '@visitor-sign/core/analytics';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatCalendarDay } from '@/features/calendar';
import { formatDay, formatDuration } from '@/features/console';
import { describePeriod, type LogParams, logWords, openLog } from '@/features/log';
import { useStrings } from '@/i18n';
import { makeStyles, Text } from '@/ui';
import { BarList } from './bar-list';
import { AXIS_WIDTH } from './column-chart';
import type { Datum } from './figures';
import { Headline } from './headline';
import { ChartPanel, Legend, Panel } from './panels';
import { strings } from './strings';

const NARROWEST_COLUMN = 8;
const TICKS = { day: 'D MMM', week: 'D MMM', month: 'MMM YY', year: 'YYYY' };

export function Charts({ report, buildingId }: { report: Analytics; buildingId: string | undefined }) {
  const t = useStrings(strings);
  const words = useStrings(logWords);
  const styles = useStyles();
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<number>();
  const width = measured ?? window.width;
  const open = (filter: LogParams) => openLog({ from: report.from, to: report.to, buildingId, ...filter });
  const onOpen = ({ filter }: Datum) => open(filter);

  const { step, columns } = columnsOf(report.days, (width - AXIS_WIDTH) / NARROWEST_COLUMN);
  const days = columns.map(({ from, to, ...counts }) => ({
    ...counts,
    label: from === to ? formatDay(from) : describePeriod({ from, to }),
    tick: formatCalendarDay(from, TICKS[step]),
    filter: { from, to },
  }));
  const hours = report.hours.map(({ hour, ...counts }) => {
    const digits = `${hour}`.padStart(2, '0');
    return {
      ...counts,
      label: words('hourRange', { hour: digits }),
      tick: `${digits}:00`,
      filter: { hour: `${hour}` },
    };
  });
  const types = report.types.map(({ name, kind, visitorTypeId, averageStay, ...counts }) => ({
    ...counts,
    label: name ?? (kind === 'employee' ? words('employee') : t('noType')),
    detail: averageStay === null ? undefined : t('staying', { stay: formatDuration(averageStay) }),
    filter: visitorTypeId ? { visitorTypeId } : { kind },
  }));
  const hosts = report.hosts.map(({ name, hostUserId, ...counts }) => ({
    ...counts,
    label: name,
    filter: { hostUserId },
  }));
  const channels = report.channels.map(({ channel, ...counts }) => ({
    ...counts,
    label: words(channel),
    filter: { channel },
  }));

  return (
    <View
      style={styles.page}
      onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width || undefined)}
    >
      <Headline report={report} onOpen={open} />
      <Legend />
      <ChartPanel title={t(step)} data={days} width={width} onOpen={onOpen} />
      <View style={styles.pair}>
        <View style={styles.half}>
          <Panel title={t('types')}>
            <BarList data={types} onOpen={onOpen} />
          </Panel>
          <Panel title={t('channels')}>
            <BarList data={channels} onOpen={onOpen} />
          </Panel>
        </View>
        <View style={styles.half}>
          <Panel title={t('hosts')}>
            {hosts.length > 0 ? (
              <BarList data={hosts} onOpen={onOpen} />
            ) : (
              <Text tone="muted">{t('noHosts')}</Text>
            )}
          </Panel>
        </View>
      </View>
      <ChartPanel title={t('hours')} data={hours} width={width} onOpen={onOpen} />
      <Text variant="hint">{t('stayNote')}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  page: { gap: space.lg },
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xxxl, rowGap: space.lg },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 300, gap: space.lg },
}));
