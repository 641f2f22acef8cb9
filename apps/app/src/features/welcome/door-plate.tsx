import { Image, StyleSheet } from 'react-native';
import { Box } from '@/platform/elements';
import { makeStyles, useSafePadding } from '@/ui';
import type { Veil } from './veil';

const useStyles = makeStyles(({ colors, space, compact }) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  frame: {
    flex: 1,
    margin: compact ? space.sm : space.lg,
    borderWidth: 1,
    borderColor: colors.brass,
    opacity: 0.7,
  },
}));

/** The backdrop of a screen on the field: the account's picture, if any, and a thin brass frame. */
export function DoorPlate({ picture }: { picture?: Veil & { uri: string } }) {
  const styles = useStyles();
  return (
    <Box aria-hidden style={styles.layer}>
      {picture ? (
        <>
          <Box style={[styles.layer, { backgroundColor: picture.colour }]} />
          <Image source={{ uri: picture.uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
          <Box style={[styles.layer, { backgroundColor: picture.colour, opacity: picture.opacity }]} />
        </>
      ) : null}
      <Box style={[styles.layer, useSafePadding()]}>
        <Box style={styles.frame} />
      </Box>
    </Box>
  );
}
