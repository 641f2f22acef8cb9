import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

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

export function KeyboardFrame({ children }: { children: ReactNode }) {
  const covered = useSyncExternalStore(subscribe, coveredHeight);
  useEffect(() => {
    if (covered === 0) return;
    window.scrollTo(0, 0);
    document.activeElement?.scrollIntoView({ block: 'nearest' });
  }, [covered]);
  return <View style={[styles.frame, { paddingBottom: covered }]}>{children}</View>;
}
