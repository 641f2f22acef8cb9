import { Platform } from 'react-native';
import { defineEnglish, translator } from '@/i18n';

const t = translator(
  defineEnglish({
    androidPlain: 'The Android app needs an https:// address. Start the server with --lan to get one.',
    iosPlain: 'Beyond the local network, the app needs an https:// address.',
    authority: 'If the server makes its own certificate, first install its authority on this device.',
    localNetwork: 'In Settings, Local Network must be on for this app.',
  }),
  'en',
);

/** What may keep the app from a server that is up. The system gives no reason. */
export function connectionAdvice(address: string): string {
  if (!address) return '';
  const plain = /^\s*http:/i.test(address);
  if (Platform.OS === 'android') return t(plain ? 'androidPlain' : 'authority');
  return `${t(plain ? 'iosPlain' : 'authority')} ${t('localNetwork')}`;
}
