import { firstKnownLanguage, type Language } from '@visitor-sign/core/common';

export const deviceLanguage = (): Language => firstKnownLanguage(navigator.languages);
