import { useRef, useState } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import { useStrings } from '@/i18n';
import { Camera, type CameraHandle, type CameraState } from '@/platform/camera';
import { keepFocusInside } from '@/platform/focus-keeper';
import { useCountdown } from '@/platform/use-countdown';
import { Button, EmptyState, makeStyles, Notice, Row, Stack, Text, useTheme } from '@/ui';
import { Buttons, StepFooter } from '../step-footer';
import { StepFrame } from '../step-frame';
import type { Flow } from '../use-flow';
import { strings } from './strings';

const COUNTDOWN_SECONDS = 3;

const useStyles = makeStyles(({ colors, space, target }) => ({
  ring: { padding: space.sm, borderWidth: 1, borderColor: colors.brass, borderRadius: 1000 },
  picture: { backgroundColor: colors.sunken },
  below: { minHeight: target },
}));

export function PhotoStep({ flow, required }: { flow: Flow; required: boolean }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { compact } = useTheme();
  const { height } = useWindowDimensions();
  const { photo } = flow.state.visitor;
  const camera = useRef<CameraHandle>(null);
  const [cameraState, setCameraState] = useState<CameraState>('starting');
  // An optional photo is never taken unasked.
  const [wanted, setWanted] = useState(required);
  const [failed, setFailed] = useState(false);

  const capture = async () => {
    const taken = await camera.current?.capture().catch(() => null);
    setWanted(false);
    setFailed(!taken);
    // The camera is gone if the visitor has left the step meanwhile.
    if (taken && camera.current) flow.send({ kind: 'photo', photo: taken });
  };
  const counting = wanted && !photo && cameraState === 'ready';
  const left = useCountdown(COUNTDOWN_SECONDS, () => void capture(), counting);
  const restart = (shoot: boolean) => {
    flow.send({ kind: 'photo', photo: null });
    setCameraState('starting');
    setWanted(shoot);
  };

  const broken = !photo && (cameraState === 'denied' || cameraState === 'unavailable') && cameraState;
  const footer =
    broken && required ? (
      <Buttons main={{ label: t('goToStaff'), onPress: () => flow.send({ kind: 'cancel' }) }} />
    ) : (
      <StepFooter
        flow={flow}
        wait={counting}
        label={photo || required || flow.state.setup.invited?.ahead ? undefined : t('skipPhoto')}
      />
    );
  if (broken)
    return (
      <StepFrame flow={flow} title={t('photoTitle')} footer={footer}>
        {required && <Notice tone="caution" message={t('askStaff')} />}
        <EmptyState
          icon="camera"
          title={t(broken)}
          message={t(`${broken}Help`)}
          action={{ label: t('tryAgain'), icon: 'refresh', onPress: () => restart(required) }}
        />
      </StepFrame>
    );

  const side = compact ? 240 : Math.min(440, Math.max(240, height - 460));
  const picture = [styles.picture, { width: side, height: side, borderRadius: side / 2 }];
  return (
    <StepFrame
      flow={flow}
      title={t('photoTitle')}
      intro={t(counting ? 'lookHere' : 'photoIntro')}
      footer={footer}
    >
      <Stack gap="lg" align="center">
        <View style={styles.ring}>
          {photo ? (
            <Image
              accessible
              aria-label={t('photoTitle')}
              source={{ uri: `data:image/jpeg;base64,${photo}` }}
              style={picture}
            />
          ) : (
            <Camera ref={camera} label={t('camera')} style={picture} onState={setCameraState} />
          )}
        </View>
        <Row gap="md" justify="center" wrap style={styles.below} ref={keepFocusInside}>
          {photo && (
            <Button variant="secondary" icon="refresh" label={t('retake')} onPress={() => restart(true)} />
          )}
          {photo && !required && (
            <Button variant="quiet" label={t('removePhoto')} onPress={() => restart(false)} />
          )}
          {counting && (
            <Text variant="title" tabular live>
              {String(left)}
            </Text>
          )}
          {!photo && cameraState === 'starting' && <Text variant="hint">{t('starting')}</Text>}
          {!photo && !wanted && cameraState === 'ready' && (
            <Button icon="camera" label={t('takePhoto')} onPress={() => setWanted(true)} />
          )}
        </Row>
      </Stack>
      {failed && !wanted && <Notice tone="caution" message={t('captureFailed')} />}
    </StepFrame>
  );
}
