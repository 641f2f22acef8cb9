import { type ReactNode, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

/**
 * Draws into an element outside the page, which nobody can see, hear or focus. A browser compiles code, makes
 * styles and readies fonts as they are first used, so a screen that has been drawn here opens faster.
 */
export function Offstage({ children }: { children: ReactNode }): ReactNode {
  const [stage] = useState(() => document.createElement('div'));
  // Only what is in the page is laid out. It is gone again before anything can be painted or read.
  useLayoutEffect(() => {
    document.body.append(stage);
    stage.getBoundingClientRect();
    stage.remove();
  });
  return createPortal(children, stage);
}
