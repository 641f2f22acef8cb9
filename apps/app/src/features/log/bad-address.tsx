import { useStrings } from '@/i18n';
import { EmptyState } from '@/ui';
import { strings } from './strings';
import { FILTERS, type LogView } from './use-log-view';

type Props = { view: LogView; fault: { path: PropertyKey[]; message: string } };

/** For a link that was typed or cut short. The controls cannot make one. */
export function BadAddress({ view, fault }: Props) {
  const t = useStrings(strings);
  const reset = () => view.clear([...FILTERS, 'period', 'from', 'to', 'at', 'buildingId', 'q']);
  return (
    <EmptyState
      icon="warning"
      title={t('badAddress')}
      message={t('named', { name: `“${String(fault.path[0])}”`, value: fault.message })}
      action={{ label: t('startAgain'), onPress: reset }}
    />
  );
}
