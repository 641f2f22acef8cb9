export interface AppCopy {
  /** Whether the app starts with no network. */
  held: boolean;
  /** Whether a newer version is on the device, ready to be taken. */
  outdated: boolean;
}

/** Keeps the app's own files on the device, and reports on them. An installed app has them already. */
export function keepAppCopy(onChange: (changes: Partial<AppCopy>) => void): void {
  onChange({ held: true });
}

/** Restarts the app as its newer version. An installed app is updated by the system. */
export async function takeUpdate(_signal?: AbortSignal): Promise<void> {}

/** Looks for a newer version, and downloads it. */
export function checkForUpdate(): void {}
