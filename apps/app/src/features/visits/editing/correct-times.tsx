import { localDay } from '@visitor-sign/core/time';
import type { Visit } from '@visitor-sign/core/visits';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { errorMessage, formatDay, offsetsOf } from '@/features/console';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Row, Stack, Text } from '@/ui';
import { FormSelect, FormTextField } from '@/ui/form';
import { useBuilding } from '../buildings';
import { nameOf } from '../describe';
import { useVisitWrites } from '../visit-actions';
import { DraftDialog } from './draft-dialog';
import { strings } from './strings';
import { daysAround, fromWallTime, toWallTime } from './wall-time';

interface CorrectTimesProps {
  visit: Visit;
  /** Saving also takes the visit off the review list. */
  reviewing?: boolean;
  onClose(): void;
}

export function CorrectTimes({ visit, reviewing, onClose }: CorrectTimesProps) {
  const t = useStrings(strings);
  const { change } = useVisitWrites();
  const building = useBuilding(visit.buildingId);
  // What the form was filled from, whatever arrives while it is open.
  const [{ inAt, outAt, offsets }] = useState({ ...visit, offsets: offsetsOf(building) });
  const initial = { in: toWallTime(inAt, offsets), out: toWallTime(outAt ?? inAt, offsets) };
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: initial });

  const save = handleSubmit(async (typed) => {
    const refuse = (end: 'in' | 'out', message: string) =>
      setError(`${end}.time`, { message }, { shouldFocus: true });
    const inFuture = (next: string, was: string) => next !== was && Date.parse(next) > Date.now();
    const newIn = fromWallTime(typed.in, offsets, inAt);
    const newOut = outAt && fromWallTime(typed.out, offsets, outAt);
    if (!newIn) return refuse('in', t('notATime'));
    if (inFuture(newIn, inAt)) return refuse('in', t('inFuture'));
    if (outAt) {
      if (!newOut) return refuse('out', t('notATime'));
      if (inFuture(newOut, outAt)) return refuse('out', t('inFuture'));
      if (Date.parse(newOut) < Date.parse(newIn)) return refuse('out', t('outBeforeIn'));
    }
    try {
      await change(visit.id, {
        ...(newIn !== inAt && { inAt: newIn }),
        ...(newOut && newOut !== outAt && { outAt: newOut }),
        ...(reviewing && { needsReview: false }),
      });
      toast(t('saved'));
      onClose();
    } catch (error) {
      setError('root.server', { message: errorMessage(error) });
    }
  });

  const today = localDay(offsets, Date.now());
  const ends = outAt ? (['in', 'out'] as const) : (['in'] as const);
  return (
    <DraftDialog
      title={t('timesTitle', { name: nameOf(visit) })}
      dirty={formState.isDirty}
      error={formState.errors.root?.server?.message}
      submit={{ label: t('save'), busy: formState.isSubmitting, onPress: () => void save() }}
      onClose={onClose}
    >
      {ends.map((end) => (
        <Row key={end} gap="md" align="start">
          <Stack grow>
            <FormSelect
              control={control}
              name={`${end}.day`}
              label={t(`${end}Day`)}
              options={daysAround(initial[end].day, today).map((day) => ({
                value: day,
                label: formatDay(day),
              }))}
            />
          </Stack>
          <Stack grow>
            <FormTextField
              control={control}
              name={`${end}.time`}
              label={t(`${end}Time`)}
              autofill={false}
              onSubmit={() => void save()}
            />
          </Stack>
        </Row>
      ))}
      {building && <Text variant="hint">{t('zone', { zone: building.timezone })}</Text>}
    </DraftDialog>
  );
}
