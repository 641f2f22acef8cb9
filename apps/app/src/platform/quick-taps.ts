/** On a device, a button already answers as the finger lifts. */
export function useQuickTaps(): void {}
