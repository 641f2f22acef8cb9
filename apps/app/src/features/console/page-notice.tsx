import type { ReactNode } from 'react';
import { type Action, Icon, IconButton, type IconName, makeStyles, Row, Text, useTheme } from '@/ui';
import { wash } from '@/ui/palette';

interface PageNoticeProps {
  tone: 'good' | 'caution';
  icon: IconName;
  title: string;
  message: string;
  dismiss?: Action;
  children?: ReactNode;
}

/** A slim strip across the top of whichever page is open. */
export function PageNotice({ tone, icon, title, message, dismiss, children }: PageNoticeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row role="status" gap="md" style={[styles.strip, { backgroundColor: wash(colors[tone], colors) }]}>
      <Icon name={icon} tone={tone} />
      <Text lines={3} style={styles.words}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {`\u2003${message}`}
      </Text>
      {children}
      {dismiss && <IconButton icon="close" tone="muted" label={dismiss.label} onPress={dismiss.onPress} />}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space, compact, target }) => ({
  strip: {
    minHeight: target,
    paddingStart: compact ? space.lg : space.xxl,
    paddingEnd: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  words: { flexGrow: 1, paddingVertical: space.sm },
}));
