import { createRoot } from 'react-dom/client';
import { KioskScreen } from '@/features/kiosk';
import { CrashScreen, RootLayout, StartScreen } from '@/features/start';
import { Screens } from './kiosk-router.web';

const SCREENS = { '/': StartScreen, '/kiosk': KioskScreen };

const root = createRoot(document.getElementById('root') ?? document.body, {
  onUncaughtError(error) {
    reportError(error);
    root.render(<CrashScreen error={new Error(String(error))} retry={async () => start()} />);
  },
});

export function start() {
  root.render(
    <Screens value={SCREENS}>
      <RootLayout />
    </Screens>,
  );
}
