import { Image, StyleSheet, View } from 'react-native';
import { makeStyles, useSafePadding } from '@/ui';

const useStyles = makeStyles(({ colors, space, compact }) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  // Dense enough that text keeps its contrast over any picture.
  veil: { backgroundColor: colors.field, opacity: 0.82 },
  frame: {
    flex: 1,
    margin: compact ? space.sm : space.lg,
    borderWidth: 1,
    borderColor: colors.brass,
    opacity: 0.7,
  },
}));

/** The backdrop of a screen on the field: the account's picture, if any, and a thin brass frame. */
export function DoorPlate({ pictureUri }: { pictureUri?: string | null }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.layer}>
      {pictureUri ? (
        <>
          <Image source={{ uri: pictureUri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
          <View style={[styles.layer, styles.veil]} />
        </>
      ) : null}
      <View style={[styles.layer, useSafePadding()]}>
        <View style={styles.frame} />
      </View>
    </View>
  );
}
