import type { Form } from '@visitor-sign/core/forms';
import { samplePass } from '@visitor-sign/core/passes';
import { addDays, localDay, tableOffsets } from '@visitor-sign/core/time';
import { useState } from 'react';
import { useList } from '@/features/console';
import { useStrings } from '@/i18n';
import { Button, Dialog, QrCode, Row, Stack, Tabs, Text } from '@/ui';
import { strings } from './strings';

const SAMPLES = ['recent', 'outdated', 'notAPass'] as const;
type Sample = (typeof SAMPLES)[number];

function codeOf(sample: Sample, today: string, toleranceDays: number): string {
  if (sample === 'notAPass') return 'This is not a vaccination pass';
  return samplePass(sample === 'recent' ? today : addDays(today, -toleranceDays - 1));
}

/** Inside a preview, in place of holding a code to the camera. */
export function PassSamples({
  form,
  today,
  onCode,
}: {
  form: Form;
  today: string;
  onCode(code: string): void;
}) {
  const t = useStrings(strings);
  return (
    <Row role="group" aria-label={t('samples')} gap="sm" justify="center" wrap>
      {SAMPLES.map((sample) => (
        <Button
          key={sample}
          variant="secondary"
          small
          label={t(sample)}
          onPress={() => onCode(codeOf(sample, today, form.type.vaccToleranceDays))}
        />
      ))}
    </Row>
  );
}

/** One code at a time, so that a camera sees only the one that is meant. */
export function SampleCodes({ buildingId, toleranceDays }: { buildingId: string; toleranceDays: number }) {
  const t = useStrings(strings);
  const [sample, setSample] = useState<Sample>();
  const building = useList('buildings').data?.find(({ id }) => id === buildingId);
  const close = () => setSample(undefined);
  if (!building) return null;
  const today = localDay(tableOffsets(building.offsets), Date.now());
  return (
    <Row>
      <Button
        variant="secondary"
        small
        icon="qr"
        label={t('showSamples')}
        onPress={() => setSample('recent')}
      />
      {sample && (
        <Dialog
          open
          title={t('samples')}
          onClose={close}
          actions={<Button label={t('close')} onPress={close} />}
        >
          <Text tone="muted">{t('samplesHint')}</Text>
          <Tabs
            label={t('samples')}
            options={SAMPLES.map((value) => ({ value, label: t(value) }))}
            value={sample}
            onChange={setSample}
          />
          <Stack gap="sm" align="center">
            <QrCode value={codeOf(sample, today, toleranceDays)} size={280} label={t(sample)} />
            <Text variant="strong">{t(`${sample}Result`)}</Text>
          </Stack>
        </Dialog>
      )}
    </Row>
  );
}
