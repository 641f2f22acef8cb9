import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Heading, makeStyles, Stack, Text } from '@/ui';

interface SectionProps {
  title: string;
  hint?: string;
  /** 3 under an editor's title, or 2 where the page's is the only one. */
  level?: 2 | 3;
  children?: ReactNode;
}

/** A ruled group of an editor's inputs. */
export function Section({ title, hint, level = 3, children }: SectionProps) {
  return (
    <View role="group" aria-label={title} style={useStyles().section}>
      <Stack gap="xs">
        <Heading level={level} variant="caps">
          {title}
        </Heading>
        {hint ? <Text variant="hint">{hint}</Text> : null}
      </Stack>
      {children}
    </View>
  );
}

/** Inputs side by side, or one above the other where there is no room. */
export function Columns({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  section: {
    gap: space.md,
    marginTop: space.sm,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
}));
