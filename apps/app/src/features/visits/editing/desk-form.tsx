import type { EntryPoint } from '@visitor-sign/core/buildings';
import { arrivalAtDesk, type Draft } from '@visitor-sign/core/flow';
import { type Form, triggeredRule } from '@visitor-sign/core/forms';
import type { ArrivalInput } from '@visitor-sign/core/visits';
import { type ReactNode, useEffect, useState } from 'react';
import { ApiError } from '@/api';
import { errorMessage } from '@/features/console';
import { DetailsForm, useDetailsForm } from '@/features/sign-in';
import { PassReminder } from '@/features/vaccination';
import { useStrings } from '@/i18n';
import { randomId } from '@/platform/ids';
import { toast } from '@/platform/toast';
import { ConfirmDialog, Notice, Text } from '@/ui';
import { useBuilding } from '../buildings';
import { nameOf } from '../describe';
import { FormDialog } from './form-dialog';
import { useHostSearch } from './host-search';
import { strings } from './strings';
import { useDeskSignIn } from './use-desk-sign-in';

interface DeskFormProps {
  form: Form;
  door: EntryPoint;
  initial: Draft | undefined;
  /** Sent along, unless the visit is an anonymous denial. */
  besides?: ArrivalInput;
  choices(read: () => Draft): ReactNode;
  onClose(): void;
}

export function DeskForm({ door, initial, besides, choices, onClose, ...given }: DeskFormProps) {
  const t = useStrings(strings);
  // An admin's change never lands in the middle of a form.
  const [form] = useState(given.form);
  const country = useBuilding(door.buildingId)?.country ?? null;
  const details = useDetailsForm({ form, initial, country });
  const { attempt, openVisitId } = useDeskSignIn((visit) => {
    toast(t(visit.status, { name: nameOf(visit) }), visit.status === 'signedIn' ? 'done' : 'error');
    onClose();
  });

  // After mounting, since the dialog that this one replaces hands the focus back as it goes.
  const { setFocus } = details;
  useEffect(() => setFocus('person.name'), [setFocus]);

  const triggered = triggeredRule(form.fields, details.read().answers);
  const anonymous = triggered?.field.checkOnly;
  const { signature, photo } = form.type;

  function submit(closing?: string) {
    const arrival = arrivalAtDesk(form, country, details.read(), { language: 'en', newId: randomId });
    if (!arrival) return;
    attempt.mutate(
      { arrival: { ...arrival, ...(arrival.person && besides), entryPointId: door.id }, closing },
      { onError: (error) => details.showErrors(error instanceof ApiError ? error.fields : {}) },
    );
  }

  return (
    <FormDialog
      wide
      title={t('signInTitle')}
      dirty={details.dirty || Boolean(initial?.person.name)}
      missing={details.missing}
      error={attempt.error && !openVisitId ? errorMessage(attempt.error) : null}
      submit={{
        label: t(triggered?.rule.action === 'deny' ? 'recordDenial' : 'signIn'),
        busy: attempt.isPending,
        onPress: () => submit(),
      }}
      onClose={onClose}
    >
      {choices(details.read)}
      <DetailsForm details={details} searchHosts={useHostSearch(door.buildingId)} />
      {triggered?.rule.action === 'deny' && (
        <Notice tone="caution" title={t('turnsAway')} message={anonymous ? t('turnsAwayHelp') : undefined} />
      )}
      {form.type.vaccCheck && <PassReminder days={form.type.vaccToleranceDays} />}
      {(form.agreements.length > 0 || signature || photo === 'required') && (
        <Text variant="hint">{t('skipsSteps')}</Text>
      )}
      <ConfirmDialog
        open={openVisitId !== undefined}
        title={t('signOutFirst')}
        message={t('alreadyIn')}
        confirmLabel={t('signOutAndContinue')}
        cancelLabel={t('staySignedIn')}
        onConfirm={() => submit(openVisitId)}
        onCancel={attempt.reset}
      />
    </FormDialog>
  );
}
