import { zodResolver } from '@hookform/resolvers/zod';
import { type ApiKey, apiKeyInput, KEY_ROLES, type NewApiKey } from '@visitor-sign/core/api-keys';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  FormDialog,
  formatAgo,
  Loaded,
  line,
  RuledRow,
  useAction,
  useList,
  useNow,
  useRemove,
} from '@/features/console';
import { useSession } from '@/features/session';
import { defineEnglish, translator } from '@/i18n';
import { Button, Row, Stack, Text } from '@/ui';
import { FormCheckboxGroup, FormRadioGroup, FormTextField } from '@/ui/form';
import { RemoveButton, SecretDialog } from './dialogs';
import { ListPane } from './list-pane';
import type { IntegrationSection, PaneProps } from './section';
import { shared } from './strings';

const strings = defineEnglish({
  title: 'API keys',
  intro:
    'A key lets a door system or a script call the API with a role of its own. The calls are described at /openapi.json.',
  count: { one: '{count} key', other: '{count} keys' },
  add: 'Make a key',
  role: 'Role',
  reception: 'Reception',
  receptionDetail: 'Reads visits, and signs people in and out.',
  admin: 'Admin',
  adminDetail: 'Also changes the settings.',
  owner: 'Owner',
  ownerDetail: 'Also manages users.',
  buildings: 'Buildings',
  buildingsHint: 'With none ticked, it works in all of them.',
  ending: 'Ends in {ending}',
  madeBy: 'Made by {name}',
  used: 'Last used {ago}',
  unused: 'Never used',
  secret: 'Your new API key',
  secretHint: 'Send it in the Authorization header, after the word Bearer.',
  revoke: 'Revoke',
  revokeOf: 'Revoke {name}',
  revokeMessage: 'Whatever uses this key stops working at once. This cannot be undone.',
});
const t = translator(strings, 'en');

function KeyDialog({ save, onClose }: { save(body: object): Promise<unknown>; onClose(): void }) {
  const { can } = useSession();
  const buildings = useList('buildings').data ?? [];
  const form = useForm({
    resolver: zodResolver(apiKeyInput),
    defaultValues: { name: '', role: 'reception', buildingIds: [] },
  });
  const { control } = form;
  const roles = KEY_ROLES.filter((role) => can(role)).map((value) => ({
    value,
    label: t(value),
    detail: t(`${value}Detail`),
  }));
  return (
    <FormDialog title={t('add')} form={form} save={save} onClose={onClose}>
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
          <FormRadioGroup control={control} name="role" label={t('role')} options={roles} />
          {buildings.length > 1 && form.watch('role') !== 'owner' && (
            <FormCheckboxGroup
              control={control}
              name="buildingIds"
              label={t('buildings')}
              hint={t('buildingsHint')}
              options={buildings.map(({ id, name }) => ({ value: id, label: name }))}
            />
          )}
        </>
      )}
    </FormDialog>
  );
}

function KeyRow({
  apiKey: { id, name, role, buildingIds, ending, createdBy, lastUsedAt },
}: {
  apiKey: ApiKey;
}) {
  const now = useNow();
  const { can } = useSession();
  const remove = useRemove('api-keys');
  const places = (useList('buildings').data ?? []).filter(
    (one) => role !== 'owner' && buildingIds.includes(one.id),
  );
  const revoke = can(role) && (
    <RemoveButton
      label={t('revoke')}
      title={t('revokeOf', { name })}
      message={t('revokeMessage')}
      remove={() => remove.mutateAsync(id)}
    />
  );
  return (
    <RuledRow actions={revoke}>
      <Text variant="strong">
        {`${name}\u2003`}
        <Text tone="muted">{line(t(role), ...places.map((place) => place.name))}</Text>
      </Text>
      <Text variant="hint">
        {line(
          t('ending', { ending }),
          t('madeBy', { name: createdBy }),
          lastUsedAt ? t('used', { ago: formatAgo(lastUsedAt, now) }) : t('unused'),
        )}
      </Text>
    </RuledRow>
  );
}

function KeysPane({ header }: PaneProps) {
  const [adding, setAdding] = useState(false);
  const add = useAction('api-keys', (api, accountPath, body: object) =>
    api.post<NewApiKey>(`${accountPath}/api-keys`, body),
  );
  return (
    <ListPane header={header} intro={t('intro')}>
      <Loaded query={useList('api-keys')}>
        {(all) =>
          all.length > 0 && (
            <Stack>
              {all.map((apiKey) => (
                <KeyRow key={apiKey.id} apiKey={apiKey} />
              ))}
            </Stack>
          )
        }
      </Loaded>
      <Row>
        <Button icon="plus" label={t('add')} onPress={() => setAdding(true)} />
      </Row>
      {adding && <KeyDialog save={add.mutateAsync} onClose={() => setAdding(false)} />}
      {!adding && add.data && (
        <SecretDialog title={t('secret')} hint={t('secretHint')} secret={add.data.key} onClose={add.reset} />
      )}
    </ListPane>
  );
}

export const apiKeysSection: IntegrationSection = {
  id: 'api-keys',
  title: t('title'),
  useSummary() {
    const count = useList('api-keys').data?.length;
    if (count === undefined) return null;
    return count === 0 ? { label: shared('none') } : { tone: 'good', label: t('count', { count }) };
  },
  Pane: KeysPane,
};
