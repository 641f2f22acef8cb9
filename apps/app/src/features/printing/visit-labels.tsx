import { FAULTS } from '@visitor-sign/core/printers';
import type { LabelKind, PrintJob } from '@visitor-sign/core/printing';
import type { Visit } from '@visitor-sign/core/visits';
import { useAccountQuery } from '@/features/console';
import { useStrings } from '@/i18n';
import { Button, Row, Stack, StatusTag, Text } from '@/ui';
import { strings } from './strings';
import { kindOf, NotPrintedTag, ReprintButton, useHasPrinter, usePrint } from './unprinted';

function State({ kind, job }: { kind: LabelKind; job: PrintJob | undefined }) {
  const t = useStrings(strings);
  if (!job) return <Text tone="muted">{t(kind)}</Text>;
  const { status } = job;
  if (status === 'failed' || status === 'manual') return <NotPrintedTag job={job} />;
  const done = status === 'sent' || status === 'printed';
  return (
    <StatusTag tone={done ? 'good' : 'neutral'} label={t(done ? status : 'sending', { label: t(kind) })} />
  );
}

function LabelRow({ visit, kind, job }: { visit: Visit; kind: LabelKind; job: PrintJob | undefined }) {
  const t = useStrings(strings);
  const { busy, print } = usePrint(visit, kind);
  const hasPrinter = useHasPrinter(job?.entryPointId ?? visit.entryPointId, kind);
  return (
    <Stack gap="xs">
      <Row gap="sm" justify="between" wrap>
        <State kind={kind} job={job} />
        <Row gap="xs">
          {hasPrinter && job?.status === 'failed' && (
            <Button
              small
              variant="quiet"
              label={t('otherPrinter')}
              spokenLabel={t('otherPrinterFor', { label: t(kind).toLowerCase() })}
              busy={busy}
              onPress={() => print(true)}
            />
          )}
          <ReprintButton visit={visit} kind={kind} job={job} variant="secondary" />
        </Row>
      </Row>
      {job?.fault && <Text variant="hint">{FAULTS[job.fault]}</Text>}
    </Stack>
  );
}

/** What became of a visit's labels. Anyone who is inside can be given a badge, whatever their type. */
export function VisitLabels({ visit }: { visit: Visit }) {
  const t = useStrings(strings);
  const path = `print-jobs?visitId=${encodeURIComponent(visit.id)}`;
  const jobs = useAccountQuery<{ items: PrintJob[] }>('print-jobs', path).data?.items;
  const inside = visit.status === 'signedIn';
  const kinds = new Set<LabelKind>([
    ...(inside && visit.name ? (['badge'] as const) : []),
    ...(jobs ?? [])
      .map(kindOf)
      .filter((kind) => (kind === 'signOutSlip' ? visit.status === 'signedOut' : inside)),
  ]);
  if (!jobs || kinds.size === 0) return null;
  return (
    <Stack role="group" aria-label={t('labels')} gap="sm">
      {[...kinds].map((kind) => (
        <LabelRow key={kind} visit={visit} kind={kind} job={jobs.find((job) => job.kind === kind)} />
      ))}
    </Stack>
  );
}
