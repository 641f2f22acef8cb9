export { redirectSystemPath } from './opened-link';
export { Pairing } from './pairing';
