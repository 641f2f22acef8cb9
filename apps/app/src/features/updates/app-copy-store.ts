import { useEffect } from 'react';
import { create } from 'zustand';
import { type AppCopy, keepAppCopy } from '@/platform/app-copy';

/** Empty until the first download has ended. */
export const useAppCopy = create<Partial<AppCopy>>(() => ({}));

/** For the screens of a device that must start with no network: a paired kiosk, and a signed-in console. */
export function useKeepAppCopy(): void {
  useEffect(() => keepAppCopy(useAppCopy.setState), []);
}
