import { MAX_INVITED_DAYS } from '@visitor-sign/core/invitations';
import { addDays } from '@visitor-sign/core/time';
import { useState } from 'react';
import { Calendar } from '@/features/calendar';
import { useStrings } from '@/i18n';
import { Segmented, Stack, Text } from '@/ui';
import { daysOf } from '../describe';
import { strings } from './strings';
import type { PickedDays } from './values';

type DayPickerProps = { today: string; value: PickedDays; onChange(value: PickedDays): void };

export function DayPicker({ today, value, onChange }: DayPickerProps) {
  const t = useStrings(strings);
  const { validFrom, validTo } = value;
  const [several, setSeveral] = useState(validFrom !== validTo);

  function pick(day: string) {
    if (!several) return onChange({ validFrom: day, validTo: day });
    onChange(
      validTo === null && day >= validFrom ? { validFrom, validTo: day } : { validFrom: day, validTo: null },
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
      <Calendar
        today={today}
        from={validFrom}
        to={validTo}
        earliest={today}
        latest={validTo === null ? addDays(validFrom, MAX_INVITED_DAYS - 1) : undefined}
        onPick={pick}
      />
      <Text variant="hint" align="center" live>
        {validTo === null
          ? t('pickLast', { day: daysOf({ validFrom, validTo: validFrom }) })
          : daysOf({ validFrom, validTo })}
      </Text>
    </Stack>
  );
}
