import { useDeviceLock } from '@/platform/device-lock';
import { Check } from './check';
import { t } from './strings';

export function LockCheck() {
  const lock = useDeviceLock();
  if (!lock) return null;
  const { state, pin } = lock;
  const advice = { locked: null, pinned: t('pinnedHelp'), open: t(pin ? 'androidHelp' : 'iosHelp') }[state];
  return (
    <Check
      label={t('lock')}
      tone={state === 'open' ? 'caution' : 'good'}
      value={t(state)}
      advice={advice}
      action={pin && state === 'open' ? { label: t('pin'), spokenLabel: t('pin'), onPress: pin } : undefined}
    />
  );
}
