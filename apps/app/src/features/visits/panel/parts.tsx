import type { ReactNode } from 'react';
import { type Action, Button, Heading, makeStyles, Row, Stack, Text } from '@/ui';

export function Part({
  title,
  action,
  children,
}: {
  title: string;
  action?: Action | false;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Stack gap="sm" padY="lg" style={styles.part}>
      <Row justify="between">
        <Heading level={3} variant="caps">
          {title}
        </Heading>
        {action && <Button variant="quiet" small {...action} style={styles.action} />}
      </Row>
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

const useStyles = makeStyles(({ colors, space }) => ({
  part: { borderTopWidth: 1, borderColor: colors.hairline },
  // A full-size target that leaves the heading's line as low as the others.
  action: { marginVertical: -space.md, marginEnd: -space.md },
  label: { minWidth: 64, flexShrink: 0 },
  value: { flex: 1, minWidth: 0 },
}));
