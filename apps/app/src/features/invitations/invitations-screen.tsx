import { useState } from 'react';
import { ConsolePage, Loaded, useUrlParams } from '@/features/console';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Button, EmptyState, Stack, Tabs, Text, useTheme } from '@/ui';
import { whenOf } from './describe';
import { InviteDialog } from './editing/invite-dialog';
import { Filters } from './filters';
import { InvitationTable } from './invitation-table';
import { OpenInvitation } from './open-invitation';
import { strings } from './strings';
import { useInvitations } from './use-invitations';

const PAST_SHOWN = 500;

export function InvitationsScreen() {
  const t = useStrings(strings);
  const { compact } = useTheme();
  const title = t(useSession().can('reception') ? 'title' : 'myTitle');
  const [params, setParams] = useUrlParams<'tab' | 'building'>();
  const [search, setSearch] = useState('');
  const [inviting, setInviting] = useState(false);
  const past = params.tab === 'past';
  const list = useInvitations({
    buildingId: params.building,
    ...(past ? { when: 'past', limit: PAST_SHOWN } : { when: 'upcoming' }),
  });
  const invite = { label: t('invite'), onPress: () => setInviting(true) };
  const empty = past ? (
    <EmptyState icon="calendar" title={t('nonePast')} message={t('nonePastHelp')} />
  ) : (
    <EmptyState icon="mail" title={t('noneUpcoming')} message={t('noneUpcomingHelp')} />
  );
  return (
    <ConsolePage
      title={title}
      subtitle={compact ? undefined : t('subtitle')}
      scroll={false}
      actions={<Button icon="plus" small={compact} {...invite} />}
    >
      <Tabs
        label={title}
        value={past ? 'past' : 'upcoming'}
        options={[
          { value: 'upcoming', label: t('upcomingTab') },
          { value: 'past', label: t('pastTab') },
        ]}
        onChange={(tab) => setParams({ tab: tab === 'past' ? tab : null })}
      />
      <Filters search={search} onSearch={setSearch} />
      {past && list.data?.length === PAST_SHOWN && (
        <Text variant="hint">{t('onlyLatest', { count: PAST_SHOWN })}</Text>
      )}
      <Stack grow>
        <Loaded query={list}>
          {(invitations) => (
            <InvitationTable {...{ invitations, search, empty }} label={title} when={whenOf} />
          )}
        </Loaded>
      </Stack>
      {inviting && <InviteDialog buildingId={params.building} onClose={() => setInviting(false)} />}
      <OpenInvitation />
    </ConsolePage>
  );
}
