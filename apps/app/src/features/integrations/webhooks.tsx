import { zodResolver } from '@hookform/resolvers/zod';
import { type NewWebhook, WEBHOOK_EVENTS, type Webhook, webhookInput } from '@visitor-sign/core/webhooks';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import {
  FormDialog,
  Loaded,
  line,
  RuledRow,
  useAction,
  useList,
  useRemove,
  useSave,
} from '@/features/console';
import { defineEnglish, translator } from '@/i18n';
import { Button, Row, Stack, StatusTag, Text } from '@/ui';
import { FormCheckboxGroup, FormSwitch, FormTextField } from '@/ui/form';
import { TestOutcome, useTest } from './channel-test';
import { RemoveButton, SecretDialog } from './dialogs';
import { ListPane } from './list-pane';
import { withoutBlankSecrets } from './secrets';
import type { IntegrationSection, PaneProps } from './section';
import { shared } from './strings';

const strings = defineEnglish({
  title: 'Webhooks',
  intro:
    'Tell a door system or a script when someone signs in or out. Each call is signed as Standard Webhooks describes.',
  active: '{count} active',
  turnedOff: 'Turned off',
  add: 'Add a webhook',
  edit: 'Edit',
  editOf: 'Edit {name}',
  address: 'Address',
  events: 'Events',
  allEvents: 'All events',
  enabled: 'Send events',
  'visit.signed_in': 'Signed in',
  'visit.signed_out': 'Signed out',
  'visit.held': 'Held',
  'visit.denied': 'Denied',
  'visit.host_replied': 'Host answered',
  secret: 'Signing secret',
  secretHint: 'The receiver needs this to check that a call comes from here.',
  remove: 'Remove {name}',
  removeMessage: 'It gets no more events, and its signing secret is lost.',
});
const t = translator(strings, 'en');

const editForm = webhookInput.extend({ url: z.literal('').or(webhookInput.shape.url) });

function WebhookDialog({
  webhook,
  save,
  onClose,
}: {
  webhook?: Webhook;
  save(body: object): Promise<unknown>;
  onClose(): void;
}) {
  const form = useForm({
    resolver: zodResolver(webhook ? editForm : webhookInput),
    defaultValues: { name: '', events: [...WEBHOOK_EVENTS], enabled: true, ...webhook, url: '' },
  });
  const { control } = form;
  return (
    <FormDialog
      title={webhook?.name ?? t('add')}
      form={form}
      save={(input) => save(withoutBlankSecrets(input))}
      onClose={onClose}
    >
      {(submit) => (
        <>
          <FormTextField
            control={control}
            name="name"
            autofill={false}
            autoFocus
            label={shared('name')}
            onSubmit={submit}
          />
          <FormTextField
            control={control}
            name="url"
            kind="url"
            autofill={false}
            label={t('address')}
            hint={webhook && shared('secretKept')}
            onSubmit={submit}
          />
          <FormCheckboxGroup
            control={control}
            name="events"
            label={t('events')}
            options={WEBHOOK_EVENTS.map((value) => ({ value, label: t(value) }))}
          />
          {webhook && <FormSwitch control={control} name="enabled" label={t('enabled')} />}
        </>
      )}
    </FormDialog>
  );
}

function WebhookRow({ webhook }: { webhook: Webhook }) {
  const { id, name, host, events, enabled } = webhook;
  const [editing, setEditing] = useState(false);
  const [save, remove, test] = [useSave('webhooks'), useRemove('webhooks'), useTest(`webhooks/${id}/test`)];
  const actions = (
    <>
      <RemoveButton
        title={t('remove', { name })}
        message={t('removeMessage')}
        remove={() => remove.mutateAsync(id)}
      />
      <Button
        variant="secondary"
        small
        label={t('edit')}
        spokenLabel={t('editOf', { name })}
        onPress={() => setEditing(true)}
      />
      <Button
        variant="secondary"
        small
        label={shared('test')}
        spokenLabel={shared('testOf', { name })}
        busy={test.isPending}
        onPress={() => test.mutate({})}
      />
    </>
  );
  const listed =
    events.length === WEBHOOK_EVENTS.length ? t('allEvents') : events.map((event) => t(event)).join(', ');
  return (
    <Stack>
      <RuledRow actions={actions} outcome={<TestOutcome test={test} />}>
        <Text variant="strong">{name}</Text>
        <Text variant="hint">{line(host, listed)}</Text>
        {!enabled && <StatusTag tone="caution" label={t('turnedOff')} />}
      </RuledRow>
      {editing && (
        <WebhookDialog
          webhook={webhook}
          save={(body) => save.mutateAsync({ id, body })}
          onClose={() => setEditing(false)}
        />
      )}
    </Stack>
  );
}

function WebhooksPane({ header }: PaneProps) {
  const [adding, setAdding] = useState(false);
  const add = useAction('webhooks', (api, accountPath, body: object) =>
    api.post<NewWebhook>(`${accountPath}/webhooks`, body),
  );
  return (
    <ListPane header={header} intro={t('intro')}>
      <Loaded query={useList('webhooks')}>
        {(all) =>
          all.length > 0 && (
            <Stack>
              {all.map((webhook) => (
                <WebhookRow key={webhook.id} webhook={webhook} />
              ))}
            </Stack>
          )
        }
      </Loaded>
      <Row>
        <Button icon="plus" label={t('add')} onPress={() => setAdding(true)} />
      </Row>
      {adding && <WebhookDialog save={add.mutateAsync} onClose={() => setAdding(false)} />}
      {!adding && add.data && (
        <SecretDialog
          title={t('secret')}
          hint={t('secretHint')}
          secret={add.data.secret}
          onClose={add.reset}
        />
      )}
    </ListPane>
  );
}

export const webhooksSection: IntegrationSection = {
  id: 'webhooks',
  title: t('title'),
  useSummary() {
    const { data } = useList('webhooks');
    if (!data) return null;
    if (data.length === 0) return { label: shared('none') };
    const count = data.filter(({ enabled }) => enabled).length;
    return { tone: count === data.length ? 'good' : 'caution', label: t('active', { count }) };
  },
  Pane: WebhooksPane,
};
