import { firstOfMonth } from '@visitor-sign/core/log';
import { addDays, localTime } from '@visitor-sign/core/time';
import { useState } from 'react';
import { defineEnglish, useStrings } from '@/i18n';
import { IconButton, makeStyles, Row, Stack, Text, Touchable, useTheme } from '@/ui';

const strings = defineEnglish({ previousMonth: 'Previous month', nextMonth: 'Next month' });

export const formatCalendarDay = (day: string, pattern: string): string =>
  localTime(() => 0, Date.parse(day)).format(pattern);

/** The month's weeks from Monday, with the days of its neighbours that fill them. */
function weeksOf(month: string): string[][] {
  const weeks: string[][] = [];
  let monday = addDays(month, -((new Date(month).getUTCDay() + 6) % 7));
  for (; firstOfMonth(monday) <= month; monday = addDays(monday, 7))
    weeks.push(Array.from({ length: 7 }, (_, index) => addDays(monday, index)));
  return weeks;
}

interface CalendarProps {
  today: string;
  /** The picked days. It opens on the month of `from`. */
  from: string;
  to: string | null;
  /** The days that can be picked, both included. */
  earliest?: string;
  latest?: string;
  onPick(day: string): void;
}

export function Calendar({ today, from, to, earliest = '', latest = '9999', onPick }: CalendarProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { colors } = useTheme();
  const [month, setMonth] = useState(firstOfMonth(from < earliest ? earliest : from));
  const nextMonth = firstOfMonth(addDays(month, 31));
  const weeks = weeksOf(month);

  function cell(day: string) {
    const isEnd = day === from || day === to;
    const picked = isEnd || (to !== null && day > from && day < to);
    return (
      <Touchable
        key={day}
        aria-label={formatCalendarDay(day, 'dddd D MMMM YYYY')}
        aria-pressed={picked}
        accessibilityState={{ selected: picked }}
        disabled={day < earliest || day > latest}
        fill={isEnd ? colors.brand : picked ? colors.sunken : undefined}
        style={[styles.cell, isEnd ? styles.end : day === today && styles.today]}
        onPress={() => onPick(day)}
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
    <Stack gap="sm">
      <Row justify="between">
        <IconButton
          icon="chevron-back"
          label={t('previousMonth')}
          disabled={month <= earliest}
          onPress={() => setMonth(firstOfMonth(addDays(month, -1)))}
        />
        <Text variant="strong" live>
          {formatCalendarDay(month, 'MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('nextMonth')}
          disabled={nextMonth > latest}
          onPress={() => setMonth(nextMonth)}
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
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  cell: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  today: { borderWidth: 1, borderColor: colors.brass, borderRadius: radius },
  end: { borderRadius: radius },
  onEnd: { color: colors.onBrand },
}));
