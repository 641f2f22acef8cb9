import { useStrings } from '@/i18n';
import {
  type Action,
  Button,
  Heading,
  type IconName,
  Medallion,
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

const useStyles = makeStyles(() => ({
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
        <Medallion name={icon} tone="brand" />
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
