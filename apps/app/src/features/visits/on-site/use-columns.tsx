import type { Visit } from '@visitor-sign/core/visits';
import { useMemo } from 'react';
import { formatAgo, formatRecent, line, useNow } from '@/features/console';
import { ReprintButton, useUnprinted } from '@/features/printing';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Row, useTheme } from '@/ui';
import type { Column } from '@/ui/table';
import { useBuildings } from '../buildings';
import { hostOf, nameOf, typeOf } from '../describe';
import { SignOutButton, StillHereButton } from '../visit-buttons';
import { Stacked, Who } from './cells';
import { strings } from './strings';

export function useColumns(left: boolean, onSignedOut: (visit: Visit) => void): Column<Visit>[] {
  const t = useStrings(strings);
  const now = useNow();
  const buildings = useBuildings();
  const atDesk = useSession().can('reception');
  const { compact } = useTheme();
  const unprinted = useUnprinted();

  return useMemo(() => {
    const buildingOf = (visit: Visit) => buildings.find(({ id }) => id === visit.buildingId);
    const timeOf = (visit: Visit, key: 'inAt' | 'outAt') => {
      const at = visit[key];
      return at ? formatRecent(at, now, buildingOf(visit)) : '';
    };
    const time = (key: 'inAt' | 'outAt'): Column<Visit> => ({
      key,
      title: t(key),
      width: 112,
      phone: 'hidden',
      render(visit) {
        const at = visit[key];
        return at && <Stacked above={timeOf(visit, key)} below={formatAgo(at, now)} />;
      },
      sortValue: (visit) => visit[key] && Date.parse(visit[key]),
    });
    const below = (visit: Visit) =>
      compact
        ? line(timeOf(visit, left ? 'outAt' : 'inAt'), (atDesk && hostOf(visit)) || typeOf(visit))
        : (visit.person?.company ?? (visit.kind === 'employee' ? typeOf(visit) : ''));
    const missingOf = (visit: Visit) => {
      const job = unprinted.get(visit.id);
      return visit.status === (job?.kind === 'signOutSlip' ? 'signedOut' : 'signedIn') ? job : undefined;
    };
    const action = (visit: Visit) => {
      if (visit.status === 'signedOut') return <StillHereButton visit={visit} variant="quiet" />;
      return (
        visit.status === 'signedIn' && (
          <SignOutButton visit={visit} variant="quiet" onDone={() => onSignedOut(visit)} />
        )
      );
    };

    const columns: (Column<Visit> | false)[] = [
      {
        key: 'name',
        title: t('name'),
        flex: 2,
        sortValue: nameOf,
        render: (visit) => <Who visit={visit} below={below(visit)} missing={missingOf(visit)} />,
      },
      atDesk && {
        key: 'host',
        title: t('host'),
        flex: 1.2,
        phone: 'hidden',
        render: ({ hostName }) => hostName,
        sortValue: ({ hostName }) => hostName,
      },
      { key: 'type', title: t('type'), hideBelow: 780, phone: 'hidden', render: typeOf, sortValue: typeOf },
      {
        key: 'where',
        title: t('where'),
        flex: 1.2,
        hideBelow: 880,
        phone: 'hidden',
        sortValue: (visit) => line(buildingOf(visit)?.name, visit.entryPointName),
        render: (visit) => (
          <Stacked
            above={visit.entryPointName}
            below={buildings.length > 1 ? buildingOf(visit)?.name : undefined}
          />
        ),
      },
      time('inAt'),
      left && time('outAt'),
      atDesk && {
        key: 'action',
        title: t('action'),
        hideTitle: true,
        width: unprinted.size > 0 ? 184 : 108,
        align: 'end',
        phone: 'end',
        render: (visit) => (
          <Row>
            {missingOf(visit) && <ReprintButton visit={visit} job={missingOf(visit)} />}
            {action(visit)}
          </Row>
        ),
      },
    ];
    return columns.filter((column) => column !== false);
  }, [t, now, buildings, atDesk, compact, left, onSignedOut, unprinted]);
}
