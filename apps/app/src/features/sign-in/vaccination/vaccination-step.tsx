import { translated } from '@visitor-sign/core/common';
import { PASS_RETRIES } from '@visitor-sign/core/flow';
import type { Form } from '@visitor-sign/core/forms';
import { useState } from 'react';
import { View } from 'react-native';
import { useLanguage, useStrings } from '@/i18n';
import { Button, ErrorState, Icon, LoadingState, makeStyles, Notice, Text } from '@/ui';
import { strings as cameraStrings } from '../later/strings';
import { Buttons, Failure, StepFooter } from '../step-footer';
import { StepFrame } from '../step-frame';
import { strings as commonStrings } from '../strings';
import type { Flow } from '../use-flow';
import { strings } from './strings';
import { type Refusal, usePassCheck } from './use-pass-check';
import { Viewfinder } from './viewfinder';

type StepProps = { flow: Flow; form: Form };

const useStyles = makeStyles(({ colors, space }) => ({
  medallion: {
    alignSelf: 'center',
    padding: space.xl,
    borderRadius: space.huge,
    borderWidth: 1,
    borderColor: colors.good,
  },
}));

function Scan({ flow, form, refuse }: StepProps & { refuse: (refusal: Refusal) => void }) {
  const t = useStrings(strings);
  const common = useStrings(commonStrings);
  const { today, failed, load, parts, onCode } = usePassCheck(flow, form, refuse);
  const { setup, visitor } = flow.state;
  const { PassSamples } = flow.ports;
  const onPhone = setup.channel === 'phone';
  const left = PASS_RETRIES + 1 - visitor.passMisses;
  const footer = (
    <>
      {parts ? (
        <Notice message={t('parts', parts)} />
      ) : visitor.passMisses > 0 ? (
        <Notice tone="caution" title={t('unrecognised')} message={t('triesLeft', { count: left })} />
      ) : (
        <Text variant="hint" align="center">
          {t('private')}
        </Text>
      )}
      <Button variant="secondary" wide label={t('noPass')} onPress={() => refuse('staff')} />
    </>
  );
  return (
    <StepFrame flow={flow} title={t('title')} intro={t(onPhone ? 'point' : 'hold')} footer={footer}>
      {today && PassSamples && <PassSamples form={form} today={today} onCode={onCode} />}
      {today && <Viewfinder facing={onPhone ? 'back' : 'front'} onCode={onCode} />}
      {!today &&
        (failed ? <ErrorState message={common('stepNotLoaded')} onRetry={load} /> : <LoadingState />)}
    </StepFrame>
  );
}

export function VaccinationStep({ flow, form }: StepProps) {
  const t = useStrings(strings);
  const camera = useStrings(cameraStrings);
  const styles = useStyles();
  const { language } = useLanguage();
  const [refused, setRefused] = useState<Refusal>();
  const { visitor, phase } = flow.state;
  const refusal = refused ?? (visitor.passMisses > PASS_RETRIES ? 'staff' : undefined);

  function refuse(why: Refusal) {
    const own = why === 'denied' && translated(form.type, 'vaccMessage', language);
    setRefused(why);
    flow.send({ kind: 'passRefused', title: t(why), message: own || t(`${why}Help`) });
  }

  if (visitor.passAllowed)
    return (
      <StepFrame
        key="allowed"
        flow={flow}
        centered
        title={t('allowed')}
        intro={t('notInYet')}
        footer={<StepFooter flow={flow} />}
      >
        <View style={styles.medallion}>
          <Icon name="check" tone="good" size={48} />
        </View>
      </StepFrame>
    );
  if (!refusal) return <Scan flow={flow} form={form} refuse={refuse} />;

  // The verdict waits for the save, since the watchlist may turn it into a hold.
  const saving = phase.kind === 'saving';
  const retry = (
    <>
      {flow.failure && <Failure error={flow.failure.error} ports={flow.ports} />}
      <Buttons main={{ label: camera('tryAgain'), onPress: () => refuse(refusal) }} />
    </>
  );
  return (
    <StepFrame flow={flow} title={t('title')} footer={saving ? undefined : retry}>
      {saving && <LoadingState />}
    </StepFrame>
  );
}
