import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStrings } from '@/i18n';
import { arrowKeys, webOnly } from '@/platform/access';
import { ChoiceRow } from './choice-row';
import type { Option } from './field';
import { Stack } from './stack';
import { strings } from './strings';
import { Text } from './text';
import { TextField } from './text-field';
import type { OneOfProps } from './toggles';

/** More options than this get a search field. */
const SEARCH_FROM = 12;
const MOST_SHOWN = 60;

function plain(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[\s/_(-]+/g, ' ');
}

function useMatches<Value extends string>(options: readonly Option<Value>[], query: string) {
  const index = useMemo(
    () => options.map((option) => plain(` ${option.label} ${option.detail ?? ''}`)),
    [options],
  );
  const words = plain(query).split(' ');
  const having = (prefix: string) =>
    options.filter((_, position) => words.every((word) => index[position]?.includes(prefix + word)));
  // Options in which words begin with the query come first.
  return [...new Set([...having(' '), ...having('')])];
}

type SelectListProps<Value extends string> = Pick<
  OneOfProps<Value>,
  'label' | 'options' | 'value' | 'onChange'
> & { id: string };

export function SelectList<Value extends string>({
  id,
  label,
  options,
  value,
  onChange,
}: SelectListProps<Value>) {
  const t = useStrings(strings);
  const [query, setQuery] = useState('');
  const matches = useMatches(options, query);
  const searchable = options.length > SEARCH_FROM;
  // In a long list the current choice comes first, where it can be seen without a search.
  const chosen = searchable && !query ? matches.filter((option) => option.value === value) : [];
  const shown = [...chosen, ...matches.filter((option) => !chosen.includes(option))].slice(0, MOST_SHOWN);
  const chooseFirst = () => {
    const first = shown.find((option) => !option.disabled);
    if (first && query) onChange(first.value);
  };
  return (
    <View id={id} {...arrowKeys({ select: false })} style={{ flexShrink: 1 }}>
      {searchable && (
        <Stack pad="sm">
          <TextField
            kind="search"
            label={t('search')}
            placeholder={t('search')}
            hideLabel
            autoFocus
            value={query}
            onChange={setQuery}
            onSubmit={chooseFirst}
          />
        </Stack>
      )}
      {shown.length > 0 && (
        <ScrollView keyboardShouldPersistTaps="handled" aria-label={label} {...webOnly({ role: 'listbox' })}>
          {shown.map((option) => (
            <ChoiceRow
              key={option.value}
              role="option"
              label={option.label}
              detail={option.detail}
              disabled={option.disabled}
              selected={option.value === value}
              trailing={option.value === value ? undefined : null}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ScrollView>
      )}
      {(shown.length === 0 || matches.length > shown.length) && (
        <Stack pad="md">
          <Text variant="hint" live>
            {t(shown.length === 0 ? 'noMatches' : 'keepTyping')}
          </Text>
        </Stack>
      )}
    </View>
  );
}
