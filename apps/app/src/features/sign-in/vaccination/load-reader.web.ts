import type { PassReader } from './load-reader';

/** The formats and their cryptography are a bundle of their own, which most visitors never need. */
export const loadPassReader = (): Promise<PassReader> => import('./reader');
