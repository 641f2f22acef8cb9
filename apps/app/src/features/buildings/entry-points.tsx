import type { EntryPoint } from '@visitor-sign/core/buildings';
import { router } from 'expo-router';
import { Loaded, useList } from '@/features/console';
import { AddButton, ItemRow, ItemRows, Section, useDialogSlot } from '@/features/editor';
import { useStrings } from '@/i18n';
import { Button } from '@/ui';
import { EntryPointEditor } from './entry-point-editor';
import { strings } from './strings';

export function EntryPoints({ buildingId }: { buildingId: string }) {
  const t = useStrings(strings);
  const entryPoints = useList('entry-points');
  const kiosks = useList('kiosks').data;
  const { slot, open } = useDialogSlot('entry-points', buildingId);

  const row = (entryPoint: EntryPoint) => {
    const names = kiosks?.filter((kiosk) => kiosk.entryPointId === entryPoint.id).map((kiosk) => kiosk.label);
    const detail = names?.length
      ? t('kiosksHere', { count: names.length, names: names.join(', ') })
      : t('noKiosk');
    return (
      <ItemRow
        key={entryPoint.id}
        label={entryPoint.name}
        detail={names && detail}
        onPress={() => open(entryPoint)}
      >
        <Button
          variant="quiet"
          small
          label={t('addKiosk')}
          spokenLabel={t('addKioskAt', { name: entryPoint.name })}
          onPress={() => router.push({ pathname: '/admin/kiosks', params: { id: 'new', at: entryPoint.id } })}
        />
      </ItemRow>
    );
  };

  return (
    <Section title={t('entryPoints')} hint={t('entryPointsHint')}>
      <Loaded query={entryPoints}>
        {(all) => (
          <ItemRows>{all.filter((entryPoint) => entryPoint.buildingId === buildingId).map(row)}</ItemRows>
        )}
      </Loaded>
      <AddButton label={t('addEntryPoint')} onPress={() => open(null)} />
      {slot && <EntryPointEditor slot={slot} buildingId={buildingId} />}
    </Section>
  );
}
