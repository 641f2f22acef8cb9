import { shortName } from '@visitor-sign/core/names';
import { useRef, useState } from 'react';
import { useStrings } from '@/i18n';
import { Ornament } from '@/ui';
import { useIsolate } from '../isolate';
import { Buttons, Failure } from '../step-footer';
import { StepFrame } from '../step-frame';
import type { Flow } from '../use-flow';
import { strings } from './strings';

export function SignOutFirst({ flow, visitId }: { flow: Flow; visitId: string }) {
  const t = useStrings(strings);
  const { state, send, ports } = flow;
  const isolate = useIsolate();
  const started = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Flow['failure']>(null);
  const signOut = async () => {
    if (started.current) return;
    started.current = true;
    setBusy(true);
    try {
      await ports.signOut?.(visitId);
      send({ kind: 'signedOut' });
    } catch (error) {
      setFailure({ error });
    }
    started.current = false;
    setBusy(false);
  };
  return (
    <StepFrame
      flow={flow}
      centered
      title={t('signOutFirst')}
      intro={t('stillSignedIn', { name: isolate(shortName(state.visitor.draft.person.name)) })}
    >
      <Ornament />
      {failure && <Failure error={failure.error} ports={ports} />}
      {/* Not in the footer, where a second tap on the button before would land on them. */}
      <Buttons
        main={{ label: t('signOutAndContinue'), busy, onPress: () => void signOut() }}
        other={{ label: t('staySignedIn'), disabled: busy, onPress: () => send({ kind: 'stay' }) }}
      />
    </StepFrame>
  );
}
