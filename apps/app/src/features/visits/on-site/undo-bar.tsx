import type { Visit } from '@visitor-sign/core/visits';
import { useStrings } from '@/i18n';
import { Icon, IconButton, makeStyles, OnField, Row, Text } from '@/ui';
import { ChangeButton } from '../change-button';
import { nameOf } from '../describe';
import { strings as shared } from '../strings';
import { strings } from './strings';

/** Stays until it is dismissed or replaced: whoever is at the desk gets interrupted. */
export function UndoBar({ visit, onClose }: { visit: Visit; onClose(): void }) {
  const t = useStrings(strings);
  const words = useStrings(shared);
  const styles = useStyles();
  return (
    <Row role="status" gap="sm" style={styles.bar}>
      <OnField>
        <Icon name="check" tone="brass" />
        <Text lines={2} live style={styles.words}>
          {words('wasSignedOut', { name: nameOf(visit) })}
        </Text>
        <ChangeButton visit={visit} patch={{ status: 'signedIn' }} label={words('undo')} onDone={onClose} />
        <IconButton icon="close" label={t('dismiss')} tone="muted" onPress={onClose} />
      </OnField>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  bar: { padding: space.xs, paddingStart: space.lg, borderRadius: radius, backgroundColor: colors.field },
  words: { flexGrow: 1 },
}));
