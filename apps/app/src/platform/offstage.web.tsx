import { type ReactNode, useState } from 'react';
import { createPortal } from 'react-dom';

/**
 * Draws into an element outside the page, which nobody can see, hear or focus. A browser compiles code and
 * makes styles as they are first used, so a screen that has been drawn here opens faster.
 */
export function Offstage({ children }: { children: ReactNode }): ReactNode {
  const [stage] = useState(() => document.createElement('div'));
  return createPortal(children, stage);
}
