import { Box } from '@/platform/elements';
import { Icon } from './icon';
import { makeStyles, useTheme } from './theme-provider';

const useStyles = makeStyles(({ colors, radius, icon }) => {
  const side = icon + 2;
  return {
    mark: {
      width: side,
      height: side,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderRadius: radius,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    on: { borderColor: colors.brand, backgroundColor: colors.brand },
    round: { borderRadius: side },
    chosen: { borderColor: colors.brand },
    dot: { width: side - 10, height: side - 10, borderRadius: side, backgroundColor: colors.brand },
    track: { width: side * 2, height: side + 2, paddingHorizontal: 3, alignItems: 'flex-start' },
    trackOn: { alignItems: 'flex-end' },
    thumb: { width: side - 6, height: side - 6, borderRadius: radius - 1, backgroundColor: colors.outline },
    thumbOn: { backgroundColor: colors.onBrand },
  };
});

export type MarkKind = 'checkbox' | 'radio' | 'switch';

/** The drawn part of a checkbox, radio button or switch. */
export function Mark({ kind, on }: { kind: MarkKind; on: boolean }) {
  const styles = useStyles();
  const { icon } = useTheme();
  if (kind === 'radio') {
    return (
      <Box style={[styles.mark, styles.round, on && styles.chosen]}>{on && <Box style={styles.dot} />}</Box>
    );
  }
  if (kind === 'switch') {
    return (
      <Box style={[styles.mark, styles.track, on && [styles.on, styles.trackOn]]}>
        <Box style={[styles.thumb, on && styles.thumbOn]} />
      </Box>
    );
  }
  return (
    <Box style={[styles.mark, on && styles.on]}>
      {on && <Icon name="check" tone="onBrand" size={icon - 4} />}
    </Box>
  );
}
