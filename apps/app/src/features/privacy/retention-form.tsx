import { type Privacy, type RetentionPreview, retentionQuery } from '@visitor-sign/core/privacy';
import { useState } from 'react';
import { errorMessage, useAccountQuery } from '@/features/console';
import { useStrings } from '@/i18n';
import { Button, Notice, RadioGroup, Row, Stack, Text, TextField, useConfirm } from '@/ui';
import { strings } from './strings';
import { useSavePrivacy } from './use-privacy';

const YEAR = 365;
const USUAL = [30, 90, YEAR, 3 * YEAR];

const choiceOf = (days: number | null) =>
  days === null ? 'forEver' : USUAL.includes(days) ? String(days) : 'other';

type RetentionFormProps = { stored: Privacy; saveLabel: string; wide?: boolean; onSaved?(): void };

/** Says how many visits a time would touch, and asks before any is. */
export function RetentionForm({ stored, saveLabel, wide, onSaved }: RetentionFormProps) {
  const t = useStrings(strings);
  const confirm = useConfirm();
  const save = useSavePrivacy();
  const [choice, setChoice] = useState(choiceOf(stored.retentionDays));
  const [typed, setTyped] = useState(String(stored.retentionDays ?? 180));
  const parsed =
    choice === 'forEver' ? null : retentionQuery.safeParse({ days: choice === 'other' ? typed : choice });
  const days = parsed?.data?.days ?? null;
  const changed = !parsed?.error && (days !== stored.retentionDays || !stored.retentionChosen);
  const counts = changed && days !== null;
  const preview = useAccountQuery<RetentionPreview>('privacy', `privacy/preview?days=${days}`, {
    enabled: counts,
  });
  const count = preview.data?.visits;

  async function submit() {
    const fresh = counts ? await preview.refetch() : undefined;
    if (fresh?.error) return;
    const count = fresh?.data?.visits;
    const question = { message: t('confirmMessage'), confirmLabel: t('confirm'), danger: true };
    if (count && !(await confirm({ ...question, title: t('confirmTitle', { count }) }))) return;
    save.mutate({ retentionDays: days }, { onSuccess: onSaved });
  }

  const failure = save.error ?? (counts ? preview.error : null);
  return (
    <Stack gap="md">
      <RadioGroup
        label={t('keepFor')}
        value={choice}
        onChange={setChoice}
        options={[
          ...USUAL.map((one) => ({
            value: String(one),
            label: one < YEAR ? t('days', { count: one }) : t('years', { count: one / YEAR }),
          })),
          { value: 'other', label: t('other') },
          { value: 'forEver', label: t('forEver') },
        ]}
      />
      {choice === 'other' && (
        <TextField
          kind="number"
          label={t('otherDays')}
          value={typed}
          onChange={setTyped}
          error={parsed?.error?.issues[0]?.message}
        />
      )}
      {failure ? (
        <Notice tone="danger" message={errorMessage(failure)} />
      ) : counts && count ? (
        <Notice tone="caution" message={t('older', { count })} />
      ) : (
        (counts || !parsed) && (
          <Text variant="hint" live>
            {t(!parsed ? 'nothingGoes' : count === 0 ? 'noneOlder' : 'counting')}
          </Text>
        )
      )}
      <Row>
        <Stack grow={wide}>
          <Button label={saveLabel} disabled={!changed} busy={save.isPending} onPress={() => void submit()} />
        </Stack>
      </Row>
    </Stack>
  );
}
