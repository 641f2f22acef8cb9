import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { PaneFrame } from '@/features/editor';
import { makeStyles, Text } from '@/ui';

/** A pane with no Save of its own, since each of its rows is changed by itself. */
export function ListPane({
  header,
  intro,
  children,
}: {
  header: ReactNode;
  intro: string;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <PaneFrame header={header}>
      <ScrollView>
        <View style={styles.content}>
          <Text tone="muted" style={styles.intro}>
            {intro}
          </Text>
          {children}
        </View>
      </ScrollView>
    </PaneFrame>
  );
}

const useStyles = makeStyles(({ space, compact, column }) => ({
  content: { gap: space.lg, padding: compact ? space.lg : space.xl },
  intro: { maxWidth: column },
}));
