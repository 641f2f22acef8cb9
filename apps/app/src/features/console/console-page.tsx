import type { Role } from '@visitor-sign/core/users';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { webOnly } from '@/platform/access';
import { usePageTitle } from '@/platform/page-title';
import { EmptyState, Heading, makeStyles, Row, Stack, Text, useTheme } from '@/ui';
import { strings } from './strings';

const NEEDS = { reception: 'needsReception', admin: 'needsAdmin', owner: 'needsOwner' } as const;

interface ConsolePageProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** For a lower role the actions and children are not mounted, so they ask the server for nothing. */
  least?: Role;
  /** Off for a page whose parts scroll by themselves. */
  scroll?: boolean;
  children: ReactNode;
}

export function ConsolePage({
  title,
  subtitle,
  actions,
  least = 'employee',
  scroll = true,
  children,
}: ConsolePageProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { compact } = useTheme();
  const { can } = useSession();
  const refusal = least === 'employee' || can(least) ? null : t(NEEDS[least]);
  usePageTitle(title);

  const explanation = subtitle && !refusal ? <Text tone="muted">{subtitle}</Text> : null;
  const content = (
    <>
      <Stack gap="xs">
        <Row gap="md" align="center" justify="between" wrap={compact}>
          <Stack gap="xs" style={styles.titles}>
            <Heading level={1}>{title}</Heading>
            {!compact && explanation}
          </Stack>
          {actions && !refusal && <Row gap="sm">{actions}</Row>}
        </Row>
        {compact && explanation}
      </Stack>
      {refusal ? <EmptyState icon="lock" title={t('notPermitted')} message={refusal} /> : children}
    </>
  );

  if (!scroll)
    return (
      <View style={styles.frame}>
        <View style={[styles.fill, styles.content, styles.floor]}>{content}</View>
      </View>
    );
  return (
    <ScrollView
      style={styles.fill}
      contentContainerStyle={[styles.content, styles.scrolled]}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      {content}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space, compact }) => ({
  fill: { flex: 1 },
  // In a very low or zoomed browser window the page scrolls as a whole, so that its list keeps some rows.
  frame: { flex: 1, ...webOnly({ overflowY: 'auto' }) },
  floor: webOnly({ minHeight: 400 }),
  content: {
    gap: space.lg,
    paddingHorizontal: compact ? space.lg : space.xxl,
    paddingTop: compact ? space.lg : space.xl,
  },
  scrolled: { paddingBottom: space.xxl },
  titles: { flexShrink: 1 },
}));
