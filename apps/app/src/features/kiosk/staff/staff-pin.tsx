import type { StaffMember } from '@visitor-sign/core/kiosks';
import { useDevice } from '@/features/device';
import { useStrings } from '@/i18n';
import { Button, TextField } from '@/ui';
import { usePin } from '../pin/use-pin';
import { Question } from '../question';
import { strings } from './strings';

/** Not a possible user id, since employees' own locks share the table. */
const LOCK = 'staff menu';

export function StaffPin({
  onUnlock,
  onBack,
}: {
  onUnlock: (member: StaffMember) => void;
  onBack: () => void;
}) {
  const t = useStrings(strings);
  const staff = useDevice((device) => device.staff);
  const pin = usePin(
    LOCK,
    staff.filter(({ canUnlock }) => canUnlock),
  );
  function unlock() {
    const member = pin.check();
    if (member) onUnlock(member);
  }
  return (
    <Question title={t('askPin')} onBack={onBack}>
      <TextField {...pin.field} hint={t('pinHint')} onSubmit={unlock} />
      <Button label={t('unlock')} onPress={unlock} />
    </Question>
  );
}
