import { router } from 'expo-router';
import { useList } from '@/features/console';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Button, EmptyState } from '@/ui';
import { strings } from './strings';
import type { ListView } from './use-list-view';

const openSetup = () => router.navigate('/setup');

export function NoBuilding() {
  const t = useStrings(strings);
  const admin = useSession().can('admin');
  return (
    <EmptyState
      icon="building"
      title={t('noBuildingTitle')}
      message={t(admin ? 'noBuilding' : 'noBuildingForReception')}
    >
      {admin && <Button label={t('start')} onPress={openSetup} />}
    </EmptyState>
  );
}

export function EmptyList({ view }: { view: ListView }) {
  const t = useStrings(strings);
  const { can } = useSession();
  const kiosks = useList('kiosks', {}, { enabled: can('admin') }).data;

  if (view.narrowed) {
    const onPress = () => view.setParams({ building: null, entry: null, q: null, show: null });
    return (
      <EmptyState
        icon="search"
        title={t('noMatchTitle')}
        message={t('noMatch')}
        action={{ label: t('clearFilters'), onPress }}
      />
    );
  }
  if (view.tab === 'left')
    return <EmptyState icon="door" title={t('emptyLeftTitle')} message={t('emptyLeft')} />;
  if (!can('reception')) return <EmptyState title={t('emptyMineTitle')} message={t('emptyMine')} />;
  const unpaired = kiosks?.every(({ pairedAt }) => pairedAt === null);
  return (
    <EmptyState
      title={t('emptyTitle')}
      message={t(unpaired ? 'unfinished' : 'empty')}
      action={unpaired ? { label: t('resume'), onPress: openSetup } : undefined}
    />
  );
}
