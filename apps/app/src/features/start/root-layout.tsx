import { Slot, usePathname } from 'expo-router';
import { Toaster } from '@/platform/toast';
import { UiRoot, useTheme } from '@/ui';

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
