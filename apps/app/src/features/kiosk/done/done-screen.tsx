import type { HostReply } from '@visitor-sign/core/host-replies';
import { statusOf } from '@visitor-sign/core/presence';
import { useState } from 'react';
import { useDevice, useVisits } from '@/features/device';
import { HostReplyNote } from '@/features/host-reply';
import { useQueue } from '@/features/queue';
import { DoorPlate } from '@/features/welcome';
import { useStrings } from '@/i18n';
import { webOnly } from '@/platform/access';
import { Box } from '@/platform/elements';
import { keepFocusInside } from '@/platform/focus-keeper';
import { useCountdown } from '@/platform/use-countdown';
import {
  Button,
  DoubleTapShield,
  Heading,
  Medallion,
  makeStyles,
  Ornament,
  Row,
  Screen,
  Stack,
  Text,
} from '@/ui';
import type { Ending, SceneProps } from '../scenes';
import { SignOutCode } from './sign-out-code';
import { strings } from './strings';
import { type Wording, wordingOf } from './wording';

const RETURN_SECONDS = 10;

const useStyles = makeStyles(({ space, type }) => ({
  detail: { paddingTop: space.sm },
  action: { flexGrow: 1, flexBasis: 240 },
  count: { minHeight: type.hint.lineHeight },
  digits: { writingDirection: 'ltr' },
}));

function Countdown({ onEnd }: { onEnd: () => void }) {
  const t = useStrings(strings);
  return (
    <Text variant="hint" align="center" tabular>
      {t('returning', { seconds: useCountdown(RETURN_SECONDS, onEnd) })}
    </Text>
  );
}

function Message({
  icon,
  title,
  detail,
  unheard,
  others,
  codesOf,
  phone,
  reply,
  onKeep,
}: Wording & { phone: string | null; reply?: HostReply; onKeep: () => void }) {
  const t = useStrings(strings);
  const styles = useStyles();
  return (
    <>
      <Stack gap="lg" padX="sm" align="center">
        <Medallion name={icon} tone="brass" />
        <Heading key={title} align="center" focusOnMount>
          {title}
        </Heading>
        <Ornament />
        <HostReplyNote reply={reply} />
        {detail && !reply ? (
          <Text align="center" style={styles.detail}>
            {detail}
          </Text>
        ) : null}
        {unheard && (
          <Row role="status" gap="sm" justify="center" wrap>
            <Text align="center">{t(phone ? 'call' : 'findStaff')}</Text>
            {phone ? (
              <Text variant="strong" tabular style={styles.digits} {...webOnly({ dir: 'ltr' })}>
                {phone}
              </Text>
            ) : null}
          </Row>
        )}
      </Stack>
      {codesOf && <SignOutCode people={codesOf} heading={others} onChoose={onKeep} />}
    </>
  );
}

export function DoneScreen({ config, ending, onHome }: SceneProps & { ending: Ending }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const visits = useVisits();
  const offline = useDevice((device) => device.offline);
  const unsent = useQueue(({ entries }) => entries.length > 0);
  const status = ending.kind === 'visit' ? statusOf(visits, ending.visitId) : undefined;
  const wording = wordingOf(t, ending, status, offline && (unsent || status === 'held'));
  const visitId = ending.kind === 'visit' ? ending.visitId : null;
  const reply = useDevice(({ replies }) => replies.find((one) => one.visitId === visitId)?.reply);
  const [kept, setKept] = useState(false);
  const stays = kept || wording.waits;

  const footer = (
    <Stack gap="md" padX="sm" padY="lg">
      <Box style={styles.count}>{!stays && <Countdown key={reply?.at} onEnd={onHome} />}</Box>
      <Row gap="lg" wrap align="stretch" ref={keepFocusInside}>
        {!stays && (
          <Button variant="secondary" label={t('keep')} style={styles.action} onPress={() => setKept(true)} />
        )}
        <Button
          variant={wording.waits ? 'secondary' : 'primary'}
          label={t('done')}
          style={styles.action}
          onPress={onHome}
        />
      </Row>
    </Stack>
  );
  return (
    <Stack
      grow
      style={webOnly({ userSelect: 'none' })}
      onStartShouldSetResponder={() => !stays}
      onResponderRelease={onHome}
    >
      <Screen tone="field" centered backdrop={<DoorPlate />} footer={footer}>
        <Message
          {...wording}
          reply={reply}
          phone={config.building.receptionPhone}
          onKeep={() => setKept(true)}
        />
      </Screen>
      <DoubleTapShield />
    </Stack>
  );
}
