import type { OpeningSpan } from '@visitor-sign/core/buildings';
import { tidyTime } from '@visitor-sign/core/time';
import { View } from 'react-native';
import { useStrings } from '@/i18n';
import { Checkbox, FieldError, IconButton, makeStyles, Row, Stack, Text, TextField } from '@/ui';
import { strings } from './strings';

const WEEK = [1, 2, 3, 4, 5, 6, 0] as const;
const MOST_SPANS_A_DAY = 4;

interface OpeningHoursProps {
  value: OpeningSpan[];
  onChange(value: OpeningSpan[]): void;
  errorAt(index: number, end: 'from' | 'to'): string | undefined;
}

function Day({ day, value, onChange, errorAt }: OpeningHoursProps & { day: (typeof WEEK)[number] }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const name = t(`day${day}`);
  const spans = value.flatMap((span, index) => (span.day === day ? [{ span, index }] : []));
  const usual = value[0] ?? { from: '08:00', to: '18:00' };
  const setOpen = (open: boolean) =>
    onChange(open ? [...value, { ...usual, day }] : value.filter((span) => span.day !== day));

  const time = (index: number, text: string, end: 'from' | 'to', label: string) => {
    const set = (next: string) =>
      onChange(value.map((span, at) => (at === index ? { ...span, [end]: next } : span)));
    return (
      <View style={styles.time}>
        <TextField
          label={label}
          hideLabel
          maxLength={8}
          autofill={false}
          value={text}
          onChange={set}
          onBlur={() => set(tidyTime(text))}
        />
      </View>
    );
  };

  return (
    <Row align="start" wrap>
      <View style={styles.day}>
        <Checkbox label={name} value={spans.length > 0} onChange={setOpen} />
      </View>
      <Stack gap="xs" style={styles.spans}>
        {spans.length === 0 && <Text tone="muted">{t('closed')}</Text>}
        {spans.map(({ span, index }, position) => {
          const which = { day: position === 0 ? name : t('again', { day: name, number: position + 1 }) };
          const error = errorAt(index, 'from') ?? errorAt(index, 'to');
          return (
            <Stack key={which.day} gap="xs">
              <Row gap="xs">
                {time(index, span.from, 'from', t('opens', which))}
                <Text variant="hint">{t('to')}</Text>
                {time(index, span.to, 'to', t('closes', which))}
                {position === 0 ? (
                  <IconButton
                    icon="plus"
                    tone="muted"
                    label={t('addHours', which)}
                    disabled={spans.length === MOST_SPANS_A_DAY}
                    onPress={() => onChange([...value, { day, from: '', to: '' }])}
                  />
                ) : (
                  <IconButton
                    icon="close"
                    tone="muted"
                    label={t('removeHours', which)}
                    onPress={() => onChange(value.filter((_, at) => at !== index))}
                  />
                )}
              </Row>
              {error && <FieldError message={error} />}
            </Stack>
          );
        })}
      </Stack>
    </Row>
  );
}

export function OpeningHours(props: OpeningHoursProps) {
  return (
    <Stack gap="xs">
      {WEEK.map((day) => (
        <Day key={day} day={day} {...props} />
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ target }) => ({
  day: { width: 120 },
  spans: { minHeight: target, justifyContent: 'center' },
  time: { width: 74 },
}));
