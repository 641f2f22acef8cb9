import type { Building } from '@visitor-sign/core/buildings';
import type { Visit } from '@visitor-sign/core/visits';
import { formatRecent, line } from '@/features/console';
import { useStrings } from '@/i18n';
import { Button, makeStyles, Row, Stack, Text, Touchable } from '@/ui';
import { Decision } from '../alerts/decision';
import { cameIn, hostOf, nameOf } from '../describe';
import { Portrait } from '../portrait';
import { strings as shared } from '../strings';
import { ReviewedButton, StillHereButton } from '../visit-buttons';
import { strings } from './strings';

interface ReviewRowProps {
  visit: Visit;
  building: Building | undefined;
  now: number;
  selected: boolean;
  onOpen(): void;
  onCorrect(): void;
}

export function ReviewRow({ visit, building, now, selected, onOpen, onCorrect }: ReviewRowProps) {
  const t = useStrings(strings);
  const words = useStrings(shared);
  const styles = useStyles();
  const inAt = formatRecent(visit.inAt, now, building);
  const times = visit.outAt
    ? t('span', { inAt, outAt: formatRecent(visit.outAt, now, building) })
    : t('since', { inAt });
  return (
    <Row role="listitem" wrap style={[styles.row, selected && styles.selected]}>
      <Touchable onPress={onOpen} style={styles.who}>
        <Portrait visit={visit} />
        <Stack grow>
          <Text variant="strong">{nameOf(visit)}</Text>
          <Text variant="label" tone="caution">
            {line(...visit.flags.map((flag) => words(`${flag}Title`)))}
          </Text>
          <Text variant="hint" tabular>
            {line(building?.name, visit.entryPointName, times, hostOf(visit))}
          </Text>
        </Stack>
      </Touchable>
      <Row gap="sm" padX="md" padY="sm" wrap style={styles.actions}>
        <StillHereButton visit={visit} variant="quiet" />
        {cameIn(visit) && <Button variant="quiet" small label={words('correctTimes')} onPress={onCorrect} />}
        {visit.status === 'held' ? <Decision visit={visit} /> : <ReviewedButton visit={visit} />}
      </Row>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: { justifyContent: 'flex-end', borderBottomWidth: 1, borderColor: colors.hairline },
  selected: { backgroundColor: colors.sunken },
  who: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 320,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    outlineOffset: -2,
  },
  actions: { flexShrink: 1 },
}));
