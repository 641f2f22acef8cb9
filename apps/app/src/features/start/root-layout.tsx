import { type ErrorBoundaryProps, Slot, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStrings } from '@/i18n';
import { Toaster } from '@/platform/toast';
import { ErrorState, Screen, UiRoot, useTheme } from '@/ui';
import { strings } from './strings';

/** At the top they are clear of a visitor's main button. The console's top is where a held visitor shows. */
function Toasts() {
  const { colors, type } = useTheme();
  const edge = usePathname().startsWith('/admin') ? 'bottom' : 'top';
  return (
    <Toaster edge={edge} background={colors.ink} color={colors.ground} fontFamily={type.body.fontFamily} />
  );
}

/** A slot and no stack, so that no swipe or back button leads out of a kiosk. */
export function RootLayout() {
  return (
    <UiRoot density="console">
      <Slot />
      <Toasts />
    </UiRoot>
  );
}

const RETRY_MS = 15_000;

/** It tries again by itself too, since a kiosk may have nobody beside it and must show an emergency. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const t = useStrings(strings);
  useEffect(() => {
    const timer = setInterval(retry, RETRY_MS);
    return () => clearInterval(timer);
  }, [retry]);
  return (
    <UiRoot density="visitor">
      <Screen centered>
        <ErrorState title={t('crashed')} message={t('crashedDetail')} onRetry={retry} />
      </Screen>
    </UiRoot>
  );
}
