import { setupState } from '@visitor-sign/core/accounts';
import { useState } from 'react';
import { connectionAdvice, createClient, getServerAddress, readAddress, setServerAddress } from '@/api';
import { useStrings } from '@/i18n';
import { Button, Stack, TextField } from '@/ui';
import { Frame } from './frame';
import { strings } from './strings';
import { useAttempt } from './use-attempt';

const TIMEOUT_MS = 8000;

type AddressStepProps = { onFound: () => void; onScan: () => void; onBack: () => void };

export function AddressStep({ onFound, onScan, onBack }: AddressStepProps) {
  const t = useStrings(strings);
  const [typed, setTyped] = useState(getServerAddress);
  const { run, busy, failure, clear } = useAttempt();
  const address = readAddress(typed);
  const complaint = address ? `${t('addressUnanswered')} ${connectionAdvice(address)}` : t('addressInvalid');
  const check = () =>
    run(async () => {
      if (!address) throw new Error('Not an address');
      setupState.parse(await createClient({ address }).get('/setup/state', { timeoutMs: TIMEOUT_MS }));
      setServerAddress(address);
      onFound();
    });
  return (
    <Frame title={t('addressTitle')} intro={t('addressIntro')} onBack={onBack}>
      <TextField
        label={t('address')}
        kind="url"
        placeholder={t('addressExample')}
        value={typed}
        error={failure ? complaint : undefined}
        onChange={(value) => {
          clear();
          setTyped(value);
        }}
        onSubmit={check}
      />
      <Stack gap="sm">
        <Button label={t('continue')} busy={busy} onPress={check} />
        <Button variant="quiet" icon="qr" label={t('scan')} onPress={onScan} />
      </Stack>
    </Frame>
  );
}
