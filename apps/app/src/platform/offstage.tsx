import type { ReactNode } from 'react';

/** An installed app is compiled ahead of time, so it gains nothing by drawing a screen early. */
export function Offstage(_: { children: ReactNode }): ReactNode {
  return null;
}
