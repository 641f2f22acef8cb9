import type { EntryPoint } from '@visitor-sign/core/buildings';
import { FAULTS, type Printer, printerOf } from '@visitor-sign/core/printers';
import type { PrintJob } from '@visitor-sign/core/printing';
import { Loaded, line, PageSection, RuledRow, useAction, useList } from '@/features/console';
import { useStrings } from '@/i18n';
import { Button, Stack, StatusTag, Text } from '@/ui';
import { modelNames, strings } from './strings';
import { TestResult } from './test-result';
import { useUnprintedJobs } from './unprinted';

type Placed = { door: EntryPoint; use: 'badge' | 'slip'; printer: Printer };

function printersOf(door: EntryPoint): Placed[] {
  const uses: Placed['use'][] = door.slipPrinterHost ? ['badge', 'slip'] : ['badge'];
  return uses.flatMap((use) => {
    const printer = printerOf(door, use);
    return printer && printer.model !== 'dialog' ? { door, use, printer } : [];
  });
}

function PrinterRow({ door, use, printer }: Placed) {
  const t = useStrings(strings);
  const modelName = useStrings(modelNames);
  const building = useList('buildings').data?.find(({ id }) => id === door.buildingId);
  const ping = useAction('print-jobs', (api, accountPath, _: null) =>
    api.post<PrintJob>(`${accountPath}/entry-points/${door.id}/printer-ping`, undefined, {
      query: { use },
      timeoutMs: 60_000,
    }),
  );
  const title = line(door.name, t(`${use}Printer`));
  const failed = (useUnprintedJobs() ?? []).filter(
    (job) =>
      job.entryPointId === door.id &&
      job.status === 'failed' &&
      job.fault !== 'late' &&
      use === (door.slipPrinterHost && job.kind !== 'badge' ? 'slip' : 'badge'),
  );
  const [latest] = failed;
  const action = (
    <Button
      small
      variant="secondary"
      label={t('ping')}
      spokenLabel={t('pingOf', { printer: title })}
      busy={ping.isPending}
      onPress={() => ping.mutate(null)}
    />
  );
  return (
    <RuledRow actions={action} outcome={<TestResult data={ping.data} error={ping.error} />}>
      <Text variant="strong">{title}</Text>
      <Text variant="hint">{line(building?.name, modelName(printer.model), printer.host)}</Text>
      {latest && <StatusTag tone="caution" label={t('labelsMissing', { count: failed.length })} />}
      {latest?.fault && !ping.data && <Text>{FAULTS[latest.fault]}</Text>}
      {latest && <Text tone="muted">{t('labelsMissingHelp')}</Text>}
    </RuledRow>
  );
}

export function PrinterHealth() {
  const t = useStrings(strings);
  return (
    <PageSection title={t('printers')}>
      <Loaded query={useList('entry-points')}>
        {(doors) => {
          const printers = doors.flatMap(printersOf);
          if (printers.length === 0) return <Text tone="muted">{t('noPrinters')}</Text>;
          return (
            <Stack>
              {printers.map((placed) => (
                <PrinterRow key={placed.door.id + placed.use} {...placed} />
              ))}
            </Stack>
          );
        }}
      </Loaded>
    </PageSection>
  );
}
