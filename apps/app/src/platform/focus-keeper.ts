import type { HostInstance } from 'react-native';

/** A ref for a view whose controls vanish when pressed. A device's screen reader moves to what is next by itself. */
export function keepFocusInside(_view: HostInstance | null): void {}
