import { Children, type ReactNode } from 'react';
import { makeStyles, Row, Stack } from '@/ui';

const useStyles = makeStyles(() => ({ part: { flexGrow: 1, flexShrink: 1, minWidth: 0 } }));

/** Its children side by side where each can have `least` points, and else one under the other. */
export function Pair({
  least = 140,
  gap = 'lg',
  children,
}: {
  least?: number;
  gap?: 'lg' | 'xl';
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Row gap={gap} wrap align="start">
      {Children.map(
        children,
        (child) => child && <Stack style={[styles.part, { flexBasis: least }]}>{child}</Stack>,
      )}
    </Row>
  );
}
