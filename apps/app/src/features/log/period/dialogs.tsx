import type { Building } from '@visitor-sign/core/buildings';
import { lengthOf, type Period } from '@visitor-sign/core/log';
import { instantOf, readTimeOfDay, toIso } from '@visitor-sign/core/time';
import { type ReactNode, useState } from 'react';
import { Calendar } from '@/features/calendar';
import { offsetsOf } from '@/features/console';
import { toWallTime } from '@/features/visits';
import { useStrings } from '@/i18n';
import { Button, Dialog, Row, Stack, Text, TextField } from '@/ui';
import { isDay } from './describe';
import { strings } from './strings';

interface FrameProps {
  title: string;
  /** Side by side, above the rest. */
  fields: [ReactNode, ReactNode];
  onShow(): void;
  onClose(): void;
  children: ReactNode;
}

function Frame({ title, fields, onShow, onClose, children }: FrameProps) {
  const t = useStrings(strings);
  const actions = (
    <>
      <Button variant="secondary" label={t('cancel')} onPress={onClose} />
      <Button label={t('show')} onPress={onShow} />
    </>
  );
  return (
    <Dialog open title={title} onClose={onClose} actions={actions}>
      <Row gap="md" align="start">
        <Stack grow>{fields[0]}</Stack>
        <Stack grow>{fields[1]}</Stack>
      </Row>
      {children}
    </Dialog>
  );
}

interface DaysProps {
  today: string;
  initial: Period;
  maxYears?: number;
  onPick(period: Period): void;
  onClose(): void;
}

/** Days are typed, or pressed in the calendar: the first, and then the last. */
export function DaysDialog({ today, initial, maxYears, onPick, onClose }: DaysProps) {
  const t = useStrings(strings);
  const [period, setPeriod] = useState(initial);
  const [begun, setBegun] = useState(false);
  const [tried, setTried] = useState(false);
  const { from, to } = period;

  function errorOf(end: keyof Period): string | undefined {
    if (!isDay(period[end])) return t('notADay', { example: today });
    if (end === 'from' || !isDay(from)) return undefined;
    if (to < from) return t('reversed');
    return maxYears && lengthOf(period) > maxYears * 366 ? t('tooLong', { years: maxYears }) : undefined;
  }
  const show = () => (errorOf('from') || errorOf('to') ? setTried(true) : onPick(period));
  function press(day: string) {
    setPeriod(!begun ? { from: day, to: day } : day < from ? { from: day, to: from } : { from, to: day });
    setBegun(!begun);
  }
  const field = (end: keyof Period) => (
    <TextField
      label={t(end)}
      value={period[end]}
      autofill={false}
      error={tried ? errorOf(end) : undefined}
      onSubmit={show}
      onChange={(typed) => {
        setPeriod({ ...period, [end]: typed.trim() });
        setBegun(false);
      }}
    />
  );
  const first = isDay(from) ? from : today;
  return (
    <Frame title={t('daysTitle')} fields={[field('from'), field('to')]} onShow={show} onClose={onClose}>
      <Calendar
        key={first.slice(0, 7)}
        today={today}
        from={first}
        to={isDay(to) ? to : null}
        onPick={press}
      />
    </Frame>
  );
}

interface MomentProps {
  today: string;
  initial: string;
  clock: Building | undefined;
  onPick(at: string): void;
  onClose(): void;
}

export function MomentDialog({ today, initial, clock, onPick, onClose }: MomentProps) {
  const t = useStrings(strings);
  const [{ day, time }, setWall] = useState(() => toWallTime(initial, offsetsOf(clock)));
  const [tried, setTried] = useState(false);
  const read = readTimeOfDay(time);
  const show = () =>
    isDay(day) && read ? onPick(toIso(instantOf(offsetsOf(clock), day, read))) : setTried(true);
  const shown = isDay(day) ? day : today;
  const dayField = (
    <TextField
      label={t('day')}
      value={day}
      autofill={false}
      error={tried && !isDay(day) ? t('notADay', { example: today }) : undefined}
      onSubmit={show}
      onChange={(typed) => setWall({ day: typed.trim(), time })}
    />
  );
  const timeField = (
    <TextField
      label={t('time')}
      value={time}
      autofill={false}
      error={tried && !read ? t('notATime') : undefined}
      onSubmit={show}
      onChange={(typed) => setWall({ day, time: typed })}
    />
  );
  return (
    <Frame title={t('momentTitle')} fields={[dayField, timeField]} onShow={show} onClose={onClose}>
      {clock && <Text variant="hint">{t('onClockOf', { building: clock.name })}</Text>}
      <Calendar
        key={shown.slice(0, 7)}
        today={today}
        from={shown}
        to={shown}
        latest={today}
        onPick={(picked) => setWall({ day: picked, time })}
      />
    </Frame>
  );
}
