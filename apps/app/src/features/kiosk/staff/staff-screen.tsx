import { useState } from 'react';
import { useDevice } from '@/features/device';
import { useStrings } from '@/i18n';
import { Button, TextField } from '@/ui';
import { usePin } from '../pin/use-pin';
import { Question } from '../question';
import type { SceneProps } from '../scenes';
import { StaffMenu } from './staff-menu';
import { strings } from './strings';

/** Not a possible user id, since employees' own locks share the table. */
const LOCK = 'staff menu';

export function StaffScreen(props: SceneProps) {
  const t = useStrings(strings);
  const staff = useDevice((device) => device.staff);
  const pin = usePin(
    LOCK,
    staff.filter(({ canUnlock }) => canUnlock),
  );
  const [unlocked, setUnlocked] = useState(false);
  if (unlocked) return <StaffMenu {...props} />;
  const unlock = () => setUnlocked(pin.check());
  return (
    <Question title={t('askPin')} onBack={props.onHome}>
      <TextField {...pin.field} hint={t('pinHint')} onSubmit={unlock} />
      <Button label={t('unlock')} onPress={unlock} />
    </Question>
  );
}
