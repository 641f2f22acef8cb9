import { useKioskHealth } from '@/features/kiosks';
import { useStrings } from '@/i18n';
import { Notice } from '@/ui';
import { kioskProblems } from './kiosk-problems';
import { strings } from './strings';

/** A list can be live and still lack whoever signed in at a tablet that is cut off. */
export function SilentKiosks({ buildingId }: { buildingId: string | undefined }) {
  const t = useStrings(strings);
  const { data = [], dataUpdatedAt } = useKioskHealth();
  const silent = data.filter(
    (kiosk) =>
      (!buildingId || kiosk.buildingId === buildingId) &&
      kioskProblems(kiosk, dataUpdatedAt).includes('silent'),
  );
  const [first] = silent;
  if (!first) return null;
  const message =
    silent.length === 1 ? t('oneSilent', { label: first.label }) : t('manySilent', { count: silent.length });
  return <Notice tone="caution" icon="tablet" message={message} />;
}
