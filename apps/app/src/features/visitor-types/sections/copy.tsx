import type { VisitorTypeRecord } from '@visitor-sign/core/visitor-types';
import { useState } from 'react';
import { showError, useAction, useList } from '@/features/console';
import { Section } from '@/features/editor';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Button, Row, Select, Stack } from '@/ui';
import { strings } from '../strings';

export function CopySection({ type }: { type: VisitorTypeRecord }) {
  const t = useStrings(strings);
  const others = useList('buildings').data?.filter((building) => building.id !== type.buildingId) ?? [];
  const [buildingId, setBuildingId] = useState<string>();
  const copy = useAction('visitor-types', (api, accountPath) =>
    api.post<VisitorTypeRecord>(`${accountPath}/visitor-types/${type.id}/copy`, { buildingId }),
  );
  if (others.length === 0) return null;

  const target = others.find((building) => building.id === buildingId);
  const copied = () => {
    toast(t('copied', { name: type.name, building: target?.name ?? '' }), 'done');
    setBuildingId(undefined);
  };
  return (
    <Section title={t('copy')} hint={t('copyHint')}>
      <Row gap="sm">
        <Stack grow>
          <Select
            label={t('copyTo')}
            hideLabel
            options={others.map((building) => ({ value: building.id, label: building.name }))}
            value={buildingId}
            onChange={setBuildingId}
          />
        </Stack>
        <Button
          variant="secondary"
          small
          icon="copy"
          label={t('copyAction')}
          disabled={!target}
          busy={copy.isPending}
          onPress={() => copy.mutate(undefined, { onSuccess: copied, onError: showError })}
        />
      </Row>
    </Section>
  );
}
