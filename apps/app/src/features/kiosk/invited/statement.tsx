import { useStrings } from '@/i18n';
import {
  type Action,
  Button,
  Heading,
  Icon,
  type IconName,
  makeStyles,
  Ornament,
  Row,
  Screen,
  Stack,
  Text,
} from '@/ui';
import { strings } from '../strings';

type StatementProps = {
  icon: IconName;
  title: string;
  detail?: string;
  main: Action;
  other?: Action;
  onBack: () => void;
};

const useStyles = makeStyles(({ colors, space }) => ({
  medallion: { padding: space.lg, borderRadius: space.huge, borderWidth: 1, borderColor: colors.brass },
  action: { flexGrow: 1, flexBasis: 240 },
}));

/** Says one thing about an invitation, and offers the way on. */
export function Statement({ icon, title, detail, main, other, onBack }: StatementProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const header = (
    <Row>
      <Button variant="quiet" small icon="back" label={t('back')} onPress={onBack} />
    </Row>
  );
  const footer = (
    <Row gap="lg" wrap align="stretch">
      {other && <Button variant="secondary" style={styles.action} {...other} />}
      <Button style={styles.action} {...main} />
    </Row>
  );
  return (
    <Screen centered header={header} footer={footer}>
      <Stack gap="lg" align="center">
        <Stack style={styles.medallion}>
          <Icon name={icon} tone="brand" />
        </Stack>
        <Heading align="center" focusOnMount>
          {title}
        </Heading>
        <Ornament />
        {detail ? (
          <Text tone="muted" align="center">
            {detail}
          </Text>
        ) : null}
      </Stack>
    </Screen>
  );
}
