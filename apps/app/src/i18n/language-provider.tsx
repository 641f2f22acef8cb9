import { createContext, type ReactNode, useContext, useMemo } from 'react';
import { LanguageFrame } from '@/platform/language-frame';
import { directionOf, type Language } from './languages';
import { type Messages, type Strings, type Translate, translator } from './strings';

const LanguageContext = createContext<Language>('en');

/** Fills its parent, and lays out its children in the language's direction without a reload. */
export function LanguageProvider({ language, children }: { language: Language; children: ReactNode }) {
  return (
    <LanguageContext value={language}>
      <LanguageFrame language={language} direction={directionOf(language)}>
        {children}
      </LanguageFrame>
    </LanguageContext>
  );
}

export function useLanguage() {
  const language = useContext(LanguageContext);
  return { language, direction: directionOf(language) };
}

export function useStrings<English extends Messages>(strings: Strings<English>): Translate<English> {
  const language = useContext(LanguageContext);
  return useMemo(() => translator(strings, language), [strings, language]);
}
