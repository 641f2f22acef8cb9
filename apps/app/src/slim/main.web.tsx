import { createRoot } from 'react-dom/client';
import { UiRoot } from '@/ui';
import { Crashed } from './crashed.web';
import { pages } from './pages';
import { prefix } from './router.web';

const root = createRoot(document.getElementById('root') ?? document.body, {
  onUncaughtError(error) {
    reportError(error);
    show(Crashed);
  },
});

function show(Page: React.ComponentType) {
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
