import { AppState } from 'react-native';

/** Calls back when the network may have come or gone. Gives the way to stop. */
export function onWake(callback: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && callback());
  return () => subscription.remove();
}
