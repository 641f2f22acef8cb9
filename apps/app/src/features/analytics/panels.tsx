import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/i18n';
import { Button, Heading, makeStyles, Row, Stack, Text } from '@/ui';
import { BarList } from './bar-list';
import { ColumnChart } from './column-chart';
import type { Datum } from './figures';
import { strings } from './strings';

export function Panel({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Row justify="between" gap="md" style={styles.head}>
        <Heading level={2}>{title}</Heading>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

interface ChartPanelProps {
  title: string;
  data: Datum[];
  width: number;
  onOpen(datum: Datum): void;
}

export function ChartPanel({ title, data, width, onOpen }: ChartPanelProps) {
  const t = useStrings(strings);
  const [asList, setAsList] = useState(false);
  const action = t(asList ? 'showChart' : 'showTable');
  const toggle = (
    <Button
      variant="quiet"
      small
      label={action}
      spokenLabel={t('spokenToggle', { action, title })}
      onPress={() => setAsList(!asList)}
    />
  );
  return (
    <Panel title={title} action={toggle}>
      {asList ? (
        <BarList data={data} onOpen={onOpen} />
      ) : (
        <ColumnChart data={data} width={width} onOpen={onOpen} />
      )}
    </Panel>
  );
}

export function Legend() {
  const t = useStrings(strings);
  const styles = useStyles();
  return (
    <Row gap="lg">
      <Row gap="sm">
        <View style={styles.now} />
        <Text variant="hint">{t('thisPeriod')}</Text>
      </Row>
      <Row gap="sm">
        <View style={styles.before} />
        <Text variant="hint">{t('previousPeriod')}</Text>
      </Row>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, target }) => ({
  head: { minHeight: target },
  now: { width: 10, height: 10, backgroundColor: colors.brand },
  before: { width: 3, height: 10, backgroundColor: colors.brass },
}));
