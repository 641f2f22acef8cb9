import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { announce } from '@/platform/access';
import { type Action, Button } from './button';
import { Icon } from './icon';
import type { IconName } from './icon-paths';
import { wash } from './palette';
import { Row, Stack } from './stack';
import { Text } from './text';
import { toneColor } from './theme';
import { makeStyles, useTheme } from './theme-provider';

const icons = { info: 'info', good: 'check-circle', caution: 'warning', danger: 'warning' } as const;

export type NoticeProps = {
  tone?: keyof typeof icons;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
};

const useStyles = makeStyles(({ space, radius, type }) => ({
  notice: { borderWidth: 1, borderRadius: radius, paddingHorizontal: space.lg, paddingVertical: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  icon: { height: type.body.lineHeight, justifyContent: 'center' },
  dot: { width: 7, height: 7, transform: [{ rotate: '45deg' }] },
}));

export function Notice({ tone = 'info', icon, title, message, action, children }: NoticeProps) {
  const styles = useStyles();
  const theme = useTheme();
  const color = toneColor(theme.colors, tone === 'info' ? 'muted' : tone);
  const urgent = tone === 'danger' ? (message ?? title) : undefined;
  useEffect(() => {
    if (urgent) announce(urgent);
  }, [urgent]);
  const look = {
    borderColor: tone === 'info' ? theme.colors.hairline : color,
    backgroundColor: theme.onField ? theme.colors.sunken : wash(color, theme.colors),
  };
  return (
    <Row role={tone === 'danger' ? 'alert' : 'status'} gap="md" wrap style={[styles.notice, look]}>
      <Row gap="md" align="start" style={styles.words}>
        <View style={styles.icon}>
          <Icon name={icon ?? icons[tone]} color={color} />
        </View>
        <Stack grow gap="xs">
          {title ? <Text variant="strong">{title}</Text> : null}
          {message ? <Text>{message}</Text> : null}
          {children}
        </Stack>
      </Row>
      {action && <Button variant="secondary" small {...action} />}
    </Row>
  );
}

export type StatusTagProps = { tone?: 'neutral' | 'good' | 'caution' | 'danger'; label: string };

export function StatusTag({ tone = 'neutral', label }: StatusTagProps) {
  const shade = tone === 'neutral' ? 'muted' : tone;
  const backgroundColor = toneColor(useTheme().colors, shade);
  return (
    <Row gap="sm">
      <View style={[useStyles().dot, { backgroundColor }]} />
      <Text variant="label" tone={shade}>
        {label}
      </Text>
    </Row>
  );
}
