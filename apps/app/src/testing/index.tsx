import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { type Language, LanguageProvider } from '@/i18n';
import { type Theme, UiRoot } from '@/ui';

export { deviceCamera } from './native/camera';
export { deviceFiles } from './native/files';
export { FakeSocket } from './native/socket';
export { deviceStorage } from './native/storage';
export { SERVER, server } from './server';

type Settings = { density?: Theme['density']; language?: Language };

/** Renders inside the providers that the app's root gives. Await it. */
export function renderUi(element: ReactElement, { density = 'console', language = 'en' }: Settings = {}) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <LanguageProvider language={language}>
      <UiRoot density={density}>{children}</UiRoot>
    </LanguageProvider>
  );
  return render(element, { wrapper });
}
