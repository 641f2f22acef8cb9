const LANGUAGES = ['es', 'fr', 'de', 'zh', 'ar'];

/** From each property's Spanish, French, German, Chinese and Arabic, in that order. */
export function inFiveLanguages(texts: Record<string, (string | string[])[]>) {
  const inOne = (index: number) =>
    Object.fromEntries(Object.entries(texts).map(([key, words]) => [key, words[index]]));
  return Object.fromEntries(LANGUAGES.map((code, index) => [code, inOne(index)]));
}
