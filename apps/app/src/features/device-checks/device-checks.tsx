import { isClockWrong } from '@visitor-sign/core/diagnostics';
import type { KioskConfig } from '@visitor-sign/core/kiosks';
import { printerOf } from '@visitor-sign/core/printers';
import { MINUTE } from '@visitor-sign/core/time';
import { useDevice } from '@/features/device';
import { Divider, Stack } from '@/ui';
import appConfig from '../../../app.json';
import { Check } from './check';
import { LockCheck } from './lock-check';
import { CameraCheck, MessagesCheck, PrinterCheck, ServerCheck } from './probes';
import { t } from './strings';

interface DeviceChecksProps extends Pick<KioskConfig, 'building' | 'entryPoint'> {
  /** How many records are still to be sent. */
  waiting: number;
  timeOf(at: number): string;
}

function ClockCheck({ skew }: { skew: number | undefined }) {
  if (skew === undefined || !isClockWrong(skew))
    return <Check label={t('clock')} value={t(skew === undefined ? 'unknown' : 'clockRight')} />;
  const value = t(skew > 0 ? 'clockSlow' : 'clockFast', { minutes: Math.round(Math.abs(skew) / MINUTE) });
  return <Check label={t('clock')} tone="caution" value={value} advice={t('clockHelp')} />;
}

/** The tablet's own diagnostics. They need no server, since that may be what is wrong. */
export function DeviceChecks({ building, entryPoint, waiting, timeOf }: DeviceChecksProps) {
  const { lastSync, storagePersisted } = useDevice();
  const uses = entryPoint.slipPrinterHost ? (['badge', 'slip'] as const) : (['badge'] as const);
  return (
    <Stack role="group" aria-label={t('title')}>
      <Divider />
      <Check label={t('place')} value={`${building.name} · ${entryPoint.name}`} />
      <ServerCheck />
      <LockCheck />
      <CameraCheck />
      {uses.map((use) => {
        const printer = printerOf(entryPoint, use);
        return printer?.host && printer.model !== 'dialog' ? (
          <PrinterCheck key={use} use={use} printer={printer} />
        ) : (
          <Check key={use} label={t(use)} value={t('noPrinter')} />
        );
      })}
      <MessagesCheck timeOf={timeOf} />
      <Check label={t('lastSync')} value={lastSync ? timeOf(lastSync.at) : t('never')} />
      <Check
        label={t('waiting')}
        value={waiting > 0 ? t('writes', { count: waiting }) : t('nothing')}
        advice={waiting > 0 && t('waitingHelp')}
      />
      <ClockCheck skew={lastSync?.skew} />
      <Check
        label={t('storage')}
        value={t(storagePersisted ? 'persisted' : 'notPersisted')}
        advice={!storagePersisted && t('storageHelp')}
      />
      <Check label={t('version')} value={appConfig.expo.version} />
    </Stack>
  );
}
