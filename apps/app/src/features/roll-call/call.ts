import { Linking } from 'react-native';
import { toast } from '@/platform/toast';
import { t } from './strings';

/** A tablet that cannot dial shows the number instead. */
export function call(phone: string): void {
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
    toast(t('callNumber', { phone }), 'error'),
  );
}
