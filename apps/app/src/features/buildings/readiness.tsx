import { router } from 'expo-router';
import { useList } from '@/features/console';
import { useStrings } from '@/i18n';
import { Notice } from '@/ui';
import { strings } from './strings';

/** Tells the first thing that a building lacks before a visitor can sign in there. */
export function useGap(): (buildingId: string) => 'noDoor' | 'noType' | null {
  const doors = useList('entry-points').data;
  const types = useList('visitor-types').data;
  return (id) => {
    const lacks = (records?: { buildingId: string }[]) =>
      records?.every(({ buildingId }) => buildingId !== id);
    return lacks(doors) ? 'noDoor' : lacks(types) ? 'noType' : null;
  };
}

export function GapNotice({ buildingId }: { buildingId: string }) {
  const t = useStrings(strings);
  const gap = useGap()(buildingId);
  if (!gap) return null;
  const addType = {
    label: t('addType'),
    onPress: () => router.navigate(`/admin/visitor-types?building=${buildingId}&id=new`),
  };
  return (
    <Notice
      tone="caution"
      title={t('notReady')}
      message={t(`${gap}Help`)}
      action={gap === 'noType' ? addType : undefined}
    />
  );
}
