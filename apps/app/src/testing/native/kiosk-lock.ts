import { Platform } from 'react-native';

/** Set `managed` for a tablet whose device management allows the lock, and `state` for what staff do by hand. */
export const deviceLock = { managed: false, state: 'open' };

export const resetLock = () => Object.assign(deviceLock, { managed: false, state: 'open' });

/** The app's own KioskLock module. Whoever is offered pinning accepts it. */
export const kioskLock = {
  state: async () => deviceLock.state,
  async lock(orPin: boolean) {
    if (deviceLock.managed) deviceLock.state = 'locked';
    else if (orPin && Platform.OS === 'android') deviceLock.state = 'pinned';
  },
  async unlock() {
    if (deviceLock.managed || Platform.OS === 'android') deviceLock.state = 'open';
  },
};
