import { zodResolver } from '@hookform/resolvers/zod';
import { type ChatService, type Integrations, webAddress } from '@visitor-sign/core/integrations';
import { worksEverywhere } from '@visitor-sign/core/users';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { FormDialog, Loaded, RuledRow, useAction, useList } from '@/features/console';
import { useSession } from '@/features/session';
import { defineEnglish, translator } from '@/i18n';
import { Button, Stack, StatusTag, Text } from '@/ui';
import { FormTextField } from '@/ui/form';
import { TestOutcome, useTest } from './channel-test';
import { RemoveButton } from './dialogs';
import { ListPane } from './list-pane';
import { useIntegrations } from './queries';
import type { IntegrationSection, PaneProps } from './section';
import { shared } from './strings';

const strings = defineEnglish({
  slack: 'Slack',
  teams: 'Microsoft Teams',
  intro:
    'Each arrival is posted as one line, such as “Arrival: Jo Park for H. Lee at North Door 09:12”. Answers and held visitors are never posted.',
  slackHelp:
    'In Slack, create an app, turn on Incoming Webhooks, add one for the channel and copy its address.',
  teamsHelp:
    'In Teams, make a workflow that starts “When a Teams webhook request is received”, and copy its address. Give it a co-owner, or it stops when you leave.',
  account: 'All buildings',
  postsTo: 'Posts through {host}',
  inherits: 'Uses the channel for all buildings',
  add: 'Connect',
  addOwn: 'Use its own channel',
  change: 'Change',
  edit: '{action}: {name}',
  address: 'Webhook address',
  remove: 'Remove the channel of {name}',
  removeMessage: 'Nothing more is posted to it. To connect it again you will need its address.',
});
const t = translator(strings, 'en');

const addressForm = z.object({ url: webAddress });

interface Scope {
  service: ChatService;
  buildingId: string | null;
  name: string;
}

function AddressDialog({
  service,
  name,
  save,
  onClose,
}: Scope & { save(url: string): Promise<unknown>; onClose(): void }) {
  const form = useForm({ resolver: zodResolver(addressForm), defaultValues: { url: '' } });
  return (
    <FormDialog
      title={t('edit', { action: t(service), name })}
      form={form}
      save={({ url }) => save(url)}
      onClose={onClose}
    >
      <Text tone="muted">{t(`${service}Help`)}</Text>
      <FormTextField
        control={form.control}
        name="url"
        kind="url"
        autofill={false}
        autoFocus
        label={t('address')}
      />
    </FormDialog>
  );
}

function ScopeRow({ hooks, ...scope }: Scope & { hooks: Integrations['chat'] }) {
  const { service, buildingId, name } = scope;
  const [editing, setEditing] = useState(false);
  const test = useTest();
  const set = useAction('integrations', (api, accountPath, url: string | null) => {
    test.reset();
    return api.patch(`${accountPath}/integrations`, { buildingId, [`${service}WebhookUrl`]: url });
  });
  const hook = hooks.find((one) => one.buildingId === buildingId);
  const inherits = hooks.some((one) => one.buildingId === null);
  const action = t(hook ? 'change' : inherits ? 'addOwn' : 'add');
  const actions = (
    <>
      {hook && (
        <RemoveButton
          title={t('remove', { name })}
          message={t('removeMessage')}
          remove={() => set.mutateAsync(null)}
        />
      )}
      <Button
        variant={hook || buildingId ? 'secondary' : 'primary'}
        small
        label={action}
        spokenLabel={t('edit', { action, name })}
        onPress={() => setEditing(true)}
      />
      {hook && (
        <Button
          variant="secondary"
          small
          label={shared('test')}
          spokenLabel={shared('testOf', { name })}
          busy={test.isPending}
          onPress={() => test.mutate({ channel: service, buildingId })}
        />
      )}
    </>
  );
  return (
    <Stack>
      <RuledRow actions={actions} outcome={<TestOutcome test={test} />}>
        <Text variant="strong">{name}</Text>
        {hook ? (
          <StatusTag tone="good" label={t('postsTo', { host: hook.host })} />
        ) : (
          <Text variant="hint">{inherits ? t('inherits') : shared('off')}</Text>
        )}
      </RuledRow>
      {editing && <AddressDialog {...scope} save={set.mutateAsync} onClose={() => setEditing(false)} />}
    </Stack>
  );
}

function ChatPane({ service, header }: Pick<PaneProps, 'header'> & { service: ChatService }) {
  const buildings = useList('buildings').data ?? [];
  const scopes = [
    ...(worksEverywhere(useSession().me.user) ? [{ buildingId: null, name: t('account') }] : []),
    ...buildings.map(({ id, name }) => ({ buildingId: id, name })),
  ];
  return (
    <ListPane header={header} intro={t('intro')}>
      <Loaded query={useIntegrations()}>
        {({ chat }) => (
          <Stack>
            {scopes.map((scope) => (
              <ScopeRow
                key={scope.buildingId}
                service={service}
                hooks={chat.filter((hook) => hook.service === service)}
                {...scope}
              />
            ))}
          </Stack>
        )}
      </Loaded>
    </ListPane>
  );
}

const sectionOf = (service: ChatService): IntegrationSection => ({
  id: service,
  title: t(service),
  perBuilding: true,
  useSummary() {
    const { data } = useIntegrations();
    if (!data) return null;
    return data.chat.some((hook) => hook.service === service)
      ? { tone: 'good', label: shared('on') }
      : { label: shared('off') };
  },
  Pane: ({ header }) => <ChatPane service={service} header={header} />,
});

export const slackSection = sectionOf('slack');
export const teamsSection = sectionOf('teams');
