import { useState } from 'react';
import { CodeScanner } from '@/features/scanning';
import { useStrings } from '@/i18n';
import { Frame } from './frame';
import { readPairingLink } from './pairing-link';
import { strings } from './strings';

type ScanStepProps = { onLink: (link: { address: string; code: string }) => void; onBack: () => void };

export function ScanStep({ onLink, onBack }: ScanStepProps) {
  const t = useStrings(strings);
  const [error, setError] = useState<string>();
  function onCode(text: string) {
    const link = readPairingLink(text);
    if (link) onLink(link);
    else setError(t('notACode'));
  }
  return (
    <Frame title={t('scan')} onBack={onBack}>
      <CodeScanner error={error} onCode={onCode} />
    </Frame>
  );
}
