import type { LaterSteps } from './load-later';

export const loadLater = (): Promise<LaterSteps> => import('./later');
