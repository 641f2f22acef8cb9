import * as reader from './reader';

export type PassReader = typeof reader;

export const loadPassReader = async (): Promise<PassReader> => reader;
