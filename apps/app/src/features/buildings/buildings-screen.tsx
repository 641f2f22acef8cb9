import type { Building } from '@visitor-sign/core/buildings';
import { useList } from '@/features/console';
import { ListAndEditor, ListPage } from '@/features/editor';
import { useStrings } from '@/i18n';
import { BuildingEditor } from './building-editor';
import { zoneLabel } from './places';
import { useGap } from './readiness';
import { strings } from './strings';

function Buildings() {
  const t = useStrings(strings);
  const entryPoints = useList('entry-points').data;
  const gapOf = useGap();
  const doors = (building: Building) =>
    entryPoints?.filter((door) => door.buildingId === building.id).length ?? 0;
  return (
    <ListAndEditor
      resource="buildings"
      icon="building"
      words={t}
      columns={[
        { key: 'name', title: t('name'), text: (building) => building.name },
        { key: 'zone', title: t('timeZone'), text: (building) => zoneLabel(building.timezone) },
        {
          key: 'doors',
          title: t('entryPoints'),
          text: (building) => (entryPoints ? t('entryPointCount', { count: doors(building) }) : ''),
          rank: doors,
        },
        {
          key: 'status',
          title: t('status'),
          text: ({ id }) => {
            const gap = gapOf(id);
            return gap ? t(gap) : '';
          },
          tone: () => 'caution',
        },
      ]}
      editor={(slot) => <BuildingEditor slot={slot} />}
    />
  );
}

export function BuildingsScreen() {
  const t = useStrings(strings);
  return (
    <ListPage title={t('title')} subtitle={t('subtitle')}>
      <Buildings />
    </ListPage>
  );
}
