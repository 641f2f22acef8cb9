import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { startDevice, useDevice } from '@/features/device';
import { Pairing } from '@/features/pairing';
import { useStrings } from '@/i18n';
import { usePageTitle } from '@/platform/page-title';
import { ErrorState, LoadingState, Screen, ThemeProvider } from '@/ui';
import { EmergencyGate } from './emergency/emergency-gate';
import { Reception } from './reception';
import { strings } from './staff/strings';

/** The code of a pairing link. It outlives the screen, which is mounted anew as the code leaves the address. */
const useLinkedCode = create<{ code?: string }>(() => ({}));
const onCodeUsed = () => useLinkedCode.setState({ code: undefined });

function Stage() {
  const t = useStrings(strings);
  const phase = useDevice((device) => device.phase);
  const config = useDevice((device) => device.config);
  const { code } = useLinkedCode();
  usePageTitle(t('kiosk'));
  useEffect(() => void startDevice(), []);

  if (phase === 'unpaired' || phase === 'revoked')
    return <Pairing revoked={phase === 'revoked'} {...{ code, onCodeUsed }} />;
  if (phase === 'paired' && config)
    return (
      <EmergencyGate>
        <Reception config={config} />
      </EmergencyGate>
    );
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
  const { code } = useLocalSearchParams<{ code?: string }>();
  useEffect(() => {
    if (code) useLinkedCode.setState({ code });
  }, [code]);
  if (code) return <Redirect href="/kiosk" />;
  return (
    <ThemeProvider density="visitor">
      <Stage />
    </ThemeProvider>
  );
}
