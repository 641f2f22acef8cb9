import { useState } from 'react';
import { readAddress } from '@/api';
import { CodeScanner } from '@/features/scanning';
import { useStrings } from '@/i18n';
import { Button } from '@/ui';
import { EntranceFrame } from './entrance-frame';
import { strings } from './strings';

/** Reads the server from any link to it. The form then shows it, before a password is sent there. */
export function ScanServer({ onFound, onBack }: { onFound(address: string): void; onBack(): void }) {
  const t = useStrings(strings);
  const [error, setError] = useState<string>();
  function onCode(text: string) {
    // Without a scheme, any word would pass for a host.
    const address = text.includes('://') && readAddress(text);
    if (address) onFound(address);
    else setError(t('notAnAddress'));
  }
  return (
    <EntranceFrame title={t('scan')} intro={t('scanIntro')}>
      <CodeScanner facing="back" error={error} onCode={onCode} />
      <Button variant="quiet" wide label={t('backToSignIn')} onPress={onBack} />
    </EntranceFrame>
  );
}
