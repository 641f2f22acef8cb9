import { createContext, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { useStrings } from '@/i18n';
import { useUntouchedInput } from '@/platform/kiosk-mode';
import { useCountdown } from '@/platform/use-countdown';
import { Button, Dialog, Stack, Text } from '@/ui';
import { strings } from './strings';

const WARNING_SECONDS = 20;

/** For what keeps a visitor busy without touching the screen, such as a video. */
export const ActivityContext = createContext(() => {});

function Warning({ onStay, onIdle }: { onStay: () => void; onIdle: () => void }) {
  const t = useStrings(strings);
  const seconds = useCountdown(WARNING_SECONDS, onIdle);
  const actions = (
    <>
      <Button variant="secondary" label={t('startOver')} onPress={onIdle} />
      <Button label={t('stillHere')} onPress={onStay} />
    </>
  );
  return (
    <Dialog open title={t('stillThere')} onClose={onStay} actions={actions}>
      <Text tabular>{t('wiping', { seconds })}</Text>
    </Dialog>
  );
}

type IdleGuardProps = { active: boolean; patience: number; onIdle: () => void; children: ReactNode };

/** Warns after `patience` ms with no input, and calls `onIdle` if nobody answers. */
export function IdleGuard({ active, patience, onIdle, children }: IdleGuardProps) {
  const [warning, setWarning] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const restart = useCallback(() => {
    clearTimeout(timer.current);
    if (active) timer.current = setTimeout(() => setWarning(true), patience);
  }, [active, patience]);
  useEffect(() => {
    restart();
    return () => clearTimeout(timer.current);
  }, [restart]);
  useUntouchedInput(restart);
  const stay = () => {
    setWarning(false);
    restart();
  };
  return (
    <Stack grow onTouchStart={restart}>
      <ActivityContext value={restart}>{children}</ActivityContext>
      {warning && active && <Warning onStay={stay} onIdle={onIdle} />}
    </Stack>
  );
}
