import type { StaffMember } from '@visitor-sign/core/kiosks';
import { useState } from 'react';
import type { SceneProps } from '../scenes';
import { StaffMenu } from './staff-menu';
import { StaffPin } from './staff-pin';

export function StaffScreen(props: SceneProps) {
  const [member, setMember] = useState<StaffMember>();
  return member ? (
    <StaffMenu {...props} member={member} />
  ) : (
    <StaffPin onUnlock={setMember} onBack={props.onHome} />
  );
}
