import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '@/ui';

/** The sheet beside or over a list, with its title at the top. */
export function PaneFrame({ header, children, ...view }: ViewProps & { header?: ReactNode }) {
  const styles = useStyles();
  return (
    <View {...view} style={styles.pane}>
      {header ? <View style={styles.header}>{header}</View> : null}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, compact }) => ({
  pane: {
    flex: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    // On a phone it takes the page's margins too.
    ...(compact
      ? { marginHorizontal: -space.lg, borderTopWidth: 1 }
      : { marginBottom: space.xl, borderWidth: 1, borderRadius: radius }),
  },
  header: { borderColor: colors.hairline, borderBottomWidth: 1, padding: space.xs },
}));
