import type { StaffMember } from '@visitor-sign/core/kiosks';
import { StandbyActions } from '@/features/roll-call';
import { useStrings } from '@/i18n';
import { Notice } from '@/ui';
import { strings } from './strings';
import { useWarden } from './use-warden';

export function EmergencyActions({ member }: { member: StaffMember }) {
  const t = useStrings(strings);
  const state = useWarden(member);
  return state ? <StandbyActions warden={state.warden} /> : <Notice tone="caution" message={t('noList')} />;
}
