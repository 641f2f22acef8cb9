import { type Admitted, matchLabel } from '@visitor-sign/core/flow';
import { writeCode } from '@visitor-sign/core/visits';
import { useState } from 'react';
import { useIsolate } from '@/features/sign-in';
import { useStrings } from '@/i18n';
import { Box } from '@/platform/elements';
import { Button, Icon, makeStyles, QrCode, Row, Stack, Text } from '@/ui';
import { useShown } from '../timers';
import { strings } from './strings';

const SIDE = 132;

const useStyles = makeStyles(({ colors, column }) => ({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: column * 0.75,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  wide: { maxWidth: column },
  code: { width: SIDE, height: SIDE },
}));

interface Props {
  people: Admitted[];
  /** For when the screen's own heading is about someone else. */
  heading: string | undefined;
  onChoose: () => void;
}

/** A group's codes show one at a time. From a photo of several, the camera could sign out someone who is still inside. */
export function SignOutCode({ people, heading, onChoose }: Props) {
  const t = useStrings(strings);
  const styles = useStyles();
  const isolate = useIsolate();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = people.find(({ visitId }) => visitId === chosenId) ?? people[0];
  const value = useShown() && chosen && writeCode({ kind: 'visit', value: chosen.visitId });
  const several = people.length > 1;
  const title =
    (several || heading) && chosen ? t('codeOf', { name: isolate(matchLabel(chosen, people)) }) : t('code');
  return (
    <Stack gap="lg" padX="sm" padY="lg" style={[styles.frame, several && styles.wide]}>
      {heading ? (
        <Row gap="sm" justify="center">
          <Icon name="check" />
          <Text variant="strong">{heading}</Text>
        </Row>
      ) : null}
      <Row gap="xl">
        <Box style={styles.code}>{value ? <QrCode value={value} size={SIDE} label={title} /> : null}</Box>
        <Stack grow gap="sm">
          <Text variant="caps" tone="brass" live={several}>
            {title}
          </Text>
          <Text variant="hint">{t(several ? 'codesHint' : 'codeHint')}</Text>
        </Stack>
      </Row>
      {several && (
        <Row gap="sm" wrap justify="center">
          {people.map((person) => (
            <Button
              key={person.visitId}
              small
              variant={person === chosen ? 'primary' : 'secondary'}
              label={matchLabel(person, people)}
              onPress={() => {
                setChosenId(person.visitId);
                onChoose();
              }}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}
