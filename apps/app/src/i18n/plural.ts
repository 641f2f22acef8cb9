import type { Language } from './languages';

export type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

function arabicForm(count: number): PluralForm {
  if (count === 0) return 'zero';
  if (count === 1) return 'one';
  if (count === 2) return 'two';
  const rest = count % 100;
  if (rest >= 3 && rest <= 10) return 'few';
  return rest >= 11 ? 'many' : 'other';
}

/** The CLDR form for a whole number. Hermes has no `Intl.PluralRules`. */
export function pluralForm(language: Language, count: number): PluralForm {
  if (language === 'ar') return arabicForm(count);
  if (language === 'zh') return 'other';
  return count === 1 || (language === 'fr' && count === 0) ? 'one' : 'other';
}
