import type { ReactNode } from 'react';
import { Heading, makeStyles, Row, Stack, Text } from '@/ui';

export function Part({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap="sm" padY="lg" style={useStyles().part}>
      <Heading level={3} variant="caps">
        {title}
      </Heading>
      {children}
    </Stack>
  );
}

/** A label beside its value. Without a value it is left out. */
export function Fact({ label, value }: { label: string; value: string | null | undefined | false }) {
  const styles = useStyles();
  if (!value) return null;
  return (
    <Row gap="md" align="start">
      <Text tone="muted" tabular style={styles.label}>
        {label}
      </Text>
      <Text selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  part: { borderTopWidth: 1, borderColor: colors.hairline },
  label: { width: 92, flexShrink: 0 },
  value: { flex: 1, minWidth: 0 },
}));
