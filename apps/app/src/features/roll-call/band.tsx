import type { HeadCount } from '@visitor-sign/core/emergency';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AlarmField } from '@/features/safety';
import { Heading, makeStyles, Row, Stack, Text, useTheme } from '@/ui';
import { timeOf, titleOf } from './describe';
import { t } from './strings';
import type { RollCallProps } from './warden';

type BandProps = RollCallProps & { counts: HeadCount; narrow: boolean; children: ReactNode };

function Content({
  warden: { list },
  ongoing,
  counts: { safe, missing, needsHelp },
  narrow,
  children,
}: BandProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const time = timeOf(ongoing.startedAt, list.building);
  const name = ongoing.startedByName;
  const started = name ? t('startedBy', { time, name }) : t('started', { time });
  const total = safe + missing;
  return (
    <Stack
      gap="sm"
      padX={narrow ? 'lg' : 'xl'}
      padY={narrow ? 'md' : 'lg'}
      style={{ backgroundColor: colors.ground }}
    >
      <Row gap="md">
        <Stack grow gap="xs">
          <Heading variant={narrow ? 'section' : 'title'} focusOnMount>
            {titleOf(ongoing, list.building.name)}
          </Heading>
          <Text variant="hint" tone="ink" lines={2}>
            {narrow ? started : `${started} · ${ongoing.message}`}
          </Text>
        </Stack>
        {children}
      </Row>
      <Row gap="md">
        <View style={styles.track}>
          <View style={[styles.filled, { width: `${total > 0 ? (100 * safe) / total : 0}%` }]} />
        </View>
        {narrow && needsHelp > 0 && (
          <Text variant="strong" tabular live>
            {t('needHelp', { count: needsHelp })}
          </Text>
        )}
        <Text variant="strong" tabular live>
          {t('accounted', { safe, total })}
        </Text>
      </Row>
    </Stack>
  );
}

/** The head of the roll call: what is happening, and how far the count has got. */
export function Band(props: BandProps) {
  return (
    <AlarmField drill={props.ongoing.drill}>
      <Content {...props} />
    </AlarmField>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  track: { flex: 1, height: space.xs, backgroundColor: colors.hairline },
  filled: { height: space.xs, backgroundColor: colors.ink },
}));
