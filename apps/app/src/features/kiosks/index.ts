export { KiosksScreen } from './kiosks-screen';
export { PairingCodePanel } from './pairing-code-panel';
export { PhoneWarning } from './phone-warning';
export { useKioskHealth } from './use-kiosk-health';
export { usePlaces } from './use-places';
