export { Pairing } from './pairing';
