import type { Visit } from '@visitor-sign/core/visits';
import { useState } from 'react';
import { ConsolePage, Loaded, useList, useLiveStatus } from '@/features/console';
import { RestoreNotice, SilentKiosks } from '@/features/diagnostics';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Button, Notice, Stack, useTheme } from '@/ui';
import { Table } from '@/ui/table';
import { DeskSignIn } from '../editing/desk-sign-in';
import { useOpenVisit, WithPanel } from '../panel/with-panel';
import { EmptyList, NoBuilding } from './empty-list';
import { FilterBar } from './filter-bar';
import { strings } from './strings';
import { UndoBar } from './undo-bar';
import { useColumns } from './use-columns';
import { type ListView, useListView } from './use-list-view';

export function OnSiteScreen() {
  const t = useStrings(strings);
  const atDesk = useSession().can('reception');
  const { compact } = useTheme();
  const view = useListView();
  const buildings = useList('buildings', {}, { enabled: atDesk }).data;
  const [signingIn, setSigningIn] = useState(false);
  const title = t(atDesk ? 'title' : 'myVisitors');

  if (buildings?.length === 0)
    return (
      <ConsolePage title={title} scroll={false}>
        <NoBuilding />
      </ConsolePage>
    );

  const count = view.headcount;
  const building = buildings?.find(({ id }) => id === view.params.building)?.name;
  return (
    <ConsolePage
      title={title}
      subtitle={
        count === undefined
          ? undefined
          : building
            ? t('peopleIn', { count, building })
            : t('people', { count })
      }
      scroll={false}
      actions={
        atDesk && (
          <Button icon="plus" small={compact} label={t('signSomeoneIn')} onPress={() => setSigningIn(true)} />
        )
      }
    >
      <WithPanel>
        <FilterBar view={view} />
        {atDesk && <RestoreNotice />}
        {atDesk && <SilentKiosks buildingId={view.params.building} />}
        <Visits label={title} view={view} />
      </WithPanel>
      {signingIn && <DeskSignIn filters={view.params} onClose={() => setSigningIn(false)} />}
    </ConsolePage>
  );
}

function Visits({ label, view }: { label: string; view: ListView }) {
  const t = useStrings(strings);
  const status = useLiveStatus();
  const [openId, open] = useOpenVisit();
  const [signedOut, setSignedOut] = useState<Visit | null>(null);
  const columns = useColumns(view.tab === 'left', setSignedOut);
  return (
    <>
      {view.source.isRefetchError && status !== 'stale' && (
        <Notice tone="caution" title={t('behindTitle')} message={t('behind')} />
      )}
      <Stack grow>
        <Loaded query={view.source}>
          {() => (
            <Table
              label={label}
              columns={columns}
              rows={view.rows}
              rowKey={({ id }) => id}
              sort={view.sort}
              onSort={view.setSort}
              selectedKey={openId}
              onRowPress={({ id }) => open(id)}
              empty={<EmptyList view={view} />}
            />
          )}
        </Loaded>
      </Stack>
      {signedOut && <UndoBar key={signedOut.id} visit={signedOut} onClose={() => setSignedOut(null)} />}
    </>
  );
}
