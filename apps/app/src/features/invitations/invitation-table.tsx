import type { Invitation } from '@visitor-sign/core/invitations';
import { type ReactElement, type ReactNode, useState } from 'react';
import { line, useUrlParams } from '@/features/console';
import { useSession } from '@/features/session';
import { useBuildings } from '@/features/visits';
import { useStrings } from '@/i18n';
import { Avatar, EmptyState, Row, Stack, Text, useTheme } from '@/ui';
import { type Column, type Sort, Table } from '@/ui/table';
import { InvitationStatus, nameOf, WatchTag } from './describe';
import { strings } from './strings';
import { matching } from './use-invitations';

interface InvitationTableProps {
  label: string;
  invitations: Invitation[];
  search: string;
  when(invitation: Invitation): string;
  action?(invitation: Invitation): ReactNode;
  empty: ReactElement;
}

function Who({ invitation, below }: { invitation: Invitation; below: string }) {
  return (
    <Row gap="md">
      {!useTheme().compact && <Avatar name={nameOf(invitation)} size={36} />}
      <Stack grow>
        <Row gap="md">
          <Text variant="strong" lines={1}>
            {nameOf(invitation)}
          </Text>
          <WatchTag invitation={invitation} />
        </Row>
        {below !== '' && (
          <Text variant="hint" lines={1}>
            {below}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

export function InvitationTable({ label, invitations, search, when, action, empty }: InvitationTableProps) {
  const t = useStrings(strings);
  const atDesk = useSession().can('reception');
  const { compact } = useTheme();
  const buildings = useBuildings();
  const [params, setParams] = useUrlParams<'id'>();
  const [sort, setSort] = useState<Sort>();
  const status = (one: Invitation) => (
    <InvitationStatus invitation={one} clock={buildings.find(({ id }) => id === one.buildingId)} />
  );
  const below = (one: Invitation) =>
    compact
      ? line(when(one), atDesk && one.hostName)
      : line(one.company, nameOf(one) !== one.personEmail && one.personEmail);
  const text = (key: 'host' | 'where', value: (one: Invitation) => string): Column<Invitation> => ({
    key,
    title: t(key),
    phone: 'hidden',
    hideBelow: key === 'where' ? 900 : 640,
    render: value,
    sortValue: value,
  });

  const columns: (Column<Invitation> | false | undefined)[] = [
    {
      key: 'visitor',
      title: t('visitor'),
      flex: 2.2,
      sortValue: nameOf,
      render: (one) => <Who invitation={one} below={below(one)} />,
    },
    atDesk && text('host', ({ hostName }) => hostName),
    {
      key: 'when',
      title: t('when'),
      flex: action ? 0.7 : 1.4,
      phone: 'hidden',
      render: when,
      sortValue: ({ validFrom, time }) => line(!action && validFrom, time) || null,
    },
    new Set(invitations.map(({ buildingId }) => buildingId)).size > 1 &&
      text('where', ({ buildingName }) => buildingName),
    {
      key: 'status',
      title: t('status'),
      width: compact ? 116 : 140,
      align: compact ? 'end' : 'start',
      phone: 'end',
      render: (one) => (compact && action?.(one)) || status(one),
      sortValue: (one) => one.status,
    },
    action &&
      !compact && {
        key: 'action',
        title: t('action'),
        hideTitle: true,
        width: 108,
        align: 'end',
        render: action,
      },
  ];
  return (
    <Table
      label={label}
      columns={columns.flatMap((column) => column || [])}
      rows={matching(invitations, search)}
      rowKey={({ id }) => id}
      sort={sort}
      onSort={setSort}
      selectedKey={params.id}
      onRowPress={({ id }) => setParams({ id })}
      empty={
        invitations.length > 0 ? (
          <EmptyState icon="search" title={t('noMatch')} message={t('noMatchHelp')} />
        ) : (
          empty
        )
      }
    />
  );
}
