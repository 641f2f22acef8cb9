import type { Invitation } from '@visitor-sign/core/invitations';
import { useState } from 'react';
import { ConsolePage, Loaded, useList, useUrlParams } from '@/features/console';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Button, EmptyState, Select, Stack, useTheme } from '@/ui';
import { nameOf } from './describe';
import { InviteDialog } from './editing/invite-dialog';
import { Filter, Filters } from './filters';
import { InvitationTable } from './invitation-table';
import { OpenInvitation } from './open-invitation';
import { type DeskPlace, LeftToAsk, SignInButton } from './sign-in-button';
import { strings } from './strings';
import { useInvitations } from './use-invitations';

/** Those still to come stand first, by their time. */
const orderOf = (one: Invitation) =>
  `${one.status === 'expected' ? 0 : 1} ${one.time ?? '99'} ${nameOf(one)}`;

function Expected() {
  const t = useStrings(strings);
  const { compact } = useTheme();
  const [params, setParams] = useUrlParams<'building' | 'entry'>();
  const [search, setSearch] = useState('');
  const [inviting, setInviting] = useState(false);
  const [asking, setAsking] = useState<{ invitation: Invitation; place: DeskPlace }>();
  const list = useInvitations({ when: 'today', buildingId: params.building });
  const doors = useList('entry-points', { buildingId: params.building }).data ?? [];
  const forms = useList('forms').data ?? [];
  const all = [...(list.data ?? [])].sort((a, b) => orderOf(a).localeCompare(orderOf(b)));
  const waiting = all.filter(({ status }) => status === 'expected').length;

  function doorOf(buildingId: string | undefined) {
    const own = doors.filter((door) => door.buildingId === buildingId);
    return own.find(({ id }) => id === params.entry) ?? own[0];
  }
  function action(invitation: Invitation) {
    const door = doorOf(invitation.buildingId);
    const form = forms.find(({ type }) => type.id === invitation.visitorTypeId);
    if (!door || !form || (invitation.status !== 'expected' && invitation.status !== 'left')) return null;
    const place = { door, form };
    // A return after leaving is a new visit, and so needs a new id.
    const key = `${invitation.id} ${invitation.arrivedAt}`;
    return (
      <SignInButton key={key} {...{ invitation, place }} onAsk={() => setAsking({ invitation, place })} />
    );
  }
  const oneBuilding = new Set(doors.map(({ buildingId }) => buildingId)).size === 1;

  return (
    <ConsolePage
      title={t('expectedTitle')}
      subtitle={all.length > 0 ? t('stillToCome', { waiting, all: all.length }) : undefined}
      scroll={false}
      actions={<Button icon="plus" small={compact} label={t('invite')} onPress={() => setInviting(true)} />}
    >
      <Filters search={search} onSearch={setSearch}>
        {oneBuilding && doors.length > 1 && (
          <Filter>
            <Select
              label={t('door')}
              hideLabel
              options={doors.map(({ id, name }) => ({ value: id, label: `${t('door')} ${name}` }))}
              value={doorOf(doors[0]?.buildingId)?.id ?? null}
              onChange={(entry) => setParams({ entry })}
            />
          </Filter>
        )}
      </Filters>
      <Stack grow>
        <Loaded query={list}>
          {() => (
            <InvitationTable
              label={t('expectedTitle')}
              invitations={all}
              search={search}
              when={({ time }) => time ?? t('anyTime')}
              action={action}
              empty={<EmptyState icon="calendar" title={t('nobodyToday')} message={t('nobodyTodayHelp')} />}
            />
          )}
        </Loaded>
      </Stack>
      {asking && <LeftToAsk {...asking} onClose={() => setAsking(undefined)} />}
      {inviting && <InviteDialog buildingId={params.building} onClose={() => setInviting(false)} />}
      <OpenInvitation />
    </ConsolePage>
  );
}

export function ExpectedScreen() {
  const t = useStrings(strings);
  if (useSession().can('reception')) return <Expected />;
  return (
    <ConsolePage title={t('expectedTitle')} least="reception">
      {null}
    </ConsolePage>
  );
}
