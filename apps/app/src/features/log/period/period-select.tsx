import { PRESETS, presetPeriod } from '@visitor-sign/core/log';
import { toIso } from '@visitor-sign/core/time';
import { useState } from 'react';
import { formatDateTime } from '@/features/console';
import { useStrings } from '@/i18n';
import { Select } from '@/ui';
import type { LogParams, LogView } from '../use-log-view';
import { describePeriod } from './describe';
import { DaysDialog, MomentDialog } from './dialogs';
import { strings } from './strings';

interface PeriodSelectProps {
  view: LogView;
  /** With a limit only ranges of days are offered. Without, also all dates and a single moment. */
  maxYears?: number;
}

export function PeriodSelect({ view, maxYears }: PeriodSelectProps) {
  const t = useStrings(strings);
  const { today, clock, period, preset, at } = view;
  const [asking, setAsking] = useState<'chooseDays' | 'chooseMoment'>();
  const close = () => setAsking(undefined);
  function choose(dates: LogParams) {
    close();
    view.setParams({ period: null, from: null, to: null, at: null, ...dates });
  }
  const own = at ? formatDateTime(at, clock) : !preset && period && describePeriod(period);
  const choices = [...PRESETS, 'all', 'chooseDays', 'chooseMoment'] as const;
  const offered = choices.filter((name) => !maxYears || (name !== 'all' && name !== 'chooseMoment'));
  return (
    <>
      <Select<string>
        hideLabel
        label={t('dates')}
        value={own ? 'own' : (preset ?? 'all')}
        options={[
          ...(own ? [{ value: 'own', label: own }] : []),
          ...offered.map((value) => ({ value, label: t(value) })),
        ]}
        onChange={(value) => {
          if (value === 'own') setAsking(at ? 'chooseMoment' : 'chooseDays');
          else if (value === 'chooseDays' || value === 'chooseMoment') setAsking(value);
          else choose({ period: value });
        }}
      />
      {asking === 'chooseDays' && (
        <DaysDialog
          today={today}
          initial={period ?? presetPeriod('today', today)}
          maxYears={maxYears}
          onPick={choose}
          onClose={close}
        />
      )}
      {asking === 'chooseMoment' && (
        <MomentDialog
          today={today}
          initial={at ?? toIso(Date.now())}
          clock={clock}
          onPick={(moment) => choose({ at: moment })}
          onClose={close}
        />
      )}
    </>
  );
}
