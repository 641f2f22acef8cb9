import { Linking } from 'react-native';
import { useStrings } from '@/i18n';
import { Button } from '@/ui';
import { strings } from './strings';

export function CallReception({ phone }: { phone: string | null }) {
  const t = useStrings(strings);
  if (!phone) return null;
  // A device that cannot call still shows the number.
  const call = () => void Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => {});
  return <Button variant="secondary" icon="phone" label={t('call', { phone })} onPress={call} />;
}
