import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardFrameProps } from './keyboard-frame';

const Framed = createContext(false);
const styles = StyleSheet.create({ frame: { flex: 1, pointerEvents: 'box-none' } });

function subscribe(onChange: () => void) {
  window.visualViewport?.addEventListener('resize', onChange);
  return () => window.visualViewport?.removeEventListener('resize', onChange);
}

/** Safari lays its keyboard over the page. Other browsers shrink the page, which leaves this at 0. */
function coveredHeight(): number {
  const viewport = window.visualViewport;
  if (!viewport || viewport.scale > 1.01) return 0;
  return Math.max(0, Math.floor(document.documentElement.clientHeight - viewport.height));
}

export function KeyboardFrame({ layer, children }: KeyboardFrameProps) {
  const inner = useContext(Framed) && !layer;
  const covered = useSyncExternalStore(subscribe, () => (inner ? 0 : coveredHeight()));
  useEffect(() => {
    if (covered === 0) return;
    window.scrollTo(0, 0);
    document.activeElement?.scrollIntoView({ block: 'nearest' });
  }, [covered]);
  return (
    <View style={[styles.frame, { paddingBottom: covered }]}>
      <Framed value>{children}</Framed>
    </View>
  );
}
