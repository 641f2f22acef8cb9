import latinRegular from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf';
import latin from '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf';
import arabic from '@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf';
import devanagari from '@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf';
import hebrew from '@expo-google-fonts/noto-sans-hebrew/700Bold/NotoSansHebrew_700Bold.ttf';
import korean from '@expo-google-fonts/noto-sans-kr/700Bold/NotoSansKR_700Bold.ttf';
import han from '@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf';
import thai from '@expo-google-fonts/noto-sans-thai/700Bold/NotoSansThai_700Bold.ttf';
import type { Face } from '@visitor-sign/core/badges';

/** The files that the server draws with. Metro bundles only what is imported by name. */
export const labelFaces: Record<Face, number | string> = {
  'latin-regular': latinRegular,
  'latin-bold': latin,
  'arabic-bold': arabic,
  'devanagari-bold': devanagari,
  'hebrew-bold': hebrew,
  'korean-bold': korean,
  'han-bold': han,
  'thai-bold': thai,
};
