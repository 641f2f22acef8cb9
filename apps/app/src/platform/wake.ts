import { AppState } from 'react-native';

/** Calls back when the network may be worth another try. Gives the way to stop. */
export function onWake(callback: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && callback());
  return () => subscription.remove();
}
