import type { Draft } from '@visitor-sign/core/flow';
import { type ReactNode, useState } from 'react';
import { Loaded, line, useList } from '@/features/console';
import { Columns } from '@/features/editor';
import { useStrings } from '@/i18n';
import { Select, Text } from '@/ui';
import { useBuildings } from '../buildings';
import type { VisitFilters } from '../visit-filters';
import { DeskForm } from './desk-form';
import { DraftDialog } from './draft-dialog';
import { strings } from './strings';
import { useOwnDoor } from './use-own-door';

/** Picks where and as what someone signs in, starting from the list's filters and then from this desk's own door. */
export function DeskSignIn({ filters, onClose }: { filters: VisitFilters; onClose(): void }) {
  const t = useStrings(strings);
  const buildings = useBuildings();
  const entryPoints = useList('entry-points');
  const [picked, setPicked] = useState<{ entry?: string; type?: string; typed?: Draft }>({
    entry: filters.entry,
  });
  const [ownDoor, rememberDoor] = useOwnDoor();
  const doors = entryPoints.data ?? [];
  const inView = doors.filter(({ buildingId }) => !filters.building || buildingId === filters.building);
  const door =
    doors.find(({ id }) => id === picked.entry) ??
    inView.find(({ id }) => id === ownDoor) ??
    inView[0] ??
    doors[0];
  const forms = useList('forms', { buildingId: door?.buildingId }, { enabled: door !== undefined });
  const offered = forms.data?.filter(({ type }) => type.buildingId === door?.buildingId) ?? [];
  const form = offered.find(({ type }) => type.id === picked.type) ?? offered[0];

  const nameOfBuilding = (id: string) =>
    buildings.length > 1 && buildings.find((building) => building.id === id)?.name;
  /** What was typed is carried over to the form that a choice brings. */
  const choices = (read: () => Draft | undefined): ReactNode =>
    (doors.length > 1 || offered.length > 1) && (
      <Columns>
        <Select
          label={t('entryPoint')}
          value={door?.id ?? null}
          options={doors.map(({ id, name, buildingId }) => ({
            value: id,
            label: line(name, nameOfBuilding(buildingId)),
          }))}
          onChange={(entry) => {
            setPicked({ ...picked, entry, typed: read() });
            rememberDoor(entry);
          }}
        />
        <Select
          label={t('visitorType')}
          value={form?.type.id ?? null}
          options={offered.map(({ type }) => ({ value: type.id, label: type.name }))}
          onChange={(type) => setPicked({ ...picked, type, typed: read() })}
        />
      </Columns>
    );

  if (ownDoor === undefined) return null;
  if (door && form)
    return (
      <DeskForm
        key={form.type.id}
        form={form}
        door={door}
        initial={picked.typed}
        choices={choices}
        onClose={onClose}
      />
    );
  return (
    <DraftDialog wide title={t('signInTitle')} dirty={Boolean(picked.typed?.person.name)} onClose={onClose}>
      {choices(() => picked.typed)}
      <Loaded<unknown> query={door ? forms : entryPoints}>
        {() => !forms.isFetching && <Text>{t(door ? 'noType' : 'noEntryPoint')}</Text>}
      </Loaded>
    </DraftDialog>
  );
}
