import { MAX_INVITED_DAYS } from '@visitor-sign/core/invitations';
import { addDays } from '@visitor-sign/core/time';
import { useState } from 'react';
import { useStrings } from '@/i18n';
import { IconButton, makeStyles, Row, Segmented, Stack, Text, Touchable, useTheme } from '@/ui';
import { daysOf, formatCalendarDay } from '../describe';
import { strings } from './strings';
import type { PickedDays } from './values';

type DayPickerProps = { today: string; value: PickedDays; onChange(value: PickedDays): void };

const firstOfMonth = (day: string) => `${day.slice(0, 8)}01`;

/** The month's weeks from Monday, with the days of its neighbours that fill them. */
function weeksOf(month: string): string[][] {
  const weeks: string[][] = [];
  let monday = addDays(month, -((new Date(month).getUTCDay() + 6) % 7));
  for (; firstOfMonth(monday) <= month; monday = addDays(monday, 7))
    weeks.push(Array.from({ length: 7 }, (_, index) => addDays(monday, index)));
  return weeks;
}

const useStyles = makeStyles(({ colors, radius }) => ({
  cell: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  today: { borderWidth: 1, borderColor: colors.brass, borderRadius: radius },
  end: { borderRadius: radius },
  onEnd: { color: colors.onBrand },
}));

export function DayPicker({ today, value, onChange }: DayPickerProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { colors } = useTheme();
  const { validFrom, validTo } = value;
  const [several, setSeveral] = useState(validFrom !== validTo);
  const [month, setMonth] = useState(firstOfMonth(validFrom < today ? today : validFrom));
  const weeks = weeksOf(month);
  const tooFar = validTo === null ? addDays(validFrom, MAX_INVITED_DAYS) : null;

  function pick(day: string) {
    if (!several) return onChange({ validFrom: day, validTo: day });
    onChange(
      validTo === null && day >= validFrom ? { validFrom, validTo: day } : { validFrom: day, validTo: null },
    );
  }

  function cell(day: string) {
    const isEnd = day === validFrom || day === validTo;
    const picked = isEnd || (validTo !== null && day > validFrom && day < validTo);
    return (
      <Touchable
        key={day}
        aria-label={formatCalendarDay(day, 'dddd D MMMM YYYY')}
        aria-pressed={picked}
        accessibilityState={{ selected: picked }}
        disabled={day < today || (tooFar !== null && day >= tooFar)}
        fill={isEnd ? colors.brand : picked ? colors.sunken : undefined}
        style={[styles.cell, isEnd ? styles.end : day === today && styles.today]}
        onPress={() => pick(day)}
      >
        <Text
          tabular
          variant={isEnd ? 'strong' : 'body'}
          tone={firstOfMonth(day) === month ? 'ink' : 'muted'}
          style={isEnd && styles.onEnd}
        >
          {formatCalendarDay(day, 'D')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Stack gap="sm" role="group" aria-label={t('days')}>
      <Segmented
        label={t('days')}
        hideLabel
        value={several ? 'severalDays' : 'oneDay'}
        options={(['oneDay', 'severalDays'] as const).map((mode) => ({ value: mode, label: t(mode) }))}
        onChange={(mode) => {
          setSeveral(mode === 'severalDays');
          onChange({ validFrom, validTo: mode === 'severalDays' ? null : validFrom });
        }}
      />
      <Row justify="between">
        <IconButton
          icon="chevron-back"
          label={t('previousMonth')}
          disabled={month <= today}
          onPress={() => setMonth(firstOfMonth(addDays(month, -1)))}
        />
        <Text variant="strong" live>
          {formatCalendarDay(month, 'MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('nextMonth')}
          onPress={() => setMonth(firstOfMonth(addDays(month, 31)))}
        />
      </Row>
      <Stack>
        <Row aria-hidden padY="xs">
          {weeks[0]?.map((day) => (
            <Stack key={day} style={styles.cell}>
              <Text variant="hint">{formatCalendarDay(day, 'dd')}</Text>
            </Stack>
          ))}
        </Row>
        {weeks.map((week) => (
          <Row key={week[0]} align="stretch">
            {week.map(cell)}
          </Row>
        ))}
      </Stack>
      <Text variant="hint" align="center" live>
        {validTo === null
          ? t('pickLast', { day: daysOf({ validFrom, validTo: validFrom }) })
          : daysOf({ validFrom, validTo })}
      </Text>
    </Stack>
  );
}
