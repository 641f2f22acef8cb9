import type { ReactNode } from 'react';
import { useAppearance } from '@/platform/appearance';
import { ConfirmProvider } from './confirm';
import { ThemeProvider, type ThemeProviderProps } from './theme-provider';

/** What an entry point mounts once, around everything. */
export function UiRoot({ children, ...theme }: ThemeProviderProps): ReactNode {
  if (!useAppearance()) return null;
  return (
    <ThemeProvider {...theme}>
      <ConfirmProvider>{children}</ConfirmProvider>
    </ThemeProvider>
  );
}
