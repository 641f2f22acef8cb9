import type { Language } from '@/i18n';
import { kept } from './kept';

const stored = kept<Language>('language');
let known: Language | undefined;

/** As far as it has been read. */
export const pickedLanguage = () => known;

export async function readPickedLanguage(): Promise<Language | undefined> {
  known = await stored.read();
  return known;
}

export function keepPickedLanguage(picked: Language): void {
  known = picked;
  void stored.write(picked);
}
