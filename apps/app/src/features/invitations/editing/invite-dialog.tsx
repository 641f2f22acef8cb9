import {
  type BatchResult,
  type Invitation,
  type Invitee,
  type InvitingPlace,
  writeInvitees,
} from '@visitor-sign/core/invitations';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { errorMessage, Loaded, useAccountQuery } from '@/features/console';
import { FromFileButton, InviteesFromFile } from '@/features/imports';
import { useSession } from '@/features/session';
import { HostPicker } from '@/features/sign-in';
import { DraftDialog, useHostSearch } from '@/features/visits';
import { languageNames, languages, useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Button, Dialog, Select, Stack, Text, useTheme } from '@/ui';
import { FormSelect, FormTextField } from '@/ui/form';
import { DayPicker } from './day-picker';
import { Pair } from './pair';
import { PeopleInput } from './people-input';
import { strings } from './strings';
import { useInviteForm } from './use-invite-form';
import { startingValues, todayAt } from './values';

interface InviteDialogProps {
  buildingId?: string;
  /** An invitation to start from: the one to change, or else one to send anew. */
  from?: Invitation;
  changing?: boolean;
  onClose(): void;
}

const optionsOf = (named: { id: string; name: string }[]) =>
  named.map(({ id, name }) => ({ value: id, label: name }));

function Skipped({ skipped, onClose }: Pick<BatchResult, 'skipped'> & { onClose(): void }) {
  const t = useStrings(strings);
  return (
    <Dialog
      open
      title={t('skippedTitle', { count: skipped.length })}
      onClose={onClose}
      actions={<Button label={t('close')} onPress={onClose} />}
    >
      {skipped.map(({ email, message }) => (
        <Stack key={email}>
          <Text variant="strong">{email}</Text>
          <Text variant="hint">{message}</Text>
        </Stack>
      ))}
    </Dialog>
  );
}

function InviteForm({
  places,
  first,
  from,
  changing = false,
  onClose,
}: InviteDialogProps & { places: InvitingPlace[]; first: InvitingPlace }) {
  const t = useStrings(strings);
  const { compact } = useTheme();
  const { me, can } = useSession();
  const start = startingValues(first, { id: me.user.id, name: me.user.name }, from, changing);
  const { form, values, read, timeError, missing, send } = useInviteForm(start, changing ? from : undefined);
  const { control, setValue, formState } = form;
  const place = places.find(({ id }) => id === values.buildingId) ?? first;
  const [fromFile, setFromFile] = useState(false);
  const searchHosts = useHostSearch(place.id);

  function onSuccess({ items, skipped }: BatchResult) {
    if (items.length > 0) toast(changing ? t('saved') : t('sent', { count: items.length }), 'done');
    if (skipped.length === 0) onClose();
  }
  function moveTo(buildingId: string) {
    setValue('buildingId', buildingId, { shouldDirty: true });
    setValue('visitorTypeId', places.find(({ id }) => id === buildingId)?.types[0]?.id ?? null);
  }

  function addFromFile(invitees: Invitee[], day: string | null) {
    const list = `${values.people.list}\n${writeInvitees(invitees)}`.trim();
    setValue('people', { ...values.people, list }, { shouldDirty: true });
    if (day) setValue('days', { validFrom: day, validTo: day });
  }

  if (fromFile) return <InviteesFromFile onPick={addFromFile} onClose={() => setFromFile(false)} />;
  if (send.data?.skipped.length) return <Skipped skipped={send.data.skipped} onClose={onClose} />;
  // In one column the days, which everyone picks, come before it.
  const note = (
    <FormTextField control={control} name="note" label={t('note')} optional multiline maxLength={500} />
  );
  const label = changing ? t('save') : t('send', { count: Math.max(1, read.invitees.length) });
  return (
    <DraftDialog
      wide
      title={t(changing ? 'changeTitle' : 'inviteTitle')}
      dirty={formState.isDirty}
      missing={missing}
      error={send.error && errorMessage(send.error)}
      submit={{ label, busy: send.isPending, onPress: () => send.mutate(undefined, { onSuccess }) }}
      onClose={onClose}
    >
      <Pair least={300} gap="xl">
        <Stack gap="lg">
          <Controller
            control={control}
            name="people"
            render={({ field }) => (
              <PeopleInput value={field.value} onChange={field.onChange} {...{ read, changing }} />
            )}
          />
          {values.people.mode === 'list' && <FromFileButton onPress={() => setFromFile(true)} />}
          {can('reception') && (
            <Controller
              control={control}
              name="host"
              render={({ field }) => (
                <HostPicker
                  label={t('host')}
                  required
                  search={searchHosts}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          )}
          {(places.length > 1 || place.types.length > 1) && (
            <Pair>
              {places.length > 1 && (
                <Select
                  label={t('building')}
                  options={optionsOf(places)}
                  value={place.id}
                  onChange={moveTo}
                />
              )}
              {place.types.length > 1 && (
                <FormSelect
                  control={control}
                  name="visitorTypeId"
                  label={t('type')}
                  options={optionsOf(place.types)}
                />
              )}
            </Pair>
          )}
          {!compact && note}
        </Stack>
        <Stack gap="lg">
          <Controller
            control={control}
            name="days"
            render={({ field }) => (
              <DayPicker today={todayAt(place)} value={field.value} onChange={field.onChange} />
            )}
          />
          <Pair>
            <FormTextField
              control={control}
              name="time"
              label={t('time')}
              optional
              placeholder={t('timeExample')}
              maxLength={8}
              error={values.time.length > 2 ? timeError : undefined}
            />
            <FormSelect
              control={control}
              name="language"
              label={t('language')}
              options={languages.map((value) => ({ value, label: languageNames[value] }))}
            />
          </Pair>
        </Stack>
      </Pair>
      {compact && note}
    </DraftDialog>
  );
}

export function InviteDialog(props: InviteDialogProps) {
  const t = useStrings(strings);
  const query = useAccountQuery<{ items: InvitingPlace[] }>('buildings', 'pre-auths/places');
  const places = query.data?.items ?? [];
  const first = places.find(({ id }) => id === (props.from ?? props).buildingId) ?? places[0];
  if (first) return <InviteForm {...props} places={places} first={first} />;
  return (
    <DraftDialog wide title={t('inviteTitle')} onClose={props.onClose}>
      <Loaded query={query}>{() => !first && <Text>{t('noBuilding')}</Text>}</Loaded>
    </DraftDialog>
  );
}
