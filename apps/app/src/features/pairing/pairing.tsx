import type { PairInput } from '@visitor-sign/core/kiosks';
import { useEffect, useState } from 'react';
import { ApiError, getServerAddress, needsServerAddress, setServerAddress } from '@/api';
import { leaveKioskMode, pair } from '@/features/device';
import { useLatest } from '@/platform/use-latest';
import { AddressStep } from './address-step';
import { AdminStep } from './admin-step';
import { CodeStep } from './code-step';
import { PinStep } from './pin-step';
import { RecoverStep } from './recover-step';
import { ScanStep } from './scan-step';
import { useAttempt } from './use-attempt';

type PairingProps = {
  revoked: boolean;
  /** From a pairing link, to be tried unasked. */
  code?: string;
  onCodeUsed: () => void;
};

type Step = 'address' | 'code' | 'scan' | 'admin' | 'recover' | 'pin';

const firstStep = (): Step => (needsServerAddress && !getServerAddress() ? 'address' : 'code');

export function Pairing({ revoked, code: linked, onCodeUsed }: PairingProps) {
  const [step, setStep] = useState(firstStep);
  const [code, setCode] = useState('');
  const attempt = useAttempt();

  function go(next: Step) {
    attempt.clear();
    setStep(next);
  }

  /** From here on the code is all that is needed, so a failure returns to it with the code filled in. */
  async function redeem(input: PairInput) {
    setCode(input.code);
    try {
      await pair(input);
    } catch (error) {
      const needsPin = error instanceof ApiError && error.code === 'pin_required';
      if (needsPin) return setStep('pin');
      if (!input.pin) setStep('code');
      throw error;
    }
  }

  const submit = (input: PairInput) => attempt.run(() => redeem(input));
  const followLink = useLatest((given: string) => {
    onCodeUsed();
    submit({ code: given });
  });
  useEffect(() => {
    if (linked) followLink(linked);
  }, [linked, followLink]);

  const onBack = () => go(firstStep());
  switch (step) {
    case 'address':
      return (
        <AddressStep
          onFound={() => go('code')}
          onScan={() => go('scan')}
          onBack={getServerAddress() ? onBack : leaveKioskMode}
        />
      );
    case 'code':
      return (
        <CodeStep
          {...{ revoked, code, attempt }}
          onChange={setCode}
          onSubmit={() => submit({ code })}
          onGo={go}
          onBack={leaveKioskMode}
        />
      );
    case 'scan':
      return (
        <ScanStep
          onBack={onBack}
          onLink={(link) => {
            setServerAddress(link.address);
            go('code');
            submit({ code: link.code });
          }}
        />
      );
    case 'admin':
      return <AdminStep attempt={attempt} onCode={(given) => redeem({ code: given })} onBack={onBack} />;
    case 'recover':
      return <RecoverStep attempt={attempt} onBack={onBack} />;
    case 'pin':
      return <PinStep attempt={attempt} onPin={(pin) => submit({ code, pin })} onBack={onBack} />;
  }
}
