import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { kioskLock, type LockState } from '../../modules/kiosk-lock';

/** Android announces no change of its lock. */
const LOOK_MS = 1000;

export interface DeviceLock {
  state: LockState;
  /** Has the system offer screen pinning. Android alone has it. */
  pin?: () => void;
}

const pin = () => void kioskLock.lock(true).catch(() => {});

/** Whether the system keeps visitors inside the app. Null until that is known, and in a browser. */
export function useDeviceLock(): DeviceLock | null {
  const [state, setState] = useState<LockState>();
  useEffect(() => {
    const look = () => void kioskLock.state().then(setState, () => {});
    look();
    const timer = setInterval(look, LOOK_MS);
    return () => clearInterval(timer);
  }, []);
  return state ? { state, pin: Platform.OS === 'android' ? pin : undefined } : null;
}
