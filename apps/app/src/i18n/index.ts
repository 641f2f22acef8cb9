export { LanguageProvider, useLanguage, useStrings } from './language-provider';
export { type Direction, directionOf, type Language, languageNames, languages } from './languages';
export { defineEnglish, defineStrings, type Strings, type Translate, translator } from './strings';
