import { createContext, type ReactNode, useContext, useMemo } from 'react';
import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  useColorScheme,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import type { Brand, Scheme } from './palette';
import { COMPACT_WIDTH, createTheme, type Density, type Theme } from './theme';

const ThemeContext = createContext<Theme | undefined>(undefined);

export type ThemeProviderProps = {
  density: Density;
  brand?: Brand;
  /** Follows the device unless given. */
  scheme?: Scheme;
  /** Follows the window's width unless given, as a preview does. */
  compact?: boolean;
  children: ReactNode;
};

export function ThemeProvider({ density, children, ...given }: ThemeProviderProps) {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width, height } = useWindowDimensions();
  const scheme = given.scheme ?? deviceScheme;
  // A phone on its side is wide, but has no room for a tablet's type.
  const compact = given.compact ?? (width < COMPACT_WIDTH || (width < 950 && height < 450));
  const { brand, field } = given.brand ?? {};
  const theme = useMemo(
    () => createTheme({ density, scheme, compact, brand: { brand, field }, onField: false }),
    [density, scheme, compact, brand, field],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('A primitive was drawn outside ThemeProvider.');
  return theme;
}

/** Styles are built once for each theme, so a screen that comes back must meet the same one. */
const opposites = new WeakMap<Theme, Theme>();

function oppositeOf(theme: Theme): Theme {
  const opposite = opposites.get(theme) ?? createTheme({ ...theme, onField: !theme.onField });
  opposites.set(theme, opposite);
  return opposite;
}

/** Recolours its children to stand on the field, or with `active={false}` on the page again. */
export function OnField({ active = true, children }: { active?: boolean; children: ReactNode }) {
  const outer = useTheme();
  return <ThemeContext value={outer.onField === active ? outer : oppositeOf(outer)}>{children}</ThemeContext>;
}

/** Makes a hook that gives styles for the current theme, built once per theme. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
