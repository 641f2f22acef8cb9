import { afterWrongTry, lockedFor } from '@visitor-sign/core/attempts';
import type { StaffMember } from '@visitor-sign/core/kiosks';
import { pinHash } from '@visitor-sign/core/users';
import { hold, useDevice } from './device-store';

/** Which of these people the PIN belongs to. Wrong tries count against `lock`, through restarts too. */
export function tryPin(lock: string, people: readonly StaffMember[], pin: string): StaffMember | undefined {
  const { config, wrongPins } = useDevice.getState();
  const { [lock]: tries, ...others } = wrongPins;
  if (!config || lockedFor(tries, Date.now()) > 0) return undefined;
  const right = people.find((one) => one.pinHash === pinHash(config.hashKey, one.id, pin));
  void hold({ wrongPins: right ? others : { ...others, [lock]: afterWrongTry(tries, Date.now()) } });
  return right;
}
