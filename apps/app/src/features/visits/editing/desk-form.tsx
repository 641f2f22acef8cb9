import { useMutation } from '@tanstack/react-query';
import type { EntryPoint } from '@visitor-sign/core/buildings';
import { arrivalAtDesk, type Draft } from '@visitor-sign/core/flow';
import { type Form, triggeredRule } from '@visitor-sign/core/forms';
import type { ArrivalInput } from '@visitor-sign/core/visits';
import { isBlockedBy, type WatchEntry } from '@visitor-sign/core/watchlist';
import { type ReactNode, useEffect, useState } from 'react';
import { ApiError } from '@/api';
import { errorMessage, fetchList } from '@/features/console';
import { useSession } from '@/features/session';
import { DetailsForm, useDetailsForm } from '@/features/sign-in';
import { PassReminder } from '@/features/vaccination';
import { useStrings } from '@/i18n';
import { randomId } from '@/platform/ids';
import { toast } from '@/platform/toast';
import { ConfirmDialog, Notice, Text } from '@/ui';
import { useBuilding } from '../buildings';
import { nameOf } from '../describe';
import { DraftDialog } from './draft-dialog';
import { useHostSearch } from './host-search';
import { strings } from './strings';
import { useDeskSignIn } from './use-desk-sign-in';

interface DeskFormProps {
  form: Form;
  door: EntryPoint;
  initial: Draft | undefined;
  /** Sent along, unless the visit is an anonymous denial. */
  besides?: ArrivalInput;
  /** Known from an invitation, whose form does not ask for it. */
  invitedEmail?: string;
  choices(read: () => Draft): ReactNode;
  onClose(): void;
}

export function DeskForm({
  door,
  initial,
  besides,
  invitedEmail,
  choices,
  onClose,
  ...given
}: DeskFormProps) {
  const t = useStrings(strings);
  const { api, accountPath } = useSession();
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

  // The server hears no name with an anonymous denial, so the watchlist is checked here.
  const watchlist = useMutation({
    mutationFn: () => fetchList<WatchEntry>(api, `${accountPath}/watch-entries`, {}),
  });
  const submit = (closing?: string) =>
    anonymous
      ? watchlist.mutate(undefined, { onSuccess: (entries) => send(entries, closing) })
      : send([], closing);
  const failure = (anonymous && watchlist.error) || (!openVisitId && attempt.error);

  function send(entries: WatchEntry[], closing?: string) {
    const arrival = arrivalAtDesk(form, country, details.read(), {
      language: 'en',
      newId: randomId,
      isBlocked: (person) => isBlockedBy(entries, { ...person, email: person.email ?? invitedEmail ?? null }),
    });
    if (!arrival) return;
    attempt.mutate(
      { arrival: { ...arrival, ...(arrival.person && besides), entryPointId: door.id }, closing },
      { onError: (error) => details.showErrors(error instanceof ApiError ? error.fields : {}) },
    );
  }

  return (
    <DraftDialog
      wide
      title={t('signInTitle')}
      dirty={details.dirty || Boolean(initial?.person.name)}
      missing={details.missing}
      error={failure ? errorMessage(failure) : null}
      submit={{
        label: t(triggered?.rule.action === 'deny' ? 'recordDenial' : 'signIn'),
        busy: attempt.isPending || watchlist.isPending,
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
    </DraftDialog>
  );
}
