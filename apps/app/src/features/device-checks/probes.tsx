import type { FailedMessage } from '@visitor-sign/core/diagnostics';
import { FAULTS, type Printer } from '@visitor-sign/core/printers';
import type { PrintJob } from '@visitor-sign/core/printing';
import { useEffect, useState } from 'react';
import { ApiError } from '@/api';
import { deviceApi, useDevice } from '@/features/device';
import { wakeSender } from '@/features/queue';
import { Camera } from '@/platform/camera';
import { lastCameraState } from '@/platform/camera-health';
import type { CameraState } from '@/platform/camera-types';
import { ownPrinting } from '@/platform/own-printing';
import { makeStyles } from '@/ui';
import { Check } from './check';
import { t } from './strings';
import { useProbe } from './use-probe';

export function ServerCheck() {
  const offline = useDevice((device) => device.offline);
  const { busy, finding, error, run } = useProbe(async () => {
    wakeSender();
    const start = Date.now();
    await deviceApi.get('/health');
    return { ms: Date.now() - start };
  });
  const down = offline || Boolean(error);
  return (
    <Check
      label={t('server')}
      tone={down ? 'caution' : 'good'}
      value={down ? t('offline') : finding ? t('answered', finding) : t('online')}
      advice={down && t('offlineHelp', { address: deviceApi.url('/') })}
      action={{ busy, onPress: run }}
    />
  );
}

export function CameraCheck() {
  const styles = useStyles();
  const [tries, setTries] = useState(0);
  const [state, setState] = useState<CameraState | undefined>(lastCameraState);
  const fault = (state === 'denied' || state === 'unavailable') && state;
  function test() {
    setState('starting');
    setTries(tries + 1);
  }
  return (
    <Check
      label={t('camera')}
      tone={fault ? 'caution' : state === 'ready' ? 'good' : 'neutral'}
      value={t(state ?? 'untested')}
      advice={fault && t(`${fault}Help`)}
      action={{ onPress: test }}
    >
      {tries > 0 && !fault && (
        <Camera key={tries} label={t('preview')} style={styles.preview} onState={setState} />
      )}
    </Check>
  );
}

/** It goes the way that a label would: straight to the printer from the app, and by the server from a browser. */
export function PrinterCheck({ use, printer }: { use: 'badge' | 'slip'; printer: Printer }) {
  const { busy, finding, error, run } = useProbe<Partial<Pick<PrintJob, 'fault'>>>(
    () =>
      ownPrinting?.send(printer, async () => null) ??
      deviceApi.post<PrintJob>('/device/printer-ping', undefined, { query: { use }, timeoutMs: 60_000 }),
  );
  const refusal = error instanceof ApiError && error.kind === 'refused' ? error.message : t('printerUnasked');
  const advice = error ? refusal : finding?.fault && FAULTS[finding.fault];
  return (
    <Check
      label={t(use)}
      tone={advice ? 'caution' : finding ? 'good' : 'neutral'}
      value={t(advice ? 'printerFault' : finding ? 'printerReady' : busy ? 'testing' : 'untested')}
      advice={advice}
      action={{ busy, onPress: run }}
    />
  );
}

const FAILED = '/device/failed-messages';

export function MessagesCheck({ timeOf }: { timeOf(at: number): string }) {
  const offline = useDevice((device) => device.offline);
  const { finding: failed, run: load } = useProbe(
    async () => (await deviceApi.get<{ items: FailedMessage[] }>(FAILED)).items,
  );
  const retry = useProbe(async () => {
    // Whatever could not be retried is still in the list afterwards.
    await Promise.allSettled((failed ?? []).map(({ id }) => deviceApi.post(`${FAILED}/${id}/retry`)));
    load();
  });
  useEffect(() => {
    if (!offline) load();
  }, [offline, load]);
  const [latest] = failed ?? [];
  if (!failed || !latest) return <Check label={t('messages')} value={t(failed ? 'none' : 'unknown')} />;
  return (
    <Check
      label={t('messages')}
      tone="danger"
      value={t('failed', { count: failed.length })}
      advice={t('failedHelp', { at: timeOf(Date.parse(latest.at)) })}
      action={{ label: t('retry'), spokenLabel: t('retryOf'), busy: retry.busy, onPress: retry.run }}
    />
  );
}

const useStyles = makeStyles(({ radius }) => ({
  preview: { width: 240, height: 180, alignSelf: 'center', borderRadius: radius },
}));
