import type { EmergencyAction } from '@visitor-sign/core/emergency';
import { useState } from 'react';
import type { Warden } from './warden';

/** Saves actions in turn, and remembers whether the last try failed. */
export function useAct({ act }: Warden) {
  const [failed, setFailed] = useState(false);
  async function save(...actions: (EmergencyAction & { id?: string })[]): Promise<boolean> {
    try {
      for (const action of actions) await act(action);
      setFailed(false);
      return true;
    } catch {
      setFailed(true);
      return false;
    }
  }
  return { save, failed };
}
