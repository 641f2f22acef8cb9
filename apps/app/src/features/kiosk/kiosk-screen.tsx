import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { startDevice, useDevice } from '@/features/device';
import { Pairing } from '@/features/pairing';
import { useStrings } from '@/i18n';
import { usePageTitle } from '@/platform/page-title';
import { ErrorState, LoadingState, Screen, ThemeProvider } from '@/ui';
import { Reception } from './reception';
import { strings } from './staff/strings';

/** The code of a pairing link, which is taken out of the address at once and used at most once. */
function useLinkedCode() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  const [linked, setLinked] = useState<string>();
  useEffect(() => {
    if (!code) return;
    setLinked(code);
    router.setParams({ code: undefined });
  }, [code]);
  return { code: linked, onCodeUsed: () => setLinked(undefined) };
}

function Stage() {
  const t = useStrings(strings);
  const phase = useDevice((device) => device.phase);
  const config = useDevice((device) => device.config);
  const link = useLinkedCode();
  usePageTitle(t('kiosk'));
  useEffect(() => void startDevice(), []);

  if (phase === 'unpaired' || phase === 'revoked') return <Pairing revoked={phase === 'revoked'} {...link} />;
  if (phase === 'paired' && config) return <Reception config={config} />;
  return (
    <Screen tone="field" centered>
      {phase === 'broken' && (
        <ErrorState title={t('broken')} message={t('brokenDetail')} onRetry={() => void startDevice()} />
      )}
      {phase === 'paired' && <LoadingState label={t('fetching')} />}
    </Screen>
  );
}

export function KioskScreen() {
  return (
    <ThemeProvider density="visitor">
      <Stage />
    </ThemeProvider>
  );
}
