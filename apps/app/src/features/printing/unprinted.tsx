import {
  type LabelKind,
  type LabelPicture,
  labelKind,
  type PrintJob,
  printerFor,
} from '@visitor-sign/core/printing';
import type { Visit } from '@visitor-sign/core/visits';
import { useMemo } from 'react';
import { errorMessage, useAccountQuery, useAction, useList } from '@/features/console';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { printPicture } from '@/platform/label-page';
import { toast } from '@/platform/toast';
import { Button, type ButtonProps, StatusTag } from '@/ui';
import { strings } from './strings';

export const kindOf = (job: PrintJob): LabelKind => labelKind.catch('badge').parse(job.kind);

export const useUnprintedJobs = () =>
  useAccountQuery<{ items: PrintJob[] }>('print-jobs', 'print-jobs', {
    enabled: useSession().can('reception'),
  }).data?.items;

/** By visit, the label that is missing: the badge before a slip. */
export function useUnprinted(): ReadonlyMap<string | null, PrintJob> {
  const jobs = useUnprintedJobs();
  return useMemo(() => {
    const badgesLast = [...(jobs ?? [])].sort(
      (a, b) => Number(a.kind === 'badge') - Number(b.kind === 'badge'),
    );
    return new Map(badgesLast.map((job) => [job.visitId, job]));
  }, [jobs]);
}

export function NotPrintedTag({ job }: { job: PrintJob }) {
  const t = useStrings(strings);
  return (
    <StatusTag
      tone="caution"
      label={t(job.status === 'manual' ? 'toPrint' : 'notPrinted', { label: t(kindOf(job)) })}
    />
  );
}

/** Prints a visit's label on its entry point's printer, or through this device's print dialog. */
export function usePrint(visit: Visit, kind: LabelKind) {
  const t = useStrings(strings);
  const label = t(kind);
  const query = { kind };
  const action = useAction('print-jobs', async (api, accountPath, byDialog: boolean) => {
    const path = `${accountPath}/visits/${visit.id}`;
    // Others may be ahead of it at a slow printer.
    if (!byDialog) return api.post<PrintJob>(`${path}/print`, undefined, { query, timeoutMs: 180_000 });
    await printPicture(label, await api.get<LabelPicture>(`${path}/label`, { query }));
    return api.post<PrintJob>(`${path}/printed`, undefined, { query });
  });
  async function print(byDialog: boolean) {
    try {
      const { status } = await action.mutateAsync(byDialog);
      if (!byDialog) toast(t(status === 'printed' ? 'printed' : 'sent', { label }));
    } catch (error) {
      toast(`${t('notPrinted', { label })}. ${errorMessage(error)}`, 'error');
    }
  }
  return { busy: action.isPending, print: (byDialog: boolean) => void print(byDialog) };
}

export function useHasPrinter(entryPointId: string, kind: LabelKind): boolean {
  const door = useList('entry-points').data?.find(({ id }) => id === entryPointId);
  return door !== undefined && (printerFor(door, kind)?.model ?? 'dialog') !== 'dialog';
}

type ReprintProps = Pick<ButtonProps, 'variant'> & { visit: Visit; kind?: LabelKind; job?: PrintJob };

export function ReprintButton({
  visit,
  job,
  kind = job ? kindOf(job) : 'badge',
  variant = 'quiet',
}: ReprintProps) {
  const t = useStrings(strings);
  const { busy, print } = usePrint(visit, kind);
  const hasPrinter = useHasPrinter(job?.entryPointId ?? visit.entryPointId, kind);
  const verb = job && job.status !== 'manual' ? 'reprint' : 'print';
  return (
    <Button
      small
      variant={variant}
      label={t(verb)}
      spokenLabel={t(`${verb}For`, { label: t(kind).toLowerCase(), name: visit.name ?? '' })}
      busy={busy}
      onPress={() => print(!hasPrinter)}
    />
  );
}
