import type { HostInstance } from 'react-native';

/** A ref for a surface that is drawn on. On a device, the responder system already keeps its touches for it. */
export function ownTouches(_surface: HostInstance | null): (() => void) | undefined {
  return undefined;
}
