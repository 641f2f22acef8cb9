import type { ComponentType } from 'react';
import { createRoot } from 'react-dom/client';
import { UiRoot } from '@/ui';
import { Crashed } from './crashed.web';

let shown: ComponentType | undefined;

const root = createRoot(document.getElementById('root') ?? document.body, {
  onUncaughtError(error) {
    reportError(error);
    if (shown !== Crashed) show(Crashed);
  },
});

/** The build calls this with a route's screen. */
export function show(Page: ComponentType) {
  shown = Page;
  root.render(
    <UiRoot density="visitor">
      <Page />
    </UiRoot>,
  );
}
