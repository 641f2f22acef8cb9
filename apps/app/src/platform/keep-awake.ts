import { useKeepAwake as useDeviceKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while the component is mounted. */
export function useKeepAwake(): void {
  useDeviceKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
