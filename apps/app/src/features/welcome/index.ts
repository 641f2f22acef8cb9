export { brandOf } from './brand';
export { DoorPlate } from './door-plate';
export { Greeting } from './greeting';
export { PhoneCode } from './phone-code';
export type { WelcomeAction } from './props';
export { Welcome } from './welcome';
