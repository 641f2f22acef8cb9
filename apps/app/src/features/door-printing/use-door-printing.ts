import type { KioskConfig } from '@visitor-sign/core/kiosks';
import { printerOf } from '@visitor-sign/core/printers';
import { useEffect } from 'react';
import { deviceApi, useDevice } from '@/features/device';
import { type Language, translator } from '@/i18n';
import { ownPrinting } from '@/platform/own-printing';
import { toast } from '@/platform/toast';
import { rehearse } from './own-labels';
import { hearOfJob } from './relay';
import { strings } from './strings';
import { useWaiting } from './waiting';

/** Relays the server's jobs, and tells the visitor of a label that did not come out. */
export function useDoorPrinting(config: KioskConfig, language: Language): void {
  useEffect(
    () =>
      useDevice.subscribe(({ printJob }, before) => {
        // Another tablet may take the job first, and the server gives up on one that nobody reports.
        if (printJob && printJob !== before.printJob) hearOfJob(printJob).catch(() => {});
      }),
    [],
  );

  useEffect(
    () =>
      useWaiting.subscribe(({ missed }, before) => {
        if (missed && missed !== before.missed)
          toast(translator(strings, language)(missed.kind === 'badge' ? 'badge' : 'slip'), 'error');
      }),
    [language],
  );

  // The configuration is fetched anew whenever the server has restarted. A fault here shows at the first badge.
  useEffect(() => {
    if (!printerOf(config.entryPoint, 'slip')?.host) return;
    if (ownPrinting) rehearse(config).catch(() => {});
    deviceApi.post('/device/printing').catch(() => {});
  }, [config]);
}
