export { KiosksScreen } from './kiosks-screen';
export { PairingCodePanel } from './pairing-code-panel';
export { PhoneWarning } from './phone-warning';
export { usePlaces } from './use-places';
