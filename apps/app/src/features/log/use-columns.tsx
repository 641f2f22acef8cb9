import type { Building } from '@visitor-sign/core/buildings';
import type { Visit } from '@visitor-sign/core/visits';
import { useMemo } from 'react';
import { formatDateTime, formatDuration, formatRecent } from '@/features/console';
import { cameIn, Stacked, StatusOf, typeOf, Who } from '@/features/visits';
import { useStrings } from '@/i18n';
import { useTheme } from '@/ui';
import type { Column } from '@/ui/table';
import { strings } from './strings';

export function useColumns(buildings: Building[]): Column<Visit>[] {
  const t = useStrings(strings);
  const { compact } = useTheme();
  return useMemo(() => {
    const buildingOf = (visit: Visit) => buildings.find(({ id }) => id === visit.buildingId);
    const signedIn = (visit: Visit) => formatDateTime(visit.inAt, buildingOf(visit));
    function signedOut(visit: Visit) {
      if (visit.status !== 'signedOut' || !visit.outAt) return <StatusOf visit={visit} />;
      if (!cameIn(visit)) return null;
      const inAt = Date.parse(visit.inAt);
      const stay =
        visit.signedOutBy === 'auto' ? t('automatic') : formatDuration(Date.parse(visit.outAt) - inAt);
      return <Stacked above={formatRecent(visit.outAt, inAt, buildingOf(visit))} below={stay} />;
    }
    const columns: Column<Visit>[] = [
      {
        key: 'name',
        title: t('name'),
        flex: 2,
        render: (visit) => (
          <Who
            visit={visit}
            remark={visit.outAt !== null}
            below={compact ? signedIn(visit) : (visit.person?.company ?? '')}
          />
        ),
      },
      {
        key: 'host',
        title: t('hostUserId'),
        flex: 1.2,
        hideBelow: 640,
        phone: 'hidden',
        render: (visit) => visit.hostName,
      },
      { key: 'type', title: t('visitorTypeId'), hideBelow: 820, phone: 'hidden', render: typeOf },
      {
        key: 'where',
        title: t('where'),
        flex: 1.2,
        hideBelow: 940,
        phone: 'hidden',
        render: (visit) => (
          <Stacked
            above={visit.entryPointName}
            below={buildings.length > 1 ? buildingOf(visit)?.name : undefined}
          />
        ),
      },
      { key: 'in', title: t('in'), width: 164, phone: compact ? 'hidden' : 'detail', render: signedIn },
      { key: 'out', title: t('out'), width: 128, phone: 'end', render: signedOut },
    ];
    return columns;
  }, [t, buildings, compact]);
}
