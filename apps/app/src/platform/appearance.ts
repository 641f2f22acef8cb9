import { useFonts } from 'expo-font';
import { type FontName, fontFiles } from './font-files';

export function fontFamily(name: FontName): string {
  return name;
}

/** Loads what the primitives need in order to draw. False until they can. */
export function useAppearance(): boolean {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || error !== null;
}
