import type { Ongoing } from '@visitor-sign/core/emergency';
import { MINUTE } from '@visitor-sign/core/time';
import { type ReactNode, useEffect, useState } from 'react';
import { RollCall, type Warden } from '@/features/roll-call';
import { useStrings } from '@/i18n';
import { useKeepAwake } from '@/platform/keep-awake';
import { KeyboardFrame } from '@/platform/keyboard-frame';
import { useBackGuard } from '@/platform/kiosk-mode';
import { Button, Stack, ThemeProvider, useSafePadding, useTheme } from '@/ui';
import { IdleGuard } from '../idle-guard';
import { StaffPin } from '../staff/staff-pin';
import { Banner } from './banner';
import { strings } from './strings';
import { lock, useUnlockedBy, useWarden } from './use-warden';

/** A warden may look away for long, but a tablet that is left must stop showing who is on site. */
const LOCK_AFTER = 10 * MINUTE;
/** Whoever comes next must see the way out, and not a PIN field. */
const PIN_WAIT_MS = 30_000;

function Emergency({ warden, ongoing }: { warden: Warden; ongoing: Ongoing }) {
  const t = useStrings(strings);
  const { member } = useUnlockedBy();
  const [asking, setAsking] = useState(false);
  const { colors, compact } = useTheme();
  const frame = [useSafePadding(), { backgroundColor: colors.ground }];
  function toBanner() {
    lock();
    setAsking(false);
  }
  useKeepAwake();
  useBackGuard(toBanner);
  useEffect(() => lock, []);
  useEffect(() => {
    if (!asking) return;
    const timer = setTimeout(() => setAsking(false), PIN_WAIT_MS);
    return () => clearTimeout(timer);
  }, [asking]);

  if (!member && asking)
    return <StaffPin onBack={toBanner} onUnlock={(one) => useUnlockedBy.setState({ member: one })} />;
  if (!member) return <Banner warden={warden} ongoing={ongoing} onStaff={() => setAsking(true)} />;
  const aside = <Button variant="secondary" small icon="lock" label={t('lock')} onPress={toBanner} />;
  return (
    <ThemeProvider density={compact ? 'console' : 'visitor'} compact>
      <IdleGuard active patience={LOCK_AFTER} onIdle={toBanner}>
        <Stack role="main" grow style={frame}>
          <KeyboardFrame>
            <RollCall warden={warden} ongoing={ongoing} aside={aside} />
          </KeyboardFrame>
        </Stack>
      </IdleGuard>
    </ThemeProvider>
  );
}

/** Takes the place of the whole kiosk for as long as its building has an emergency. */
export function EmergencyGate({ children }: { children: ReactNode }) {
  const state = useWarden(useUnlockedBy().member);
  return state?.ongoing ? <Emergency warden={state.warden} ongoing={state.ongoing} /> : children;
}
