import type { ReactNode } from 'react';
import { Button, type ButtonProps, Divider, Row, Stack, StatusTag, type StatusTagProps, Text } from '@/ui';
import { t } from './strings';

interface CheckProps {
  label: string;
  value: string;
  /** Shows the value as a status. */
  tone?: StatusTagProps['tone'];
  /** What to do about a problem. */
  advice?: string | false | null;
  /** "Test" unless it has a label. */
  action?: Partial<ButtonProps> & Pick<ButtonProps, 'onPress'>;
  children?: ReactNode;
}

export function Check({ label, value, tone, advice, action, children }: CheckProps) {
  return (
    <>
      <Stack gap="sm" padY={action ? 'sm' : 'md'}>
        <Row justify="between" gap="lg">
          <Stack grow>
            <Text variant="hint">{label}</Text>
          </Stack>
          {tone ? (
            <StatusTag tone={tone} label={value} />
          ) : (
            <Text variant="label" align="end" tabular>
              {value}
            </Text>
          )}
          {action && (
            <Button
              variant="secondary"
              small
              label={t('test')}
              spokenLabel={t('testOf', { what: label })}
              {...action}
            />
          )}
        </Row>
        {advice ? (
          <Text variant="hint" tone="ink" live>
            {advice}
          </Text>
        ) : null}
        {children}
      </Stack>
      <Divider />
    </>
  );
}
