import type { StaffMember } from '@visitor-sign/core/kiosks';
import { StandbyActions, type Warden } from '@/features/roll-call';
import { useStrings } from '@/i18n';
import { Notice } from '@/ui';
import { strings } from './strings';
import { lock, useUnlockedBy, useWarden } from './use-warden';

export function EmergencyActions({ member }: { member: StaffMember }) {
  const t = useStrings(strings);
  const state = useWarden(member);
  if (!state) return <Notice tone="caution" message={t('noList')} />;

  /** Whoever starts the roll call is not asked for their PIN again. A start that fails unlocks no later one. */
  const act: Warden['act'] = (action) => {
    useUnlockedBy.setState({ member });
    return state.warden.act(action).catch((error: unknown) => {
      lock();
      throw error;
    });
  };
  return <StandbyActions warden={{ ...state.warden, act }} />;
}
