import { useState } from 'react';
import { type Language, languageNames, languages, useStrings } from '@/i18n';
import { ChoiceRow, Icon, makeStyles, Select, Stack, Text, TextField } from '@/ui';
import { strings } from './strings';

export type TranslationsOf<Key extends string> = Partial<Record<Language, Partial<Record<Key, string>>>>;

interface Original {
  label: string;
  original: string | null | undefined;
  maxLength: number;
  multiline?: boolean;
}

export interface Translatable extends Original {
  read(language: Language): string;
  write(language: Language, text: string): void;
}

/** Word processors put these in what is copied, and the server refuses them. */
const CONTROL_CHARACTERS = /[^\P{Cc}\t\r\n]/gu;

/** One of a record's texts, kept under `key` in each language of its translations. */
export function translatable<Key extends string>(
  { value = {}, onChange }: { value?: TranslationsOf<Key>; onChange(value: TranslationsOf<Key>): void },
  key: NoInfer<Key>,
  original: Original,
): Translatable {
  return {
    ...original,
    read: (language) => value[language]?.[key] ?? '',
    write: (language, text) =>
      onChange({
        ...value,
        [language]: { ...value[language], [key]: text.replace(CONTROL_CHARACTERS, ' ') },
      }),
  };
}

/** An admin's own texts in the visitors' languages, folded away until wanted. */
export function Translations({ texts }: { texts: Translatable[] }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const [language, setLanguage] = useState<Language>('es');
  const done = languages.filter((each) => texts.some((text) => text.read(each)));
  return (
    <Stack style={styles.frame}>
      <ChoiceRow
        label={t('translations')}
        detail={done.map((each) => languageNames[each]).join(', ') || t('translationsNone')}
        aria-expanded={open}
        leading={<Icon name="globe" tone="muted" />}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />}
        onPress={() => setOpen(!open)}
        style={!open && styles.closed}
      />
      {open && (
        <Stack gap="md" pad="md">
          <Select
            label={t('language')}
            options={languages.map((value) => ({ value, label: languageNames[value] }))}
            value={language}
            onChange={setLanguage}
          />
          {texts.map(({ label, original, read, write, ...input }) => (
            <TextField
              key={label}
              {...input}
              label={t('translationOf', { label, language: languageNames[language] })}
              placeholder={original ?? undefined}
              value={read(language)}
              onChange={(text) => write(language, text)}
            />
          ))}
          <Text variant="hint">{t('translationsHint')}</Text>
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: { borderWidth: 1, borderRadius: radius, borderColor: colors.hairline },
  closed: { borderBottomWidth: 0 },
}));
