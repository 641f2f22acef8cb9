import type { ReactNode } from 'react';
import { Heading, makeStyles, Row, Stack, Text } from '@/ui';

interface PageSectionProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  children: ReactNode;
}

/** A titled part of a page that is read from top to bottom. */
export function PageSection({ title, hint, action, children }: PageSectionProps) {
  const styles = useStyles();
  return (
    <Stack gap="md" style={styles.section}>
      <Row gap="md" justify="between">
        <Stack grow gap="xs">
          <Heading level={2}>{title}</Heading>
          {hint && <Text tone="muted">{hint}</Text>}
        </Stack>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

interface RuledRowProps {
  actions?: ReactNode;
  /** What an action found. It goes under the row, so that no button moves when it comes. */
  outcome?: ReactNode;
  children: ReactNode;
}

/** One row of a list between hairlines. Its actions drop below the text where there is no room beside it. */
export function RuledRow({ actions, outcome, children }: RuledRowProps) {
  const styles = useStyles();
  return (
    <Stack gap="sm" padY="md" style={styles.row}>
      <Row gap="md" wrap>
        <Stack gap="xs" style={styles.words}>
          {children}
        </Stack>
        {actions && (
          <Row gap="sm" wrap style={styles.actions}>
            {actions}
          </Row>
        )}
      </Row>
      {outcome}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  section: { maxWidth: 920, paddingTop: space.lg },
  row: { borderTopWidth: 1, borderColor: colors.hairline },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 230 },
  actions: { flexShrink: 1 },
}));
