import { LANGUAGES } from '@visitor-sign/core/common';
import { messageIn, type Ongoing } from '@visitor-sign/core/emergency';
import { useWindowDimensions } from 'react-native';
import { mediaUri, useDevice } from '@/features/device';
import { UnsentNotice, type Warden } from '@/features/roll-call';
import { AlarmField, ExitDiagram, safetyStrings } from '@/features/safety';
import { translator, useStrings } from '@/i18n';
import { webOnly } from '@/platform/access';
import { Button, Heading, Icon, makeStyles, Row, Screen, Stack, Text } from '@/ui';
import { strings } from './strings';

type BannerProps = { warden: Warden; ongoing: Ongoing; onStaff: () => void };

function Content({ warden: { list, offline }, ongoing, onStaff }: BannerProps) {
  const t = useStrings(safetyStrings);
  const staff = useStrings(strings);
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { message, drill, evacuate } = ongoing;
  const { name, assemblyPoint, exitDiagramUrl } = list.building;
  const diagram = useDevice(({ media }) => evacuate && exitDiagramUrl && mediaUri(exitDiagramUrl, media));
  const beside = Boolean(diagram) && width > height;
  const align = beside ? 'start' : 'center';
  const translations = LANGUAGES.filter((language) => messageIn(language, message) !== message);

  const footer = (
    <Row justify="between" gap="lg">
      <Text variant="caps" tone="ink">
        {name}
      </Text>
      <Button variant="secondary" small icon="lock" label={staff('rollCall')} onPress={onStaff} />
    </Row>
  );
  return (
    <Screen tone="field" width="wide" footer={footer}>
      <UnsentNotice ongoing={ongoing} offline={offline} />
      <Stack grow gap="xxl" justify="center" style={beside && styles.beside}>
        <Stack role="alert" gap="lg" align={align} justify="center" grow={beside}>
          <Icon name="alarm" size={56} />
          <Heading variant="greeting" align={align} focusOnMount>
            {t(drill ? 'drill' : 'emergency')}
          </Heading>
          <Text variant="section" align={align}>
            {message}
          </Text>
          {evacuate && assemblyPoint && (
            <Text variant="strong" align={align}>
              {t('goTo', { place: assemblyPoint })}
            </Text>
          )}
          <Stack gap="xs" align={align}>
            {translations.map((language) => (
              <Text key={language} variant="hint" tone="ink" align={align} {...webOnly({ lang: language })}>
                {drill && `${translator(safetyStrings, language)('drill')} · `}
                {messageIn(language, message)}
              </Text>
            ))}
          </Stack>
        </Stack>
        {diagram && <ExitDiagram uri={diagram} style={styles.diagram} />}
      </Stack>
    </Screen>
  );
}

/** All that the tablet shows in an emergency without a staff PIN. */
export function Banner(props: BannerProps) {
  return (
    <AlarmField drill={props.ongoing.drill}>
      <Content {...props} />
    </AlarmField>
  );
}

const useStyles = makeStyles(() => ({
  beside: { flexDirection: 'row' },
  diagram: { flex: 1.2, minHeight: 260 },
}));
