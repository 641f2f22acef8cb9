import type { SignInResult } from '@visitor-sign/core/flow';
import { useStrings } from '@/i18n';
import { Ornament } from '@/ui';
import { Buttons } from '../step-footer';
import { StepFrame } from '../step-frame';
import { strings as commonStrings } from '../strings';
import type { Flow } from '../use-flow';
import { strings } from './strings';

/** Between two people of a group, when the first was not simply let in. */
export function Told({ flow, result }: { flow: Flow; result: SignInResult }) {
  const t = useStrings(strings);
  const common = useStrings(commonStrings);
  const denied = result.outcome === 'denied';
  return (
    <StepFrame
      flow={flow}
      centered
      title={result.title ?? t(denied ? 'denied' : 'held')}
      intro={result.message ?? (denied ? common('askReception') : undefined)}
    >
      <Ornament />
      <Buttons
        main={{ label: t('nextPerson'), onPress: () => flow.send({ kind: 'next' }) }}
        other={{ label: t('thatsEveryone'), onPress: () => flow.send({ kind: 'cancel' }) }}
      />
    </StepFrame>
  );
}
