/**
 * The Noto Sans faces that badges and PDFs are set in. Each is an npm package under @expo-google-fonts.
 * `letters` holds what `latin`, which also has Greek, Cyrillic, digits and punctuation, leaves to it.
 */
export const FONTS = {
  latin: { package: 'noto-sans', file: 'NotoSans', letters: null },
  arabic: {
    package: 'noto-sans-arabic',
    file: 'NotoSansArabic',
    letters: /[\u0600-\u06ff\u0750-\u077f\u0870-\u08ff\ufb50-\ufdff\ufe70-\ufefc]/,
  },
  hebrew: { package: 'noto-sans-hebrew', file: 'NotoSansHebrew', letters: /[\u0590-\u05ff\ufb1d-\ufb4f]/ },
  devanagari: { package: 'noto-sans-devanagari', file: 'NotoSansDevanagari', letters: /[\u0900-\u097f]/ },
  thai: { package: 'noto-sans-thai', file: 'NotoSansThai', letters: /[\u0e00-\u0e7f]/ },
  korean: {
    package: 'noto-sans-kr',
    file: 'NotoSansKR',
    letters: /[\u1100-\u11ff\u3130-\u318f\uac00-\ud7ff]/,
  },
  /** Simplified and traditional Chinese, and Japanese kanji and kana. */
  han: {
    package: 'noto-sans-sc',
    file: 'NotoSansSC',
    letters: /[\u2e80-\u312f\u3190-\u9fff\uf900-\ufaff\uff00-\uffef\u{20000}-\u{3ffff}]/u,
  },
} as const;

export type FontName = keyof typeof FONTS;
export type FontWeight = 'regular' | 'bold';

const NAMES = Object.keys(FONTS) as FontName[];
const STYLES = { regular: '400Regular', bold: '700Bold' };

/** The face that draws one character. */
export const fontOf = (character: string): FontName =>
  NAMES.find((name) => FONTS[name].letters?.test(character)) ?? 'latin';

/** The faces that a text needs, `latin` first. The East Asian ones are large, so load no others. */
export const fontsFor = (text: string): FontName[] =>
  NAMES.filter((name) => FONTS[name].letters?.test(text) ?? true);

/** The module path of a face's TrueType file. */
export function fontModule(name: FontName, weight: FontWeight): string {
  const font = FONTS[name];
  return `@expo-google-fonts/${font.package}/${STYLES[weight]}/${font.file}_${STYLES[weight]}.ttf`;
}
