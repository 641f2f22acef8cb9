import type { User } from '@visitor-sign/core/users';
import { useState } from 'react';
import { errorMessage, line, useList, useOne } from '@/features/console';
import { ItemRow, ItemRows, useSettledText } from '@/features/editor';
import { useStrings } from '@/i18n';
import { ChoiceRow, type FieldProps, Icon, IconButton, Stack, Text, TextField } from '@/ui';
import { strings } from './strings';

const MOST_MATCHES = 6;

const detailOf = (user: User) => line(user.department, user.email);

function Picked({ id, onRemove }: { id: string; onRemove(): void }) {
  const t = useStrings(strings);
  const { data: user, error } = useOne('users', id);
  const name = user?.name ?? t(error ? 'unknownPerson' : 'loadingPerson');
  return (
    <ItemRow label={name} detail={user && detailOf(user)}>
      <IconButton icon="close" tone="muted" label={t('removePerson', { name })} onPress={onRemove} />
    </ItemRow>
  );
}

interface PeoplePickerProps extends FieldProps {
  /** Users' ids. */
  value: readonly string[] | undefined;
  onChange(value: string[]): void;
}

/** Picks users by searching on the server, so that it stays quick however many there are. */
export function PeoplePicker({ value = [], onChange, ...field }: PeoplePickerProps) {
  const t = useStrings(strings);
  const [search, setSearch] = useState('');
  const q = useSettledText(search.trim());
  const found = useList('users', { q, limit: MOST_MATCHES + value.length }, { enabled: q !== '' });
  const searching = search.trim() !== '' && q !== '';
  const current = searching && q === search.trim() && !found.isPlaceholderData;
  const matches = searching
    ? found.data?.filter((user) => !value.includes(user.id)).slice(0, MOST_MATCHES)
    : [];
  const pick = (user: User | undefined) => {
    if (!user) return;
    onChange([...value, user.id]);
    setSearch('');
  };
  return (
    <Stack gap="sm">
      <TextField
        {...field}
        kind="search"
        placeholder={t('findPerson')}
        error={searching && found.error ? errorMessage(found.error) : field.error}
        value={search}
        onChange={setSearch}
        onSubmit={() => pick(current ? matches?.[0] : undefined)}
      />
      <ItemRows>
        {(matches ?? []).map((user) => (
          <ChoiceRow
            key={user.id}
            label={user.name}
            detail={detailOf(user)}
            trailing={<Icon name="plus" tone="brand" />}
            onPress={() => pick(user)}
          />
        ))}
      </ItemRows>
      {current && found.data?.length === 0 && (
        <Text variant="hint" live>
          {t('nobodyFound', { search: q })}
        </Text>
      )}
      <ItemRows>
        {value.map((id) => (
          <Picked key={id} id={id} onRemove={() => onChange(value.filter((other) => other !== id))} />
        ))}
      </ItemRows>
    </Stack>
  );
}
