import type { Visit } from '@visitor-sign/core/visits';
import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatRecent, line, useNow, useStripStyles } from '@/features/console';
import { HeldPassReminder } from '@/features/vaccination';
import { useStrings } from '@/i18n';
import { announce } from '@/platform/access';
import { usePageAlert } from '@/platform/page-title';
import { Button, Icon, IconButton, makeStyles, Row, Stack, Text, Touchable, useTheme } from '@/ui';
import { wash } from '@/ui/palette';
import { useBuildings } from '../buildings';
import { hostOf, nameOf } from '../describe';
import { Portrait } from '../portrait';
import { Decision } from './decision';
import { Findings } from './findings';
import { strings } from './strings';
import { useChime } from './use-chime';

/** On a lower screen the banner says less, to leave room for the page. */
const FULL_FROM_HEIGHT = 600;

interface HeldBannerProps {
  /** Not empty. */
  held: Visit[];
  /** Starts as one line, as it does on a phone. */
  brief: boolean;
}

/** Shows one held visitor at a time, from whoever has waited longest. */
export function HeldBanner({ held, brief }: HeldBannerProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const strip = useStripStyles();
  const { compact } = useTheme();
  const low = useWindowDimensions().height < FULL_FROM_HEIGHT;
  const onList = usePathname() === '/admin';
  const now = useNow();
  const buildings = useBuildings();
  const chime = useChime(held.map(({ id }) => id));
  const [unfolded, setUnfolded] = useState(false);
  const [shownId, setShownId] = useState<string>();
  const index = Math.max(
    0,
    held.findIndex(({ id }) => id === shownId),
  );
  const visit = held[index];
  const title = visit
    ? t(visit.flags.includes('heldLate') ? 'inside' : 'waiting', { name: nameOf(visit) })
    : '';
  usePageAlert(t('tab', { count: held.length }));
  useEffect(() => announce(title), [title]);
  if (!visit) return null;

  const building = buildings.find(({ id }) => id === visit.buildingId);
  const where = line(
    buildings.length > 1 && building?.name,
    visit.entryPointName,
    t('since', { time: formatRecent(visit.inAt, now, building) }),
    hostOf(visit),
  );
  const folds = brief || compact || low;
  const silence = { icon: 'bell', label: t('silence'), onPress: chime.silence } as const;
  const showDetails = () => {
    setUnfolded(false);
    if (onList) router.setParams({ visit: visit.id });
    else router.navigate(`/admin?visit=${visit.id}`);
  };
  return (
    <View role="alert" aria-label={t('banner')} style={styles.banner}>
      {folds && (
        <Row>
          <Touchable aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)} style={strip.line}>
            <Icon name="warning" tone="danger" />
            <Stack grow>
              <Text variant="strong" tone="danger" lines={2}>
                {line(title, !unfolded && held.length > 1 && t('more', { count: held.length - 1 }))}
              </Text>
            </Stack>
            <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} tone="danger" />
          </Touchable>
          {chime.sounding && <IconButton {...silence} />}
        </Row>
      )}
      {(!folds || unfolded) && (
        <View style={[styles.body, folds && styles.underLine]}>
          <Row gap="lg" align="start" style={styles.who}>
            <Portrait visit={visit} size={folds ? 48 : 80} />
            <Stack grow gap="xs">
              {!folds && (
                <Text variant="section" tone="danger" lines={2}>
                  {title}
                </Text>
              )}
              <Findings visit={visit} lines={low ? 1 : 3} />
              <HeldPassReminder visit={visit} />
              {!low && <Text variant="hint">{where}</Text>}
            </Stack>
          </Row>
          <Row gap="sm" wrap style={styles.actions}>
            <Decision key={visit.id} visit={visit} />
            <Button variant="quiet" small label={t('details')} onPress={showDetails} />
            {chime.sounding && !folds && <Button variant="quiet" small {...silence} />}
            {held.length > 1 && (
              <Row>
                <Text variant="label" tabular>
                  {t('position', { position: index + 1, count: held.length })}
                </Text>
                <IconButton
                  icon="chevron-forward"
                  label={t('next')}
                  onPress={() => setShownId(held[(index + 1) % held.length]?.id)}
                />
              </Row>
            )}
          </Row>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, compact }) => ({
  banner: {
    borderTopWidth: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.danger,
    backgroundColor: wash(colors.danger, colors),
  },
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: compact ? space.lg : space.xxl,
    paddingVertical: compact ? space.md : space.lg,
  },
  underLine: { paddingTop: space.xs },
  who: { flexGrow: 1, flexShrink: 1, flexBasis: 420 },
  actions: { flexShrink: 1 },
}));
