export { KiosksScreen } from './kiosks-screen';
export { PairingCodePanel } from './pairing-code-panel';
