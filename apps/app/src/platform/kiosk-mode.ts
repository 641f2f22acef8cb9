import Storage from 'expo-sqlite/kv-store';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { kioskLock } from '../../modules/kiosk-lock';
import { useLatest } from './use-latest';

const KEY = 'kiosk-mode';

/** While it is on, the app opens as the kiosk, so that a restart is no way out. */
export const kioskMode = {
  isOn: (): boolean => Storage.getItemSync(KEY) === 'on',
  set(on: boolean): void {
    Storage.setItemSync(KEY, on ? 'on' : 'off');
    // The system refuses while the app is out of sight. The staff menu shows how it stands.
    (on ? kioskLock.lock(false) : kioskLock.unlock()).catch(() => {});
  },
};

/** Turns the system's Back into a call, so that it never leaves the screen. */
export function useBackGuard(onBack: () => void): void {
  const back = useLatest(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => subscription.remove();
  }, [back]);
}

/** Reports input that makes no touch event. Only a browser has any: mouse, wheel and keys. */
export function useUntouchedInput(_onInput: () => void): void {}
