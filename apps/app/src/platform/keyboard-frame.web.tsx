import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from './elements';
import type { KeyboardFrameProps } from './keyboard-frame';

const Framed = createContext(false);
const styles = StyleSheet.create({ frame: { flex: 1, pointerEvents: 'box-none' } });

/** Safari lays its keyboard over the page. Other browsers shrink the page, which leaves this at 0. */
function coveredHeight(): number {
  const viewport = window.visualViewport;
  if (!viewport || viewport.scale > 1.01) return 0;
  return Math.max(0, Math.floor(document.documentElement.clientHeight - viewport.height));
}

/** Measuring forces a layout, so it is done when the viewport changes and never while drawing. */
let measured = 0;
let listening = false;

function subscribe(onChange: () => void) {
  const viewport = window.visualViewport;
  if (!listening)
    viewport?.addEventListener('resize', () => {
      measured = coveredHeight();
    });
  listening = true;
  viewport?.addEventListener('resize', onChange);
  return () => viewport?.removeEventListener('resize', onChange);
}

export function KeyboardFrame({ layer, children }: KeyboardFrameProps) {
  const inner = useContext(Framed) && !layer;
  const covered = useSyncExternalStore(subscribe, () => (inner ? 0 : measured));
  useEffect(() => {
    if (covered === 0) return;
    window.scrollTo(0, 0);
    document.activeElement?.scrollIntoView({ block: 'nearest' });
  }, [covered]);
  return (
    <Box style={[styles.frame, { paddingBottom: covered }]}>
      <Framed value>{children}</Framed>
    </Box>
  );
}
