export { brandOf } from './brand';
export { DoorPlate } from './door-plate';
export type { WelcomeAction, WelcomeProps } from './props';
export { Welcome } from './welcome';
