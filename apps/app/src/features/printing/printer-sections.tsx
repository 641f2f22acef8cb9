import type { entryPointInput } from '@visitor-sign/core/buildings';
import { MODEL_NAMES, MODELS, type Printer, rollFor } from '@visitor-sign/core/printers';
import type { PrintJob } from '@visitor-sign/core/printing';
import type * as z from 'zod';
import { useAction } from '@/features/console';
import { type DraftForm, Section } from '@/features/editor';
import { useStrings } from '@/i18n';
import { Button, Row, Select, Text } from '@/ui';
import { FormTextField } from '@/ui/form';
import { modelNames, rollNames, strings } from './strings';
import { TestResult } from './test-result';

type Props = Pick<DraftForm<z.input<typeof entryPointInput>>, 'form' | 'values'> & {
  /** Undefined until the entry point is saved. */
  entryPointId: string | undefined;
};

const USES = {
  badge: {
    names: { host: 'printerHost', model: 'printerModel', roll: 'printerRoll' },
    words: { title: 'badgePrinter', host: 'address', model: 'model', roll: 'roll' },
    models: MODEL_NAMES,
    usual: 'ql-820nwb',
  },
  slip: {
    names: { host: 'slipPrinterHost', model: 'slipPrinterModel', roll: 'slipPrinterRoll' },
    words: { title: 'slipPrinter', host: 'slipAddress', model: 'slipModel', roll: 'slipRoll' },
    models: MODEL_NAMES.filter((model) => model !== 'dialog'),
    usual: 'escpos',
  },
} as const;

interface TestsProps {
  entryPointId: string;
  printer: Printer;
  title: string;
  isValid(): Promise<boolean>;
}

function Tests({ entryPointId, printer, title, isValid }: TestsProps) {
  const t = useStrings(strings);
  const test = useAction('print-jobs', (api, accountPath, ping: boolean) =>
    api.post<PrintJob>(
      `${accountPath}/entry-points/${entryPointId}/printer-test`,
      { printer, ping },
      { timeoutMs: 60_000 },
    ),
  );
  const button = (name: 'ping' | 'testPrint') => (
    <Button
      small
      variant="secondary"
      icon={name === 'ping' ? 'pulse' : 'printer'}
      label={t(name)}
      spokenLabel={t(`${name}Of`, { printer: title.toLowerCase() })}
      busy={test.isPending && test.variables === (name === 'ping')}
      onPress={() => void isValid().then((valid) => valid && test.mutate(name === 'ping'))}
    />
  );
  return (
    <>
      <Row gap="sm" wrap>
        {button('ping')}
        {button('testPrint')}
      </Row>
      <TestResult data={test.data} error={test.error} />
    </>
  );
}

function PrinterSection({ form, values, entryPointId, use }: Props & { use: keyof typeof USES }) {
  const t = useStrings(strings);
  const [modelName, rollName] = [useStrings(modelNames), useStrings(rollNames)];
  const { names, words, models, usual } = USES[use];
  const host = values[names.host]?.trim() || null;
  const model = values[names.model] ?? usual;
  const printer = { host, model, roll: rollFor(model, values[names.roll]) };
  const { rolls } = MODELS[model];
  const dirty = { shouldDirty: true };
  const networked = model !== 'dialog';
  const chosen = use === 'badge' || host !== null;

  const address = networked && (
    <FormTextField
      control={form.control}
      name={names.host}
      kind="url"
      label={t(words.host)}
      hint={t(use === 'badge' ? 'addressHint' : 'slipPrinterHint')}
      emptyAs="null"
      optional
    />
  );
  return (
    <Section title={t(words.title)}>
      {use === 'slip' && address}
      {chosen && (
        <>
          <Select
            label={t(words.model)}
            hint={networked ? undefined : t('dialogHint')}
            options={models.map((value) => ({ value, label: modelName(value) }))}
            value={model}
            onChange={(picked) => {
              form.setValue(names.model, picked, dirty);
              form.setValue(names.roll, rollFor(picked, printer.roll), dirty);
              if (picked === 'dialog') form.setValue(names.host, null, { ...dirty, shouldValidate: true });
            }}
          />
          <Select
            label={t(words.roll)}
            hint={rolls.some((roll) => roll === '62-red') ? t('starterRoll') : undefined}
            options={rolls.map((value) => ({ value, label: rollName(value) }))}
            value={printer.roll}
            onChange={(picked) => form.setValue(names.roll, picked, dirty)}
          />
        </>
      )}
      {use === 'badge' && address}
      {networked && host && !entryPointId && <Text variant="hint">{t('saveFirst')}</Text>}
      {networked && host && entryPointId && (
        <Tests
          key={JSON.stringify(printer)}
          {...{ entryPointId, printer }}
          title={t(words.title)}
          isValid={() => form.trigger(names.host)}
        />
      )}
    </Section>
  );
}

export function PrinterSections(props: Props) {
  return (
    <>
      <PrinterSection {...props} use="badge" />
      <PrinterSection {...props} use="slip" />
    </>
  );
}
