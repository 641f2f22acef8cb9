export { signInAndPrint, signOutAndPrint } from './labels';
export { useDoorPrinting } from './use-door-printing';
