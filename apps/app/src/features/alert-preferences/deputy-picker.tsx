import type { AlertRules, Colleague } from '@visitor-sign/core/alerts';
import { useState } from 'react';
import { errorMessage, useAccountQuery } from '@/features/console';
import { ItemRow, ItemRows, useSettledText } from '@/features/editor';
import { useStrings } from '@/i18n';
import { ChoiceRow, Icon, IconButton, Stack, Text, TextField } from '@/ui';
import { strings } from './strings';

interface DeputyPickerProps {
  userId: string;
  deputy: Colleague | null;
  onChange(deputyUserId: string | null): void;
}

export function DeputyPicker({ userId, deputy, onChange }: DeputyPickerProps) {
  const t = useStrings(strings);
  const [search, setSearch] = useState('');
  const q = useSettledText(search.trim());
  const found = useAccountQuery<{ items: Colleague[] }>('users', `colleagues?q=${encodeURIComponent(q)}`, {
    enabled: q !== '',
  });
  const count = useAccountQuery<AlertRules>('alert-rules', 'alert-rules').data?.answerWithinMinutes;
  const hint = count ? t('deputyHint', { count }) : undefined;

  if (deputy)
    return (
      <Stack gap="xs">
        <Text variant="label">{t('deputy')}</Text>
        <ItemRows>
          {[
            <ItemRow key={deputy.id} label={deputy.name} detail={deputy.department ?? undefined}>
              <IconButton
                icon="close"
                tone="muted"
                label={t('removeDeputy', { name: deputy.name })}
                onPress={() => onChange(null)}
              />
            </ItemRow>,
          ]}
        </ItemRows>
        <Text variant="hint">{hint}</Text>
      </Stack>
    );

  const matches = search.trim() ? found.data?.items.filter(({ id }) => id !== userId) : undefined;
  const pick = (id: string) => {
    setSearch('');
    onChange(id);
  };
  return (
    <Stack gap="sm">
      <TextField
        kind="search"
        label={t('deputy')}
        hint={hint}
        placeholder={t('findDeputy')}
        error={found.error ? errorMessage(found.error) : undefined}
        value={search}
        onChange={setSearch}
      />
      <ItemRows>
        {(matches ?? []).map(({ id, name, department }) => (
          <ChoiceRow
            key={id}
            label={name}
            detail={department ?? undefined}
            trailing={<Icon name="plus" tone="brand" />}
            onPress={() => pick(id)}
          />
        ))}
      </ItemRows>
      {matches?.length === 0 && (
        <Text variant="hint" live>
          {t('nobodyFound', { search: q })}
        </Text>
      )}
    </Stack>
  );
}
