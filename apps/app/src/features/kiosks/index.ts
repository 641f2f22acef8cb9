export { KiosksScreen } from './kiosks-screen';
export { LOOPBACK, PairingCodePanel } from './pairing-code-panel';
export { usePlaces } from './use-places';
