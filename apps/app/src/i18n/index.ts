export { LanguageProvider, useLanguage, useStrings } from './language-provider';
export { type Language, languageNames, languages } from './languages';
export { defineEnglish, defineStrings, type Translate, translator } from './strings';
