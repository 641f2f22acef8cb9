import type { KioskConfig } from '@visitor-sign/core/kiosks';
import type { SignInResult } from '@/features/sign-in';
import type { WelcomeAction } from '@/features/welcome';

/** What the Done screen has to say. */
export type Ending =
  | ({ kind: 'visit' } & SignInResult)
  | { kind: 'employeeIn'; name: string }
  | { kind: 'signedOut' | 'announced' };

/** Everything that can stand in Welcome's place. An express button needs no screen before Done. */
export type Scene = Exclude<WelcomeAction, { kind: 'express' }> | { kind: 'done'; ending: Ending };

export interface SceneProps {
  /** As it was when the person began, so that no change lands in the middle of a form. */
  config: KioskConfig;
  onDone: (ending: Ending) => void;
  onHome: () => void;
}
