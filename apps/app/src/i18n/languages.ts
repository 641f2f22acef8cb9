import type { Language } from '@visitor-sign/core/common';

export { LANGUAGES as languages, type Language } from '@visitor-sign/core/common';
export type Direction = 'ltr' | 'rtl';

/** Each language in its own words, so that a visitor finds theirs without reading the current one. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  zh: '中文',
  ar: 'العربية',
};

export function directionOf(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}
