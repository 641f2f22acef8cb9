import type { ComponentType } from 'react';
import { createRoot } from 'react-dom/client';
import { UiRoot } from '@/ui';
import { Crashed } from './crashed.web';
import { pages } from './pages';
import { prefix } from './router.web';

let shown: ComponentType | undefined;

const root = createRoot(document.getElementById('root') ?? document.body, {
  onUncaughtError(error) {
    reportError(error);
    if (shown !== Crashed) show(Crashed);
  },
});

function show(Page: ComponentType) {
  shown = Page;
  root.render(
    <UiRoot density="visitor">
      <Page />
    </UiRoot>,
  );
}

pages[prefix]?.().then(
  (page) => show(page.default),
  () => show(Crashed),
);
