export const LANGUAGES = ['en', 'es', 'fr', 'de', 'zh', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

type Translations<K extends string> = Partial<Record<Language, Partial<Record<K, unknown>>>>;

/** An admin's own text in the visitor's language, or as first written where it has no translation. */
export function translated<K extends string>(
  item: Record<K, string | null> & { translations: Translations<NoInfer<K>> },
  key: K,
  language: Language,
): string {
  const translation = item.translations[language]?.[key];
  return typeof translation === 'string' && translation ? translation : (item[key] ?? '');
}

/** The first of a device's language tags, such as `de-AT`, that visitors are served in. */
export function firstKnownLanguage(tags: readonly string[]): Language {
  const known = tags.map((tag) =>
    LANGUAGES.find((language) => language === tag.split('-')[0]?.toLowerCase()),
  );
  return known.find(Boolean) ?? 'en';
}
