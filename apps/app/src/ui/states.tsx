import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStrings } from '@/i18n';
import { type Action, Button } from './button';
import type { IconName } from './icon-paths';
import { Medallion } from './medallion';
import { Stack } from './stack';
import { strings } from './strings';
import { Text } from './text';
import { makeStyles, useTheme } from './theme-provider';

const useStyles = makeStyles(({ space, type }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.xxxl,
    paddingHorizontal: space.lg,
  },
  words: { maxWidth: type.body.fontSize * 28 },
}));

export type EmptyStateProps = {
  icon?: IconName;
  title: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
};

export function EmptyState({ icon = 'desk', title, message, action, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <Medallion name={icon} tone="brand" size={28} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="section" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button variant="secondary" {...action} />}
      {children}
    </View>
  );
}

export function LoadingState({ label }: { label?: string }) {
  const t = useStrings(strings);
  return (
    <View role="status" style={useStyles().state}>
      <View aria-hidden>
        <ActivityIndicator color={useTheme().colors.brand} />
      </View>
      <Text variant="hint" align="center">
        {label ?? t('loading')}
      </Text>
    </View>
  );
}

export type ErrorStateProps = { title?: string; message: string; onRetry?: () => void };

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const t = useStrings(strings);
  const action = onRetry && { label: t('retry'), icon: 'refresh' as const, onPress: onRetry };
  return (
    <View role="alert" style={{ flexGrow: 1 }}>
      <EmptyState icon="warning" title={title ?? t('failed')} message={message} action={action} />
    </View>
  );
}
