import { useMutation } from '@tanstack/react-query';
import { type Form, storableAnswers } from '@visitor-sign/core/forms';
import type { AskMode } from '@visitor-sign/core/visitor-types';
import type { VisitDetail } from '@visitor-sign/core/visits';
import { useState } from 'react';
import { ApiError } from '@/api';
import { errorMessage, Loaded, useList } from '@/features/console';
import { DetailsForm, useDetailsForm } from '@/features/sign-in';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Text } from '@/ui';
import { useBuilding } from '../buildings';
import { nameOf } from '../describe';
import { useVisitWrites } from '../visit-actions';
import { DraftDialog } from './draft-dialog';
import { useHostSearch } from './host-search';
import { strings } from './strings';

type Props = { visit: VisitDetail; onClose(): void };

export function CorrectDetails({ visit, onClose }: Props) {
  const t = useStrings(strings);
  const forms = useList('forms', { buildingId: visit.buildingId });
  const form = forms.data?.find(({ type }) => type.id === visit.visitorTypeId);
  if (form) return <DetailsDialog visit={visit} current={form} onClose={onClose} />;
  return (
    <DraftDialog wide title={t('detailsTitle', { name: nameOf(visit) })} onClose={onClose}>
      <Loaded query={forms}>{() => <Text>{t('typeGone')}</Text>}</Loaded>
    </DraftDialog>
  );
}

/** Only the questions that this visitor was asked and whose answers are kept. Every contact detail can be edited. */
function forCorrection(form: Form, visit: VisitDetail): Form {
  const { type, fields } = form;
  const open = (mode: AskMode) => (mode === 'off' ? 'optional' : mode);
  return {
    ...form,
    type: {
      ...type,
      host: open(type.host),
      email: open(type.email),
      phone: open(type.phone),
      company: open(type.company),
    },
    fields: fields.filter(
      ({ id, checkOnly }) => !checkOnly && visit.questions.some(({ fieldId }) => fieldId === id),
    ),
  };
}

function DetailsDialog({ visit, current, onClose }: Props & { current: Form }) {
  const t = useStrings(strings);
  const { change } = useVisitWrites();
  const [form] = useState(() => forCorrection(current, visit));
  const { hostUserId, hostName } = visit;
  const details = useDetailsForm({
    form,
    country: useBuilding(visit.buildingId)?.country ?? null,
    initial: {
      ...(visit.person && { person: visit.person }),
      host: hostUserId ? { id: hostUserId, name: hostName ?? '' } : null,
      answers: visit.answers,
    },
  });
  const [before] = useState(details.read);

  const save = useMutation({
    mutationFn() {
      const { person, host, answers } = details.read();
      const differs = (a: unknown, b: unknown) => JSON.stringify(a) !== JSON.stringify(b);
      // Answers to questions that the type has since dropped stay as they were given.
      const retired = Object.entries(visit.answers).filter(
        ([id]) => !form.fields.some((field) => field.id === id),
      );
      return change(visit.id, {
        ...(differs(person, before.person) && { person }),
        ...(host?.id !== before.host?.id && { hostUserId: host?.id ?? null }),
        ...(differs(answers, before.answers) && {
          answers: { ...Object.fromEntries(retired), ...storableAnswers(form.fields, answers) },
        }),
      });
    },
    onSuccess() {
      toast(t('saved'));
      onClose();
    },
    onError: (error) => details.showErrors(error instanceof ApiError ? error.fields : {}),
  });

  return (
    <DraftDialog
      wide
      title={t('detailsTitle', { name: nameOf(visit) })}
      dirty={details.dirty}
      missing={details.missing}
      error={save.error && errorMessage(save.error)}
      submit={{
        label: t('save'),
        busy: save.isPending,
        onPress: () => (details.dirty ? save.mutate() : onClose()),
      }}
      onClose={onClose}
    >
      <DetailsForm details={details} searchHosts={useHostSearch(visit.buildingId)} />
    </DraftDialog>
  );
}
