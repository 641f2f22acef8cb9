import { router } from 'expo-router';
import { kioskMode } from '@/platform/kiosk-mode';

/** Opens the app's start screen. A paired tablet stays paired, and goes on sending its queue until a page is loaded. */
export function leaveKioskMode(): void {
  kioskMode.set(false);
  router.replace('/');
}
