import { type ReactNode, useId } from 'react';
import { useStrings } from '@/i18n';
import { webOnly } from '@/platform/access';
import { Icon } from './icon';
import { Row, Stack } from './stack';
import { strings } from './strings';
import { Text } from './text';
import { makeStyles } from './theme-provider';

export type FieldProps = {
  label: string;
  hint?: string;
  error?: string;
  /** Told to screen readers. */
  required?: boolean;
  /** Shows "Optional" beside the label. */
  optional?: boolean;
  disabled?: boolean;
  /** Keeps the label for screen readers only, as in a row of filters. */
  hideLabel?: boolean;
};

export type Option<Value extends string = string> = {
  value: Value;
  label: string;
  detail?: string;
  disabled?: boolean;
};

/** The box that text fields and selects share. */
export const useInputStyles = makeStyles(({ colors, space, radius, target, density }) => ({
  box: {
    minHeight: target,
    paddingHorizontal: density === 'visitor' ? space.lg : space.md,
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    outlineColor: colors.brand,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  disabled: { backgroundColor: colors.sunken, borderColor: colors.hairline, color: colors.inkMuted },
}));

type FrameProps = FieldProps & {
  counter?: string;
  /** Gets the props that tie the control to its label, hint and error. */
  children: (access: object) => ReactNode;
};

export function Field({ label, hint, error, optional, hideLabel, counter, children }: FrameProps) {
  const t = useStrings(strings);
  const notesId = useId();
  const hasNotes = Boolean(error || hint || counter);
  const access = {
    'aria-label': label,
    accessibilityHint: error || hint,
    ...webOnly({
      'aria-describedby': hasNotes ? notesId : undefined,
      'aria-invalid': error ? true : undefined,
    }),
  };
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Row gap="sm" justify="between" align="baseline">
          <Text variant="label">{label}</Text>
          {optional && <Text variant="hint">{t('optional')}</Text>}
        </Row>
      )}
      {children(access)}
      {hasNotes && (
        <Row id={notesId} gap="md" align="start">
          <Stack grow gap="xs">
            {error ? <FieldError message={error} /> : null}
            {hint ? <Text variant="hint">{hint}</Text> : null}
          </Stack>
          {counter ? (
            <Text variant="hint" tabular>
              {counter}
            </Text>
          ) : null}
        </Row>
      )}
    </Stack>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <Row role="alert" gap="xs">
      <Icon name="warning" tone="danger" size={16} />
      <Text variant="hint" tone="danger" live>
        {message}
      </Text>
    </Row>
  );
}
