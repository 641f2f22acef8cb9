import { failure, type Outcome, type PrintJob, type TakenJob } from '@visitor-sign/core/printing';
import { deviceApi, useDevice } from '@/features/device';
import { fromBase64 } from '@/platform/base64';
import { printPicture } from '@/platform/label-page';
import { ownPrinting } from '@/platform/own-printing';
import { tellMissed, useWaiting } from './waiting';

async function print({ printer, bytes, picture }: TakenJob, title: string): Promise<Outcome> {
  if (picture) {
    await printPicture(title, picture);
    return { status: 'sent', fault: null };
  }
  return ownPrinting?.send(printer, async () => (bytes ? fromBase64(bytes) : null)) ?? failure('unreachable');
}

/** Acts on the server's word about a job: one that it cannot print itself, or one that failed. */
export async function hearOfJob(job: PrintJob): Promise<void> {
  const { config } = useDevice.getState();
  const isOurs = useWaiting.getState().visitIds.includes(job.visitId ?? '');
  // This tablet has told the visitor already of what it tried itself.
  if (job.status === 'failed' && isOurs && job.fault !== 'late' && job.kioskId !== config?.kiosk.id)
    tellMissed(job.kind);
  if (job.entryPointId !== config?.entryPoint.id) return;
  if (!(job.status === 'offered' ? ownPrinting : job.status === 'manual' && isOurs)) return;

  const path = `/device/print-jobs/${job.id}`;
  const taken = await deviceApi.post<TakenJob>(`${path}/take`);
  const outcome = await print(taken, config.account.name).catch(() => failure('interrupted'));
  if (outcome.status === 'failed' && isOurs) tellMissed(job.kind);
  await deviceApi.post(`${path}/outcome`, outcome);
}
