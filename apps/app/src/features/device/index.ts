export { deviceApi, hold, serverNow, useDevice } from './device-store';
export { leaveKioskMode } from './leave';
export { pair, startDevice, stopDevice, unpair } from './lifecycle';
export { keepLists } from './list-keeper';
export { mediaUri } from './media';
export { tryPin } from './pins';
export {
  currentVisits,
  insideNow,
  mayLeaveNow,
  recordGroupEnd,
  recordSignIn,
  recordSignOut,
  useVisits,
} from './visits';
