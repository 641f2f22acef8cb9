import type { LaunchOptions } from '@playwright/test';
import { requireProgram } from '../lib/programs.ts';

export const viewports = {
  tablet: { width: 1180, height: 820 },
  tabletPortrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
  desktop: { width: 1440, height: 900 },
};

/** The system's Chromium, kept from calling home. */
export function chromiumOptions(...flags: string[]): LaunchOptions {
  return {
    executablePath: requireProgram('chromium'),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ...flags,
    ],
  };
}
