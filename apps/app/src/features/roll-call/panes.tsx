import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { makeStyles } from '@/ui';

/** A phone on its side. An upright one with its keyboard open is as low, but not as wide. */
const SIDEWAYS = { fromWidth: 560, toHeight: 480 };

const TWO_COLUMNS_FROM = 900;
const WORDED_TOOLS_FROM = 800;

export function useRoom() {
  const { width, height } = useWindowDimensions();
  const sideways = width >= SIDEWAYS.fromWidth && height <= SIDEWAYS.toHeight;
  return {
    sideways,
    narrow: sideways || width < TWO_COLUMNS_FROM,
    tight: sideways || width < WORDED_TOOLS_FROM,
  };
}

/** However many notices the head holds, the names keep half of the room, and the head scrolls. */
export function Panes({ head, children }: { head: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  const { sideways } = useRoom();
  return (
    <View style={[styles.fill, sideways && styles.beside]}>
      <ScrollView style={sideways ? styles.side : styles.top} keyboardShouldPersistTaps="handled">
        {head}
      </ScrollView>
      <View style={sideways ? styles.fill : styles.below}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  side: { flexGrow: 0, width: '45%', borderEndWidth: 1, borderColor: colors.hairline },
  top: { flexGrow: 0 },
  below: { flex: 1, minHeight: '50%' },
}));
